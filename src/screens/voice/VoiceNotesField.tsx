import type { ReactNode } from 'react';
import type { FieldProps } from '../../components';
import type { AudioNoteInput } from '../../domain/audioNote';

export function VoiceNotesField(
  _props: FieldProps<AudioNoteInput[]>,
): ReactNode {
  return null;
}
