import type { ReactNode } from 'react';
import type { AudioNote } from '../../domain/audioNote';
import type { EntryType } from '../../domain/entry/entry';

export function VoiceNotesSection(_props: {
  entryId: string;
  entryType: EntryType;
  audioNotes: AudioNote[];
}): ReactNode {
  return null;
}
