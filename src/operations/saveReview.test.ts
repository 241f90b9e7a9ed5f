import { millisecondsInHour } from 'date-fns/constants';
import {
  addEntry,
  addReview,
  createOffsetInput,
  openTestJournal,
} from '../../test/support/journal';
import { convertToReviewInput } from '../domain/review';

let context;
let spellId;

beforeEach(async () => {
  context = await openTestJournal();
  spellId = (
    await addEntry(context, 'spell', { followUpMinutes: [60, 120, 600] })
  ).entry.id;
});

function advanceHours(hourCount) {
  context.services.clock.advanceTime(hourCount * millisecondsInHour);
}

it('completes every due follow-up and leaves scheduled ones', async () => {
  advanceHours(3);
  const { followUps } = await addReview(context, spellId);
  expect(followUps.map(({ state }) => state)).toEqual([
    'reviewed',
    'reviewed',
    'scheduled',
  ]);
});

it('dismisses the notifications of completed follow-ups', async () => {
  advanceHours(3);
  expect(context.services.scheduler.displayed.size).toBe(2);
  await addReview(context, spellId);
  expect(context.services.scheduler.displayed.size).toBe(0);
});

it('stores a null followUpId when none is due', async () => {
  expect((await addReview(context, spellId)).reviews).toMatchObject([
    { followUpId: null },
  ]);
});

it('stores an outcome of 0', async () => {
  expect(
    (await addReview(context, spellId, { manifested: 'no', outcome: 0 }))
      .reviews,
  ).toMatchObject([{ outcome: 0 }]);
});

it('requires an outcome unless the status is too_early', async () => {
  await expect(addReview(context, spellId, { outcome: null })).rejects.toThrow(
    'outcomeRequired',
  );
});

it('stores no outcome for too_early', async () => {
  expect(
    (await addReview(context, spellId, { manifested: 'too_early', outcome: 3 }))
      .reviews,
  ).toMatchObject([{ outcome: null }]);
});

it('counts the reminder of a too_early review from now', async () => {
  advanceHours(24);
  const { followUps } = await addReview(context, spellId, {
    manifested: 'too_early',
    followUps: [createOffsetInput(context, 60)],
  });
  expect(followUps.at(-1)).toMatchObject({
    state: 'scheduled',
    dueAt: '2027-01-16T22:00:00.000Z',
    isDueAtFixed: true,
  });
});

describe('editing a review', () => {
  async function editReviewLater() {
    const [review] = (await addReview(context, spellId)).reviews;
    advanceHours(1);
    return {
      review,
      record: await addReview(context, spellId, {
        ...convertToReviewInput(review),
        outcome: 2,
      }),
    };
  }

  it('keeps its time and moon', async () => {
    const { review, record } = await editReviewLater();
    expect(record.reviews).toMatchObject([
      { outcome: 2, createdAt: review.createdAt, moon: review.moon },
    ]);
  });

  it('does not complete a follow-up that became due since', async () => {
    const { record } = await editReviewLater();
    expect(record.followUps[0].state).toBe('due');
  });
});
