import {
  createTextSchema,
  LIMITS,
  listSchemaIssues,
  type ValidationIssue,
} from './validation';

export const MAX_RECORDING_SEC = 600;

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

export function sumDurationSec(segments: AudioSegment[]): number {
  return segments.reduce((sum, segment) => sum + segment.durationSec, 0);
}

/** Removes `note` and any shorter or longer version of the same recording. */
export function excludeRecording(
  audioNotes: AudioNoteInput[],
  note: AudioNoteInput,
): AudioNoteInput[] {
  const fileNames = listAudioFileNames([note]);
  return audioNotes.filter(
    ({ segments }) =>
      !segments.some(({ fileName }) => fileNames.includes(fileName)),
  );
}

const transcriptSchema = createTextSchema(LIMITS.bodyLength);

export function listTranscriptIssues(transcript: string): ValidationIssue[] {
  return listSchemaIssues(transcriptSchema, transcript);
}

/** Validates the `audioNotes` field of a form. */
export function listAudioNoteIssues(
  audioNotes: AudioNoteInput[],
  { isRequired }: { isRequired: boolean },
): ValidationIssue[] {
  if (isRequired && audioNotes.length === 0) {
    return [{ path: 'audioNotes', code: 'recordingRequired' }];
  }
  return audioNotes.flatMap(({ transcript }, index) =>
    listTranscriptIssues(transcript).map(issue => ({
      ...issue,
      path: `audioNotes[${index}].transcript`,
    })),
  );
}
