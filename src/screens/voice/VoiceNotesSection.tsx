import type { ReactElement } from 'react';
import { Section } from '../../components';
import type { AudioNote } from '../../domain/audioNote';
import type { EntryType } from '../../domain/entry/entry';
import { t } from '../../i18n';
import { openForm } from '../shared/openForm';
import { useStackNavigation } from '../shared/useStackNavigation';
import { SavedVoiceNote } from './SavedVoiceNote';
import { AddVoiceNoteRow } from './VoiceNoteCard';

interface VoiceNotesSectionProps {
  entryId: string;
  entryType: EntryType;
  audioNotes: AudioNote[];
}

export function VoiceNotesSection({
  entryId,
  entryType,
  audioNotes,
}: VoiceNotesSectionProps): ReactElement {
  const navigation = useStackNavigation();
  // A voice entry needs one recording, so its last note is deleted with the entry.
  const areNotesRemovable = entryType !== 'voice' || audioNotes.length > 1;
  return (
    <Section title={t('voice.notes')}>
      {audioNotes.map((note, index) => (
        <SavedVoiceNote
          key={note.id}
          note={note}
          noteNumber={index + 1}
          isRemovable={areNotesRemovable}
        />
      ))}
      <AddVoiceNoteRow
        onPress={() => openForm(navigation, 'VoiceRecorder', { entryId })}
      />
    </Section>
  );
}
