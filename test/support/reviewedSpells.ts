import { addEntry, addReview } from './journal';

/** Each is within a day of the exact phase, and within 90 days of START_TIME. */
export const CAST_TIMES = {
  full: '2026-12-24T12:00:00Z',
  lastQuarter: '2026-12-30T12:00:00Z',
  new: '2027-01-07T12:00:00Z',
};
/** A full moon, 140 days before START_TIME. */
export const OLD_CAST_TIME = '2026-08-28T12:00:00Z';

/** Saves a spell with one review for each of `outcomes`, where null is "Too early". Returns its id. */
export async function addReviewedSpell(
  context,
  occurredAt,
  outcomes,
  { mood = null, ingredientNames = [], title = '' } = {},
) {
  const { entry } = await addEntry(context, 'spell', {
    title,
    occurredAt,
    details: {
      mood,
      ingredients: ingredientNames.map(name => ({ name, qty: '' })),
    },
  });
  for (const outcome of outcomes) {
    await addReview(context, entry.id, {
      outcome,
      manifested: outcome === null ? 'too_early' : 'partial',
    });
  }
  return entry.id;
}
