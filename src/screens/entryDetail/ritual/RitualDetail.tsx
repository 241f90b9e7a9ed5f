import type { ReactElement } from 'react';
import { t } from '../../../i18n';
import type { DetailProps } from '../DetailProps';
import { EntryHeading } from '../EntryHeading';
import { TextSection } from '../TextSection';
import { RitualChecklist } from './RitualChecklist';
import { SabbatCard } from './SabbatCard';

export function RitualDetail({ entry }: DetailProps<'ritual'>): ReactElement {
  const { sabbat, steps } = entry.details;
  return (
    <>
      <EntryHeading entry={entry} />
      {sabbat && <SabbatCard sabbat={sabbat} />}
      {steps.length > 0 && <RitualChecklist entryId={entry.id} steps={steps} />}
      <TextSection title={t('entry.notes')} text={entry.body} />
    </>
  );
}
