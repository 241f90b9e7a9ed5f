import type { ReactElement } from 'react';
import type { Entry } from '../domain/entry/entry';
import { t } from '../i18n';
import { useDateFormatter } from '../i18n/dateFormatter';
import { formatPhaseInSign, joinWithDots } from '../i18n/formatText';
import { ENTRY_TYPE_ICONS } from './Icon';
import { MoonDisc } from './MoonDisc';
import { SummaryCard, type SummaryCardProps } from './SummaryCard';

interface EntryCardProps extends Pick<
  SummaryCardProps,
  'action' | 'isHighlighted' | 'onPress'
> {
  entry: Entry;
  /** Defaults to the entry's type and date, or to its moon when those are already its title. */
  caption?: string;
}

export function EntryCard({
  entry,
  caption,
  ...cardProps
}: EntryCardProps): ReactElement {
  const { formatDate } = useDateFormatter();
  const typeAndDate = joinWithDots([
    t(`entry.type.${entry.type}`),
    formatDate(entry, 'date'),
  ]);
  return (
    <SummaryCard
      leading={<MoonDisc elongation={entry.moon.elongation} size={42} />}
      title={entry.title}
      caption={
        caption ??
        (entry.title === typeAndDate
          ? formatPhaseInSign(entry.moon)
          : typeAndDate)
      }
      trailingIcon={cardProps.action ? undefined : ENTRY_TYPE_ICONS[entry.type]}
      {...cardProps}
    />
  );
}
