import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../components';
import { listTranscriptIssues, type AudioNote } from '../../domain/audioNote';
import { useAutosave } from '../../hooks/form/useAutosave';
import { useRunOperation } from '../../hooks/useRunOperation';
import { useStableCallback } from '../../hooks/useStableCallback';
import { t } from '../../i18n';
import { formatIssue } from '../../i18n/formatIssue';
import { deleteAudioNote, updateTranscript } from '../../operations/audioNotes';
import { useStackNavigation } from '../shared/useStackNavigation';
import { TranscriptField, TranscriptText } from './Transcript';
import { VoiceNoteCard } from './VoiceNoteCard';

interface NoteProps {
  note: AudioNote;
  noteNumber: number;
}

/** Saves while the user types, so that the lock or a process kill loses no text. */
function TranscriptEditor({
  note,
  noteNumber,
  onDone,
}: NoteProps & { onDone(): void }): ReactElement {
  const navigation = useStackNavigation();
  const runOperation = useRunOperation();
  const [transcript, setTranscript] = useState(note.transcript);
  const [error] = listTranscriptIssues(transcript).map(formatIssue);

  async function saveTranscript(): Promise<boolean> {
    return (
      !error &&
      runOperation(context => updateTranscript(context, note, transcript))
    );
  }
  useAutosave(transcript, saveTranscript);

  const finishEditing = useStableCallback(async () => {
    if (await saveTranscript()) {
      onDone();
    }
  });
  // The entry editor can change the transcript, and an open field would then overwrite it.
  useEffect(
    () => navigation.addListener('blur', finishEditing),
    [navigation, finishEditing],
  );

  return (
    <>
      <TranscriptField
        noteNumber={noteNumber}
        autoFocus
        value={transcript}
        error={error}
        onChange={setTranscript}
      />
      <Button
        variant="compact"
        label={t('common.done')}
        onPress={finishEditing}
        style={styles.doneButton}
      />
    </>
  );
}

export function SavedVoiceNote({
  note,
  noteNumber,
  isRemovable,
}: NoteProps & { isRemovable: boolean }): ReactElement {
  const runOperation = useRunOperation();
  const [isEditing, setIsEditing] = useState(false);

  function removeNote(): void {
    runOperation(
      context => deleteAudioNote(context, note),
      t('voice.note.removedMessage'),
    );
  }

  return (
    <VoiceNoteCard
      note={note}
      noteNumber={noteNumber}
      onRemove={isRemovable ? removeNote : undefined}
      action={
        !isEditing && (
          <IconButton
            icon="pencil-outline"
            iconSize={20}
            color="accent"
            label={t('voice.note.editTranscript', { noteNumber })}
            onPress={() => setIsEditing(true)}
          />
        )
      }
    >
      {isEditing ? (
        <TranscriptEditor
          note={note}
          noteNumber={noteNumber}
          onDone={() => setIsEditing(false)}
        />
      ) : (
        <TranscriptText text={note.transcript.trim()} />
      )}
    </VoiceNoteCard>
  );
}

const styles = StyleSheet.create({
  doneButton: { alignSelf: 'flex-end', minWidth: 96 },
});
