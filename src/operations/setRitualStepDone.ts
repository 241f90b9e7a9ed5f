import { findDraft, upsertDraft } from '../database/draftRepository';
import { findEntry, upsertEntry } from '../database/entryRepository';
import type { EntryInput } from '../domain/entry/entryInput';
import { setStepDone } from '../domain/entry/ritual';
import { commitJournalWrite, type OperationContext } from './OperationContext';

/** Checks or unchecks one step. A kept draft gets the same change, so that saving it later does not undo the check. */
export function setRitualStepDone(
  context: OperationContext,
  entryId: string,
  stepId: string,
  done: boolean,
): Promise<void> {
  return commitJournalWrite(context, async transaction => {
    const entry = await findEntry(transaction, entryId);
    if (entry?.type !== 'ritual') {
      throw new Error(`No ritual has entryId ${entryId}`);
    }
    await upsertEntry(transaction, {
      ...entry,
      details: setStepDone(entry.details, stepId, done),
      updatedAt: context.services.clock.getNow().toISOString(),
    });

    const draft = await findDraft<EntryInput<'ritual'>>(transaction, {
      kind: 'entry',
      entryType: 'ritual',
      entryId,
    });
    if (draft) {
      const details = setStepDone(draft.values.details, stepId, done);
      await upsertDraft(transaction, {
        ...draft,
        values: { ...draft.values, details },
      });
    }
  });
}
