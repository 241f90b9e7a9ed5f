import { upsertAudioNote } from '../../database/audioNoteRepository';
import { findRelationOwners } from '../../database/backupRepository';
import type { SqlExecutor } from '../../database/Database';
import {
  listEntryRecordsByIds,
  type EntryRecord,
} from '../../database/entryRecord';
import { upsertEntry } from '../../database/entryRepository';
import { upsertFollowUps } from '../../database/followUpRepository';
import { addLinks } from '../../database/linkRepository';
import { upsertReview } from '../../database/reviewRepository';
import { updateSearchText } from '../../database/searchIndex';
import { BackupError } from './BackupError';
import { listRelations } from './format/chunk';
import { mergeRecords } from './mergeRecords';

export type ImportOutcome = 'added' | 'updated' | 'unchanged';

function excludeItems<Item>(items: Item[], excludedItems: Item[] = []): Item[] {
  return items.filter(item => !excludedItems.includes(item));
}

/** An upsert would otherwise move a stored audio note, follow-up or review to another entry. */
async function assertSameOwners(
  transaction: SqlExecutor,
  records: EntryRecord[],
): Promise<void> {
  const relations = records.flatMap(listRelations);
  const ownerIds = await findRelationOwners(
    transaction,
    relations.map(({ id }) => id),
  );
  for (const { id, entryId } of relations) {
    if (ownerIds.has(id) && ownerIds.get(id) !== entryId) {
      throw new BackupError(
        'conflict',
        `id ${id} has entryId ${entryId} in the backup and ${ownerIds.get(id)} in the database`,
      );
    }
  }
}

async function importRecord(
  transaction: SqlExecutor,
  stored: EntryRecord | undefined,
  incoming: EntryRecord,
  now: Date,
): Promise<ImportOutcome> {
  const { id, type, linkedIds } = incoming.entry;
  if (stored && stored.entry.type !== type) {
    throw new BackupError(
      'conflict',
      `Entry ${id} has type ${type} in the backup and ${stored.entry.type} in the database`,
    );
  }

  const merged = mergeRecords(stored, incoming, now);
  const isEntryChanged = merged.entry !== stored?.entry;
  const audioNotes = excludeItems(merged.audioNotes, stored?.audioNotes);
  const followUps = excludeItems(merged.followUps, stored?.followUps);
  const reviews = excludeItems(merged.reviews, stored?.reviews);
  const newLinkedIds = excludeItems(linkedIds, stored?.entry.linkedIds);

  if (isEntryChanged) {
    await upsertEntry(transaction, merged.entry);
  }
  for (const note of audioNotes) {
    await upsertAudioNote(transaction, note);
  }
  await upsertFollowUps(transaction, followUps);
  for (const review of reviews) {
    await upsertReview(transaction, review);
  }
  if (newLinkedIds.length > 0) {
    // Both entries list a link, so the one that is imported later creates it.
    await addLinks(transaction, id, newLinkedIds);
  }

  const changedParts = [audioNotes, followUps, reviews, newLinkedIds].flat();
  if (!isEntryChanged && changedParts.length === 0) {
    return 'unchanged';
  }
  return stored ? 'updated' : 'added';
}

/** Merges the records of one chunk into the database, and returns the outcome for each. */
export async function importRecords(
  transaction: SqlExecutor,
  records: EntryRecord[],
  now: Date,
): Promise<ImportOutcome[]> {
  await assertSameOwners(transaction, records);
  const entryIds = records.map(({ entry }) => entry.id);
  const storedRecords = await listEntryRecordsByIds(transaction, entryIds);
  const outcomes: ImportOutcome[] = [];
  for (const incoming of records) {
    const stored = storedRecords.find(
      ({ entry }) => entry.id === incoming.entry.id,
    );
    outcomes.push(await importRecord(transaction, stored, incoming, now));
  }
  await updateSearchText(
    transaction,
    entryIds.filter((_id, index) => outcomes[index] !== 'unchanged'),
  );
  return outcomes;
}
