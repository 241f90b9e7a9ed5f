import { millisecondsInHour } from 'date-fns/constants';
import { pickInteger, pickItem } from '../../dev/sampleJournal/sampleEntries';
import { openSecondJournal, transferJournal } from '../../test/support/backup';
import {
  addReview,
  loadEntryInput,
  openTestJournal,
  saveInput,
  START_TIME,
} from '../../test/support/journal';
import { addReviewedSpell } from '../../test/support/reviewedSpells';
import { createOccurrence } from '../domain/localTime';
import { convertToReviewInput } from '../domain/review';
import { deleteEntry } from '../operations/deleteEntry';
import { saveReview } from '../operations/saveReview';
import { setEntryArchived } from '../operations/setEntryArchived';
import { deleteReviewRow, listReviews } from './reviewRepository';

const WRITE_COUNT = 120;
const WRITES_PER_RESTORE = 20;

// These read only the source tables, and list the columns in the order of the totals tables.
const SPELL_AGGREGATE = `
  SELECT id AS entry_id, local_date, moon_phase, 1 AS spell_count,
    (SELECT count(*) FROM reviews WHERE entry_id = entries.id) AS review_count,
    (SELECT count(outcome) FROM reviews WHERE entry_id = entries.id) AS outcome_count,
    (SELECT total(outcome) FROM reviews WHERE entry_id = entries.id) AS outcome_sum,
    (SELECT count(details ->> 'mood') FROM entry_contents WHERE entry_id = entries.id) AS mood_count,
    (SELECT total(details ->> 'mood') FROM entry_contents WHERE entry_id = entries.id) AS mood_sum
  FROM entries WHERE type = 'spell'`;
const GROUP_SUMS = `
  sum(spell_count), sum(review_count), sum(outcome_count), sum(outcome_sum), sum(mood_count), sum(mood_sum)
  FROM (${SPELL_AGGREGATE}) GROUP BY 1`;
const AGGREGATES_BY_TABLE = {
  spell_totals: SPELL_AGGREGATE,
  phase_totals: `SELECT moon_phase, ${GROUP_SUMS}`,
  month_totals: `SELECT substr(local_date, 1, 8) || '01', ${GROUP_SUMS}`,
};

function selectValues({ services }, sql) {
  return services.databaseFile
    .selectRows(`${sql} ORDER BY 1`)
    .map(Object.values);
}

function pickCastTime(random) {
  const ageMs = pickInteger(random, 2400) * millisecondsInHour;
  return new Date(Date.parse(START_TIME) - ageMs);
}

function pickMood(random) {
  return pickItem(random, [null, 1, 3, 5]);
}

function pickReviewFields(random) {
  const outcome = pickItem(random, [null, 0, 2, 5]);
  return { outcome, manifested: outcome === null ? 'too_early' : 'yes' };
}

function addRandomSpell(context, random) {
  return addReviewedSpell(
    context,
    pickCastTime(random),
    [pickReviewFields(random).outcome],
    { mood: pickMood(random) },
  );
}

const SPELL_WRITES = {
  addSpell: addRandomSpell,
  async editCastTime(context, random, spellId) {
    await saveInput(context, {
      ...(await loadEntryInput(context, spellId)),
      occurrence: createOccurrence(pickCastTime(random)),
    });
  },
  async editMood(context, random, spellId) {
    const input = await loadEntryInput(context, spellId);
    await saveInput(context, {
      ...input,
      details: { ...input.details, mood: pickMood(random) },
    });
  },
  setArchived: (context, random, spellId) =>
    setEntryArchived(context, spellId, pickItem(random, [true, false])),
  deleteSpell: (context, _random, spellId) => deleteEntry(context, spellId),
  addReview: (context, random, spellId) =>
    addReview(context, spellId, pickReviewFields(random)),
  async editReviews(context, random, spellId) {
    for (const review of await listReviews(context.database, [spellId])) {
      await saveReview(context, {
        ...convertToReviewInput(review),
        ...pickReviewFields(random),
      });
    }
  },
  async deleteFirstReview({ database }, _random, spellId) {
    const [review] = await listReviews(database, [spellId]);
    if (review) {
      await deleteReviewRow(database, review.id);
    }
  },
};

function applyRandomWrite(context, random) {
  const spellIds = selectValues(context, 'SELECT id FROM entries').flat();
  const applyWrite =
    spellIds.length < 3
      ? addRandomSpell
      : pickItem(random, Object.values(SPELL_WRITES));
  return applyWrite(context, random, pickItem(random, spellIds));
}

it('keeps the totals equal to a direct aggregate through random writes and restores', async () => {
  const contexts = [await openTestJournal(), await openSecondJournal()];
  const { random } = contexts[0].services;

  for (let index = 1; index <= WRITE_COUNT; index++) {
    // A restore applies a record only when it is newer than the stored one.
    contexts.forEach(({ services }) => services.clock.advanceTime(1000));
    if (index % WRITES_PER_RESTORE === 0) {
      await transferJournal(contexts[0], contexts[1]);
      contexts.reverse();
    } else {
      await applyRandomWrite(contexts[0], random);
    }
    for (const [table, aggregate] of Object.entries(AGGREGATES_BY_TABLE)) {
      expect(selectValues(contexts[0], `SELECT * FROM ${table}`)).toEqual(
        selectValues(contexts[0], aggregate),
      );
    }
  }
});
