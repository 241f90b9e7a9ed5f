import {
  addEntry,
  countRows,
  loadEntryInput,
  openTestJournal,
  saveInput,
} from '../../test/support/journal';
import {
  addReviewedSpell,
  CAST_TIMES,
  OLD_CAST_TIME,
} from '../../test/support/reviewedSpells';
import { setTimeZone } from '../../test/support/timeZone';
import { createOccurrence } from '../domain/localTime';
import { convertToReviewInput } from '../domain/review';
import { deleteEntry } from '../operations/deleteEntry';
import { saveReview } from '../operations/saveReview';
import { setEntryArchived } from '../operations/setEntryArchived';
import { loadInsights } from './insightsRepository';
import { deleteReviewRow, listReviews } from './reviewRepository';

let context;

beforeEach(async () => {
  context = await openTestJournal();
});

function readInsights(startDate = null) {
  return loadInsights(context.database, startDate);
}

describe('a journal of four spells', () => {
  beforeEach(async () => {
    await addReviewedSpell(context, OLD_CAST_TIME, [2], {
      mood: 4,
      ingredientNames: ['Salt'],
    });
    await addReviewedSpell(context, CAST_TIMES.full, [5, 4], {
      mood: 5,
      ingredientNames: ['Rosemary', 'salt'],
    });
    await addReviewedSpell(context, CAST_TIMES.lastQuarter, [0], {
      ingredientNames: ['ROSEMARY', 'Yerba maté', 'rosemary'],
    });
    await addReviewedSpell(context, CAST_TIMES.new, [null, 3], {
      mood: 2,
      ingredientNames: [' rosemary ', 'yerba  mate'],
    });
    await addEntry(context, 'note', { body: 'Not a spell' });
  });

  it('counts every review, "Too early" included', async () => {
    expect(await readInsights()).toMatchObject({
      included: { spellCount: 4, reviewCount: 6 },
      older: { spellCount: 0, reviewCount: 0 },
    });
  });

  it('ranks rated outcomes under the phase at casting', async () => {
    expect((await readInsights()).outcomesByPhase).toEqual([
      { phase: 'full', count: 3, sum: 2 + 5 + 4 },
      { phase: 'new', count: 1, sum: 3 },
      { phase: 'lastQuarter', count: 1, sum: 0 },
    ]);
  });

  it('counts each rated mood once, whatever its review count', async () => {
    expect((await readInsights()).moodsByPhase).toEqual([
      { phase: 'full', count: 2, sum: 4 + 5 },
      { phase: 'new', count: 1, sum: 2 },
    ]);
  });

  it('counts spells by ingredient, ignoring case, accents and spaces', async () => {
    expect((await readInsights()).ingredients).toMatchObject([
      { label: 'Rosemary', spellCount: 3 },
      { label: 'Salt', spellCount: 2 },
      { label: 'Yerba maté', spellCount: 2 },
    ]);
  });

  it('sums outcomes by month of casting and omits empty months', async () => {
    expect((await readInsights()).timeline).toEqual({
      unit: 'month',
      points: [
        { firstDate: '2026-08-01', lastDate: '2026-08-31', count: 1, sum: 2 },
        { firstDate: '2026-12-01', lastDate: '2026-12-31', count: 3, sum: 9 },
        { firstDate: '2027-01-01', lastDate: '2027-01-31', count: 1, sum: 3 },
      ],
    });
  });

  describe('from the cast date of the second', () => {
    const START_DATE = '2026-12-24';

    it('counts the first as older history', async () => {
      expect(await readInsights(START_DATE)).toMatchObject({
        included: { spellCount: 3, reviewCount: 5 },
        older: { spellCount: 1, reviewCount: 1 },
      });
    });

    it('omits the older outcome', async () => {
      const { outcomesByPhase } = await readInsights(START_DATE);
      expect(outcomesByPhase[0]).toEqual({ phase: 'full', count: 2, sum: 9 });
    });

    it('omits the older mood', async () => {
      const { moodsByPhase } = await readInsights(START_DATE);
      expect(moodsByPhase[0]).toEqual({ phase: 'full', count: 1, sum: 5 });
    });

    it('omits the older ingredient use and keeps the spellings', async () => {
      expect((await readInsights(START_DATE)).ingredients).toMatchObject([
        { label: 'Rosemary', spellCount: 3 },
        { label: 'Yerba maté', spellCount: 2 },
        { label: 'Salt', spellCount: 1 },
      ]);
    });

    it('sums the shorter timeline by day', async () => {
      expect((await readInsights(START_DATE)).timeline).toMatchObject({
        unit: 'day',
        points: [
          { firstDate: '2026-12-24', count: 2, sum: 9 },
          { firstDate: '2026-12-30', count: 1, sum: 0 },
          { firstDate: '2027-01-07', count: 1, sum: 3 },
        ],
      });
    });
  });
});

