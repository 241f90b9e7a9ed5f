import type { EntryRecord } from '../../../database/entryRecord';
import type { AudioNote, AudioSegment } from '../../../domain/audioNote';
import { createContentSchema } from '../../../domain/entry/entryValidation';
import type { FollowUp } from '../../../domain/followUp/followUp';
import { assertMatchesSchema } from './fieldSchemas';
import { recordSchema } from './recordSchema';

/** Holds the parts of a file name, so that the JSON cannot express a path. */
interface SerializedSegment {
  fileId: string;
  extension: string;
  durationSec: number;
}

interface SerializedRecord extends Pick<EntryRecord, 'entry' | 'reviews'> {
  audioNotes: (Omit<AudioNote, 'segments'> & {
    segments: SerializedSegment[];
  })[];
  followUps: Omit<FollowUp, 'hasSchedulingError'>[];
}

export function getChunkFileName(chunkIndex: number): string {
  return `entries-${chunkIndex}.json`;
}

export function listRelations({
  audioNotes,
  followUps,
  reviews,
}: EntryRecord): { id: string; entryId: string }[] {
  return [...audioNotes, ...followUps, ...reviews];
}

function serializeSegment({
  fileName,
  durationSec,
}: AudioSegment): SerializedSegment {
  const [fileId, extension] = fileName.split('.');
  return { fileId, extension, durationSec };
}

export function serializeRecord(record: EntryRecord): string {
  const serialized: SerializedRecord = {
    ...record,
    audioNotes: record.audioNotes.map(note => ({
      ...note,
      segments: note.segments.map(serializeSegment),
    })),
    // A scheduling error describes one phone. JSON.stringify omits undefined.
    followUps: record.followUps.map(followUp => ({
      ...followUp,
      hasSchedulingError: undefined,
    })),
  };
  return JSON.stringify(serialized);
}

/** Joins results of `serializeRecord` into a JSON array with one record per line. */
export function serializeChunk(recordTexts: string[]): string {
  return `[\n${recordTexts.join(',\n')}\n]\n`;
}

function assertValidReferences(record: EntryRecord): void {
  const { entry, followUps, reviews } = record;
  if (listRelations(record).some(({ entryId }) => entryId !== entry.id)) {
    throw new Error(`A relation of entry ${entry.id} has another entryId`);
  }
  if (entry.type !== 'spell' && followUps.length + reviews.length > 0) {
    throw new Error(
      `Entry ${entry.id} has type ${entry.type} and followUps or reviews`,
    );
  }
  for (const { followUpId } of reviews) {
    if (followUpId !== null && !followUps.some(({ id }) => id === followUpId)) {
      throw new Error(`Entry ${entry.id} has no followUpId ${followUpId}`);
    }
  }
}

function deserializeRecord(serialized: SerializedRecord): EntryRecord {
  return {
    ...serialized,
    audioNotes: serialized.audioNotes.map(note => ({
      ...note,
      segments: note.segments.map(({ fileId, extension, durationSec }) => ({
        fileName: `${fileId}.${extension}`,
        durationSec,
      })),
    })),
    followUps: serialized.followUps.map(followUp => ({
      ...followUp,
      hasSchedulingError: false,
    })),
  };
}

/** Returns the records of a chunk, and throws unless each is one that the app could have stored. */
export function validateChunk(text: string): EntryRecord[] {
  return JSON.parse(text).map((serialized: SerializedRecord) => {
    assertMatchesSchema(recordSchema, serialized);
    const record = deserializeRecord(serialized);
    assertMatchesSchema(createContentSchema(record.entry.type), record.entry);
    assertValidReferences(record);
    return record;
  });
}

/** Returns the records of a chunk that has passed `validateChunk`. */
export function parseChunk(text: string): EntryRecord[] {
  return JSON.parse(text).map(deserializeRecord);
}
