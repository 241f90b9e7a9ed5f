import { useState } from 'react';
import { useStore } from 'zustand';
import type { FieldProps } from '../../../components';
import {
  excludeRecording,
  type AudioNoteInput,
} from '../../../domain/audioNote';
import { useOperationContext } from '../../../hooks/useAppRuntime';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { t } from '../../../i18n';
import {
  createRecorderStore,
  type RecorderStore,
} from '../../../store/recorderStore';

export interface RecorderProps {
  recorder: RecorderStore;
}

/** Returns a recorder that writes each completed segment into the field, so that the form's draft keeps it. */
export function useRecorder({
  value,
  onChange,
}: FieldProps<AudioNoteInput[]>): RecorderStore {
  const context = useOperationContext();
  const onNoteChange = useStableCallback((note: AudioNoteInput) =>
    onChange([...excludeRecording(value, note), note]),
  );
  const onNoteDiscard = useStableCallback((note: AudioNoteInput) =>
    onChange(excludeRecording(value, note)),
  );
  const [recorder] = useState(() =>
    createRecorderStore(context, { onNoteChange, onNoteDiscard }),
  );
  return recorder;
}

export function useRecorderSubtitle(recorder: RecorderStore): string {
  const isTranscribing = useStore(recorder, state => state.isTranscribing);
  return t(
    `voice.recorder.subtitle.${isTranscribing ? 'transcribing' : 'private'}`,
  );
}
