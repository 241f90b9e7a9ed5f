import type { AudioNoteInput } from '../audioNote';
import { isOpenFollowUp } from '../followUp/followUp';
import {
  convertToFollowUpInput,
  listRepeatableTimings,
  type FollowUpInput,
} from '../followUp/followUpInput';
import { createOccurrence, type Occurrence } from '../localTime';
import { computeMoonSnapshot } from '../moon/moonSnapshot';
import { DETAILS_DEFINITIONS } from './definitions';
import type { DetailsByType, Entry, EntryOf, EntryType } from './entry';
import type { EntryRelations } from './EntryRelations';
import { collapseWhitespace, mergeLabels } from './terms';

export interface EntryAttachments {
  linkedIds: string[];
  audioNotes: AudioNoteInput[];
  followUps: FollowUpInput[];
}

/** The values of an editor. Drafts store this shape as JSON. */
export interface EntryInput<
  Type extends EntryType = EntryType,
> extends EntryAttachments {
  id: string;
  type: Type;
  title: string;
  body: string;
  tags: string[];
  occurrence: Occurrence;
  details: DetailsByType[Type];
  /** The state when the editor opened. A save applies only the difference, so attachments added meanwhile survive. */
  baseline: EntryAttachments & { archived: boolean };
}

const NO_ATTACHMENTS: EntryAttachments = {
  linkedIds: [],
  audioNotes: [],
  followUps: [],
};

export function createEntryInput<Type extends EntryType>(
  type: Type,
  id: string,
  now: Date,
): EntryInput<Type> {
  return {
    id,
    type,
    title: '',
    body: '',
    tags: [],
    occurrence: createOccurrence(now),
    details: DETAILS_DEFINITIONS[type].emptyDetails,
    ...NO_ATTACHMENTS,
    baseline: { ...NO_ATTACHMENTS, archived: false },
  };
}

export function convertToEntryInput<Type extends EntryType>(
  entry: EntryOf<Type>,
  relations: EntryRelations,
): EntryInput<Type> {
  const {
    id,
    type,
    title,
    body,
    tags,
    details,
    occurredAt,
    utcOffsetMinutes,
    archived,
  } = entry;
  const attachments: EntryAttachments = {
    linkedIds: entry.linkedIds,
    audioNotes: relations.audioNotes,
    followUps: relations.followUps
      .filter(isOpenFollowUp)
      .map(convertToFollowUpInput),
  };
  return {
    id,
    type,
    title,
    body,
    tags,
    details,
    occurrence: { occurredAt, utcOffsetMinutes },
    ...attachments,
    baseline: { ...attachments, archived },
  };
}

/** Returns a new entry with the content and follow-up timings of `source`, linked to it. */
export function createRepeatInput<Type extends EntryType>(
  source: EntryOf<Type>,
  relations: EntryRelations,
  now: Date,
  createId: () => string,
): EntryInput<Type> {
  return {
    ...createEntryInput(source.type, createId(), now),
    title: source.title,
    tags: source.tags,
    // Mood and weather describe one casting, not the recipe.
    details:
      source.type === 'spell'
        ? { ...source.details, mood: null, moodWord: '', weather: '' }
        : source.details,
    linkedIds: [source.id],
    followUps: listRepeatableTimings(relations.followUps).map(timing => ({
      id: createId(),
      timing,
      stored: null,
    })),
  };
}

interface BuildEntryOptions {
  storedEntry: Entry | null;
  /** Used when the title is blank. */
  defaultTitle: string;
  now: Date;
}

export function buildEntry<Type extends EntryType>(
  input: EntryInput<Type>,
  { storedEntry, defaultTitle, now }: BuildEntryOptions,
): EntryOf<Type> {
  const { occurredAt } = input.occurrence;
  return {
    id: input.id,
    type: input.type,
    title: collapseWhitespace(input.title) || defaultTitle,
    body: input.body.trim(),
    tags: mergeLabels('tag', input.tags),
    details: DETAILS_DEFINITIONS[input.type].normalizeDetails(input.details),
    ...input.occurrence,
    moon:
      storedEntry?.occurredAt === occurredAt
        ? storedEntry.moon
        : computeMoonSnapshot(new Date(occurredAt), now),
    linkedIds: input.linkedIds,
    archived: storedEntry?.archived ?? false,
    createdAt: storedEntry?.createdAt ?? now.toISOString(),
    updatedAt: now.toISOString(),
  };
}
