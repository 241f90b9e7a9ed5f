import { memo, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { Section, type FieldProps } from '../../components';
import type { AudioNoteInput } from '../../domain/audioNote';
import { t } from '../../i18n';
import { RecorderSheet } from './recorder/RecorderSheet';
import { NoTranscriptHint, TranscriptField } from './Transcript';
import { AddVoiceNoteRow, VoiceNoteCard } from './VoiceNoteCard';

export const VoiceNotesField = memo(function VoiceNotesField(
  field: FieldProps<AudioNoteInput[]>,
): ReactElement {
  const { value, onChange, error, itemErrors } = field;
  const [isRecorderVisible, setIsRecorderVisible] = useState(false);

  function openRecorder(): void {
    Keyboard.dismiss();
    setIsRecorderVisible(true);
  }

  function changeTranscript(noteId: string, transcript: string): void {
    onChange(
      value.map(note => (note.id === noteId ? { ...note, transcript } : note)),
    );
  }

  return (
    <View>
      <Section title={t('voice.notes')} error={error}>
        {value.map((note, index) => (
          <VoiceNoteCard
            key={note.id}
            note={note}
            noteNumber={index + 1}
            onRemove={() => onChange(value.filter(({ id }) => id !== note.id))}
          >
            <TranscriptField
              noteNumber={index + 1}
              value={note.transcript}
              error={itemErrors?.[index]}
              onChange={transcript => changeTranscript(note.id, transcript)}
            />
            {note.transcript === '' && <NoTranscriptHint />}
          </VoiceNoteCard>
        ))}
        <AddVoiceNoteRow onPress={openRecorder} />
      </Section>
      <RecorderSheet
        field={field}
        isVisible={isRecorderVisible}
        onClose={() => setIsRecorderVisible(false)}
      />
    </View>
  );
});
