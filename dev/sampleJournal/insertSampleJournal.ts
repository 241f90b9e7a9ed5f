import { addMinutes } from 'date-fns/addMinutes';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { subYears } from 'date-fns/subYears';
import { upsertAudioNote } from '../../src/database/audioNoteRepository';
import type { Database, SqlExecutor } from '../../src/database/Database';
import { upsertEntry } from '../../src/database/entryRepository';
import { upsertFollowUps } from '../../src/database/followUpRepository';
import { addLinks } from '../../src/database/linkRepository';
import { upsertReview } from '../../src/database/reviewRepository';
import { updateSearchText } from '../../src/database/searchIndex';
import type { EntryType } from '../../src/domain/entry/entry';
import {
  buildEntry,
  createEntryInput,
  type EntryInput,
} from '../../src/domain/entry/entryInput';
import { createFollowUp } from '../../src/domain/followUp/transitions';
import { MINUTES_PER_UNIT } from '../../src/domain/followUp/offset';
import { computeMoonSnapshot } from '../../src/domain/moon/moonSnapshot';
import type { ManifestedStatus } from '../../src/domain/review';
import { AUDIO_DIRECTORY, getAudioPath } from '../../src/services/FileStore';
import type { RandomSource } from '../../src/services/RandomSource';
import type { Services } from '../../src/services/Services';
import { createSeededRandomSource } from '../../test/fakes/seededRandomSource';
import { OBSERVATIONS, SPELLS, TAGS } from './sampleContent';
import {
  createSpellFields,
  pickInteger,
  pickItem,
  SAMPLE_FIELD_FACTORIES,
} from './sampleEntries';

export interface SampleJournalOptions {
  entryCount: number;
  entriesPerDay: number;
  seed: number;
  /** Returns text that is appended to each entry's body. */
  createExtraText?(): string;
}

export const SAMPLE_YEAR: SampleJournalOptions = {
  entryCount: 128,
  entriesPerDay: 0.35,
  seed: 7,
};

const TYPE_CYCLE: EntryType[] = [
  'sigil',
  'tarot',
  'dream',
  'ritual',
  'voice',
  'spell',
  'note',
  'spell',
  'dream',
  'spell',
  'tarot',
  'spell',
  'note',
];
const MANIFESTED_BY_OUTCOME: ManifestedStatus[] = [
  'no',
  'no',
  'partial',
  'partial',
  'yes',
  'yes',
];

function createInput(
  random: RandomSource,
  type: EntryType,
  occurredAt: Date,
): EntryInput {
  return {
    ...createEntryInput(type, random.createId(), occurredAt),
    tags: Array.from({ length: pickInteger(random, 3) }, () =>
      pickItem(random, TAGS),
    ),
    ...SAMPLE_FIELD_FACTORIES[type](random, occurredAt),
  };
}

/** Returns evening entries going back from `now`, after one spell that is due and one entry from a year ago today. */
function createInputs(
  random: RandomSource,
  now: Date,
  { entryCount, entriesPerDay }: SampleJournalOptions,
): EntryInput[] {
  const dueSpell: EntryInput = {
    ...createInput(random, 'spell', addMinutes(subDays(now, 3), -12)),
    ...createSpellFields(random, SPELLS[0]),
  };
  const inputs = [dueSpell, createInput(random, 'dream', subYears(now, 1))];
  let latestSpellId = dueSpell.id;
  for (let index = 0; inputs.length < entryCount; index++) {
    const evening = setHours(
      startOfDay(subDays(now, 1 + Math.floor(index / entriesPerDay))),
      18,
    );
    const input = createInput(
      random,
      TYPE_CYCLE[index % TYPE_CYCLE.length],
      addMinutes(evening, 5 * pickInteger(random, 60)),
    );
    latestSpellId = input.type === 'spell' ? input.id : latestSpellId;
    inputs.push(
      input.type === 'tarot' ? { ...input, linkedIds: [latestSpellId] } : input,
    );
  }
  return inputs;
}

/** Adds the 3-day and 30-day follow-ups, with a review for each that fell due before yesterday. */
async function insertSpellHistory(
  transaction: SqlExecutor,
  random: RandomSource,
  entryId: string,
  castAt: Date,
  isWaxing: boolean,
  now: Date,
): Promise<void> {
  for (const dayCount of [3, 30]) {
    const timing = {
      kind: 'offset',
      offsetMinutes: dayCount * MINUTES_PER_UNIT.days,
    } as const;
    const followUp = createFollowUp(
      entryId,
      { id: random.createId(), timing, stored: null },
      { castAt, now: castAt, countsFrom: 'cast' },
    );
    const reviewedAt = new Date(followUp.dueAt);
    const isReviewed = reviewedAt < subDays(now, 1);
    await upsertFollowUps(transaction, [
      isReviewed ? { ...followUp, state: 'reviewed' } : followUp,
    ]);
    if (isReviewed) {
      const outcome = pickItem(
        random,
        isWaxing
          ? ([2, 3, 4, 4, 5, 5] as const)
          : ([0, 1, 2, 3, 3, 4] as const),
      );
      await upsertReview(transaction, {
        id: random.createId(),
        entryId,
        followUpId: followUp.id,
        outcome,
        manifested: MANIFESTED_BY_OUTCOME[outcome],
        observations: OBSERVATIONS[outcome],
        moon: computeMoonSnapshot(reviewedAt, reviewedAt),
        createdAt: followUp.dueAt,
        updatedAt: followUp.dueAt,
      });
    }
  }
}

/** Writes a reproducible journal of every entry type through the app's repositories. */
export async function insertSampleJournal(
  database: Database,
  { clock, files }: Pick<Services, 'clock' | 'files'>,
  options: SampleJournalOptions,
): Promise<void> {
  const random = createSeededRandomSource(options.seed);
  const now = clock.getNow();
  const inputs = createInputs(random, now, options).map(input => ({
    ...input,
    body: `${input.body} ${options.createExtraText?.() ?? ''}`,
  }));

  await files.createDirectory(AUDIO_DIRECTORY);
  const audioNotes = inputs.flatMap(input => input.audioNotes);
  for (const { fileName, durationSec } of audioNotes.flatMap(
    note => note.segments,
  )) {
    // The fake player reads a file's content as its duration.
    await files.writeText(getAudioPath(fileName), String(durationSec));
  }

  await database.runTransaction(async transaction => {
    for (const input of inputs) {
      const occurredAt = new Date(input.occurrence.occurredAt);
      const entry = buildEntry(input, {
        storedEntry: null,
        defaultTitle: input.type,
        now: occurredAt,
      });
      const archived =
        occurredAt < subDays(now, 60) &&
        input !== inputs[1] &&
        pickInteger(random, 20) === 0;
      await upsertEntry(transaction, { ...entry, archived });
      await addLinks(transaction, entry.id, input.linkedIds);
      for (const note of input.audioNotes) {
        await upsertAudioNote(transaction, {
          ...note,
          entryId: entry.id,
          updatedAt: note.createdAt,
        });
      }
      if (entry.type === 'spell') {
        await insertSpellHistory(
          transaction,
          random,
          entry.id,
          occurredAt,
          entry.moon.elongation < 200,
          now,
        );
      }
      await updateSearchText(transaction, [entry.id]);
    }
  });
}
