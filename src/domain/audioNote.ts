export interface AudioSegment {
  /** A file in the audio directory. No path is stored, because the iOS container moves. */
  fileName: string;
  durationSec: number;
}

/** The recognizer cannot pause, so a note is a list of files that are played as one. */
export interface AudioNoteInput {
  id: string;
  segments: AudioSegment[];
  transcript: string;
  createdAt: string;
}

export interface AudioNote extends AudioNoteInput {
  entryId: string;
  updatedAt: string;
}

export function listAudioFileNames(audioNotes: AudioNoteInput[]): string[] {
  return audioNotes.flatMap(note =>
    note.segments.map(segment => segment.fileName),
  );
}
