import { useState, type ReactElement } from 'react';
import { ChoiceChips, Section } from '../../components';
import { SPREADS } from '../../data/spreads';
import { t } from '../../i18n';
import type { DetailProps } from '../entryDetail/DetailProps';
import { EntryHeading } from '../entryDetail/EntryHeading';
import { TextSection } from '../entryDetail/TextSection';
import { ReadingView, VIEW_MODES, type ViewMode } from './reading/ReadingView';
import { formatCardCount } from './tarotText';

export function TarotDetail({ entry }: DetailProps<'tarot'>): ReactElement {
  const [viewMode, setViewMode] = useState<ViewMode>('spread');
  const { spreadId, question, cards } = entry.details;
  return (
    <>
      <EntryHeading entry={entry} quote={question} />
      <Section title={SPREADS[spreadId].name} note={formatCardCount(spreadId)}>
        {cards.length > 1 && (
          <ChoiceChips
            label={t('tarot.view.label')}
            options={VIEW_MODES}
            value={viewMode}
            getOptionLabel={option => t(`tarot.view.${option}`)}
            onChange={setViewMode}
          />
        )}
      </Section>
      <ReadingView details={entry.details} viewMode={viewMode} />
      <TextSection title={t('entry.notes')} text={entry.body} />
    </>
  );
}
