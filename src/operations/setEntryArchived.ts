import { findEntry, upsertEntry } from '../database/entryRepository';
import { listFollowUps, upsertFollowUps } from '../database/followUpRepository';
import {
  cancelOpenFollowUps,
  restoreArchivedFollowUps,
} from '../domain/followUp/transitions';
import { commitJournalWrite, type OperationContext } from './OperationContext';
import { reconcileFollowUps } from './reconcileFollowUps';

export async function setEntryArchived(
  context: OperationContext,
  entryId: string,
  archived: boolean,
): Promise<void> {
  const now = context.services.clock.getNow();
  await commitJournalWrite(context, async transaction => {
    const entry = await findEntry(transaction, entryId);
    if (!entry) {
      throw new Error(`No entry has entryId ${entryId}`);
    }
    const followUps = await listFollowUps(transaction, [entryId]);
    await upsertEntry(transaction, {
      ...entry,
      archived,
      updatedAt: now.toISOString(),
    });
    await upsertFollowUps(
      transaction,
      archived
        ? cancelOpenFollowUps(followUps, now)
        : restoreArchivedFollowUps(followUps, new Date(entry.occurredAt), now),
    );
  });
  await reconcileFollowUps(context);
}
