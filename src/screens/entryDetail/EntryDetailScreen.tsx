import { useCallback, type ComponentType, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  BadgeList,
  Button,
  PageTurn,
  QueryView,
  Screen,
  ScrollBody,
  Section,
} from '../../components';
import type { Database } from '../../database/Database';
import { findEntryRecord } from '../../database/entryRecord';
import type { Entry, EntryType } from '../../domain/entry/entry';
import { useNow } from '../../hooks/useNow';
import { useJournalQuery } from '../../hooks/useQuery';
import { t } from '../../i18n';
import type { StackScreenProps } from '../../navigation/routes';
import { MissingEntry } from '../shared/EntryRecordGate';
import { openForm } from '../shared/openForm';
import { useStackNavigation } from '../shared/useStackNavigation';
import { TarotDetail } from '../tarot/TarotDetail';
import { VoiceDetail } from '../voice/VoiceDetail';
import { VoiceNotesSection } from '../voice/VoiceNotesSection';
import type { DetailProps } from './DetailProps';
import { DreamDetail } from './dream/DreamDetail';
import { EntryMenu } from './EntryMenu';
import { LinkedEntriesSection } from './LinkedEntriesSection';
import { NoteDetail } from './note/NoteDetail';
import { RitualDetail } from './ritual/RitualDetail';
import { SigilDetail } from './sigil/SigilDetail';
import { SpellDetail } from './spell/SpellDetail';

const DETAIL_VIEWS: { [Type in EntryType]: ComponentType<DetailProps<Type>> } =
  {
    spell: SpellDetail,
    ritual: RitualDetail,
    dream: DreamDetail,
    sigil: SigilDetail,
    tarot: TarotDetail,
    note: NoteDetail,
    voice: VoiceDetail,
  };

function EntryPage<Type extends EntryType>({
  entry,
  relations,
}: DetailProps<Type>): ReactElement {
  const DetailView: ComponentType<DetailProps<Type>> = DETAIL_VIEWS[entry.type];
  return (
    <PageTurn style={styles.page}>
      <ScrollBody>
        <DetailView entry={entry} relations={relations} />
        <VoiceNotesSection
          entryId={entry.id}
          entryType={entry.type}
          audioNotes={relations.audioNotes}
        />
        {entry.tags.length > 0 && (
          <Section title={t('entry.tags')}>
            <BadgeList labels={entry.tags} />
          </Section>
        )}
        {entry.linkedIds.length > 0 && (
          <LinkedEntriesSection linkedIds={entry.linkedIds} />
        )}
      </ScrollBody>
    </PageTurn>
  );
}

function PrimaryAction({ entry }: { entry: Entry }): ReactElement {
  const navigation = useStackNavigation();
  const hasOccurred = new Date(entry.occurredAt) <= useNow();
  return entry.type === 'spell' && hasOccurred ? (
    <Button
      label={t('review.log')}
      onPress={() => openForm(navigation, 'Review', { entryId: entry.id })}
    />
  ) : (
    <Button
      variant="secondary"
      label={t('entry.editEntry')}
      onPress={() =>
        openForm(navigation, 'Editor', { type: entry.type, entryId: entry.id })
      }
    />
  );
}

export function EntryDetailScreen({
  navigation,
  route,
}: StackScreenProps<'EntryDetail'>): ReactElement {
  const { entryId } = route.params;
  const query = useJournalQuery(
    useCallback(
      (database: Database) => findEntryRecord(database, entryId),
      [entryId],
    ),
  );
  const entry = query.data?.entry;
  return (
    <Screen
      title={entry ? t(`entry.type.${entry.type}`) : ''}
      subtitle={entry?.archived ? t('entry.archived') : undefined}
      onBack={navigation.goBack}
      action={query.data && <EntryMenu record={query.data} />}
      footer={entry && <PrimaryAction entry={entry} />}
    >
      <QueryView query={query}>
        {record =>
          record ? (
            <EntryPage<EntryType> entry={record.entry} relations={record} />
          ) : (
            <MissingEntry />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
