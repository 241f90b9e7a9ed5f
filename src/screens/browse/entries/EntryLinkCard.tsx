import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { Card } from '../../../components';
import type { EntrySummary } from '../../../domain/entry/entrySummary';
import { t } from '../../../i18n';
import { useDateFormatter } from '../../../i18n/dateFormatter';
import { useStackNavigation } from '../../shared/useStackNavigation';
import { formatEntryKind } from './summaryText';

/** A card that opens its entry, and gives a screen reader the whole summary. */
export function EntryLinkCard({
  summary: { entry, excerpt, outcome },
  ...cardProps
}: { summary: EntrySummary } & Pick<
  ViewProps,
  'style' | 'children'
>): ReactElement {
  const navigation = useStackNavigation();
  const { formatDate } = useDateFormatter();
  const labelParts = [
    entry.title,
    formatEntryKind(entry),
    formatDate(entry, 'dateLong'),
    t(`moon.phase.${entry.moon.phase}`),
    outcome !== null && t('review.outcomeValue', { outcome }),
    excerpt.text,
  ];
  return (
    <Card
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('EntryDetail', { entryId: entry.id })}
      {...cardProps}
    />
  );
}
