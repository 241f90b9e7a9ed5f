import type { EntryRecord } from '../../database/entryRecord';
import type { FollowUp } from '../../domain/followUp/followUp';
import {
  cancelOpenFollowUps,
  moveFollowUps,
  restoreArchivedFollowUps,
} from '../../domain/followUp/transitions';

interface Versioned {
  id: string;
  updatedAt: string;
}

/** A tie keeps `stored`, so that restoring a backup again changes nothing. */
function selectNewer<Item extends Versioned>(
  stored: Item | undefined,
  incoming: Item,
): Item {
  return stored && stored.updatedAt >= incoming.updatedAt ? stored : incoming;
}

function mergeById<Item extends Versioned>(
  storedItems: Item[] = [],
  incomingItems: Item[],
): Item[] {
  const itemsById = new Map(storedItems.map(item => [item.id, item]));
  for (const item of incomingItems) {
    itemsById.set(item.id, selectNewer(itemsById.get(item.id), item));
  }
  return [...itemsById.values()];
}

/** Keeps each `updatedAt`, which records user actions only, so that a correction never wins a later merge. */
function applyCorrections(
  followUps: FollowUp[],
  corrections: FollowUp[],
): FollowUp[] {
  return followUps.map(followUp => {
    const correction = corrections.find(({ id }) => id === followUp.id);
    return correction
      ? { ...correction, updatedAt: followUp.updatedAt }
      : followUp;
  });
}

/** Returns the follow-ups that a review refers to and that are not `reviewed`, in that state. */
function completeReviewedFollowUps({
  followUps,
  reviews,
}: EntryRecord): FollowUp[] {
  return followUps
    .filter(
      ({ id, state }) =>
        state !== 'reviewed' &&
        reviews.some(review => review.followUpId === id),
    )
    .map(followUp => ({ ...followUp, state: 'reviewed', cancelReason: null }));
}

/** A spell, its reviews and its follow-ups can each win from a different side. This makes the follow-ups agree with the rest. */
function correctFollowUps(
  record: EntryRecord,
  isArchivedOnEitherSide: boolean,
  now: Date,
): FollowUp[] {
  const castAt = new Date(record.entry.occurredAt);
  const followUps = applyCorrections(
    record.followUps,
    completeReviewedFollowUps(record),
  );
  if (record.entry.archived) {
    return applyCorrections(followUps, cancelOpenFollowUps(followUps, now));
  }
  return applyCorrections(followUps, [
    ...moveFollowUps(followUps, castAt, now),
    ...(isArchivedOnEitherSide
      ? restoreArchivedFollowUps(followUps, castAt, now)
      : []),
  ]);
}

/** Merges two versions of a record. Each part that needs no write is the same object as in `stored`. Links are merged separately. */
export function mergeRecords(
  stored: EntryRecord | undefined,
  incoming: EntryRecord,
  now: Date,
): EntryRecord {
  const merged: EntryRecord = {
    entry: selectNewer(stored?.entry, incoming.entry),
    audioNotes: mergeById(stored?.audioNotes, incoming.audioNotes),
    followUps: mergeById(stored?.followUps, incoming.followUps),
    reviews: mergeById(stored?.reviews, incoming.reviews),
  };
  const isArchivedOnEitherSide =
    stored?.entry.archived || incoming.entry.archived;
  return {
    ...merged,
    followUps: correctFollowUps(merged, isArchivedOnEitherSide, now),
  };
}