describe('after a change to a reviewed spell', () => {
  let spellId;

  beforeEach(async () => {
    spellId = await addReviewedSpell(context, CAST_TIMES.full, [5, 3], {
      mood: 4,
    });
  });

  it('keeps counting an archived spell', async () => {
    const expected = await readInsights();
    await setEntryArchived(context, spellId, true);
    expect(await readInsights()).toEqual(expected);
  });

  it('follows a new cast time to its phase and month', async () => {
    await addReviewedSpell(context, OLD_CAST_TIME, [1]);
    await saveInput(context, {
      ...(await loadEntryInput(context, spellId)),
      occurrence: createOccurrence(new Date(CAST_TIMES.new)),
    });
    expect(await readInsights()).toMatchObject({
      outcomesByPhase: [
        { phase: 'new', count: 2, sum: 8 },
        { phase: 'full', count: 1, sum: 1 },
      ],
      timeline: {
        points: [
          { firstDate: '2026-08-01', sum: 1 },
          { firstDate: '2027-01-01', sum: 8 },
        ],
      },
    });
  });

  it('follows an edited mood', async () => {
    const input = await loadEntryInput(context, spellId);
    await saveInput(context, {
      ...input,
      details: { ...input.details, mood: 1 },
    });
    expect((await readInsights()).moodsByPhase).toEqual([
      { phase: 'full', count: 1, sum: 1 },
    ]);
  });

  it('follows an edited outcome', async () => {
    const [review] = await listReviews(context.database, [spellId]);
    await saveReview(context, { ...convertToReviewInput(review), outcome: 1 });
    expect((await readInsights()).outcomesByPhase).toEqual([
      { phase: 'full', count: 2, sum: 1 + 3 },
    ]);
  });

  it('drops a deleted review', async () => {
    const [review] = await listReviews(context.database, [spellId]);
    await deleteReviewRow(context.database, review.id);
    expect((await readInsights()).outcomesByPhase).toEqual([
      { phase: 'full', count: 1, sum: 3 },
    ]);
  });

  it('subtracts only the deleted spell from its phase', async () => {
    await addReviewedSpell(context, CAST_TIMES.full, [2]);
    await deleteEntry(context, spellId);
    expect((await readInsights()).outcomesByPhase).toEqual([
      { phase: 'full', count: 1, sum: 2 },
    ]);
  });

  it.each(['spell_totals', 'phase_totals', 'month_totals'])(
    'empties %s when the last spell is deleted',
    async table => {
      await deleteEntry(context, spellId);
      expect(countRows(context.services, table)).toBe(0);
    },
  );
});

describe('the timeline across time zones', () => {
  async function listPointDates() {
    const { timeline } = await readInsights();
    return timeline.points.map(({ firstDate }) => firstDate);
  }

  it.each([
    ['Pacific/Auckland', '2026-12-31T19:00:00Z', '2027-01-01'],
    ['America/Los_Angeles', '2027-01-01T05:00:00Z', '2026-12-01'],
  ])(
    'in %s, puts a spell cast at %s in the month of %s',
    async (timeZone, occurredAt, expected) => {
      setTimeZone(timeZone);
      await addReviewedSpell(context, OLD_CAST_TIME, [1]);
      await addReviewedSpell(context, occurredAt, [4]);
      expect(await listPointDates()).toEqual(['2026-08-01', expected]);
    },
  );

  it('keeps the day of casting after travel', async () => {
    setTimeZone('Pacific/Auckland');
    await addReviewedSpell(context, '2027-01-01T08:00:00+13:00', [4]);
    setTimeZone('America/Los_Angeles');
    expect(await listPointDates()).toEqual(['2027-01-01']);
  });

  it.each([
    ['23', '2026-03-08T00:10:00-05:00', '2026-03-08T23:50:00-04:00'],
    ['25', '2026-11-01T00:10:00-04:00', '2026-11-01T23:50:00-05:00'],
  ])(
    'joins both ends of a %s-hour day in one point',
    async (_hourCount, firstTime, lastTime) => {
      setTimeZone('America/New_York');
      await addReviewedSpell(context, firstTime, [1]);
      await addReviewedSpell(context, lastTime, [4]);
      expect(await listPointDates()).toEqual([firstTime.slice(0, 10)]);
    },
  );
});
