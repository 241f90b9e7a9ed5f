import { deleteDraftRow } from '../database/draftRepository';
import { findEntry } from '../database/entryRepository';
import {
  listFollowUps,
  markOverdueFollowUps,
  upsertFollowUps,
} from '../database/followUpRepository';
import { listReviews, upsertReview } from '../database/reviewRepository';
import { updateSearchText } from '../database/searchIndex';
import type { SqlExecutor } from '../database/Database';
import { selectDueFollowUp } from '../domain/followUp/followUp';
import {
  completeDueFollowUps,
  createFollowUp,
} from '../domain/followUp/transitions';
import { computeMoonSnapshot } from '../domain/moon/moonSnapshot';
import {
  listRequestedFollowUps,
  listReviewIssues,
  type ManifestedStatus,
  type ReviewInput,
} from '../domain/review';
import { assertNoIssues } from '../domain/validation';
import { requestFirstPermission } from './notificationPermission';
import { commitJournalWrite, type OperationContext } from './OperationContext';
import { reconcileFollowUps } from './reconcileFollowUps';

/** Marks the spell's due follow-ups as reviewed. Returns `followUpId` if it was due, or else the latest due id. */
async function completeFollowUps(
  transaction: SqlExecutor,
  entryId: string,
  followUpId: string | undefined,
  now: Date,
): Promise<string | null> {
  await markOverdueFollowUps(transaction, now);
  const followUps = await listFollowUps(transaction, [entryId]);
  await upsertFollowUps(transaction, completeDueFollowUps(followUps, now));
  return selectDueFollowUp(followUps, followUpId)?.id ?? null;
}

/** Commits a new or edited review together with the follow-up states. It rejects only when nothing was written. */
export async function saveReview(
  context: OperationContext,
  input: ReviewInput,
  followUpId?: string,
): Promise<void> {
  const { id, entryId } = input;
  const now = context.services.clock.getNow();
  const requestedFollowUps = listRequestedFollowUps(input);

  await commitJournalWrite(context, async transaction => {
    const spell = await findEntry(transaction, entryId);
    if (spell?.type !== 'spell') {
      throw new Error(`No spell has entryId ${entryId}`);
    }
    const castAt = new Date(spell.occurredAt);
    assertNoIssues(listReviewIssues(input, castAt, now));

    const storedReview = (await listReviews(transaction, [entryId])).find(
      review => review.id === id,
    );
    const immutableFields = storedReview ?? {
      followUpId: await completeFollowUps(
        transaction,
        entryId,
        followUpId,
        now,
      ),
      moon: computeMoonSnapshot(now, now),
      createdAt: now.toISOString(),
    };
    await upsertReview(transaction, {
      ...immutableFields,
      id,
      entryId,
      manifested: input.manifested as ManifestedStatus,
      outcome: input.manifested === 'too_early' ? null : input.outcome,
      observations: input.observations.trim(),
      updatedAt: now.toISOString(),
    });
    if (!spell.archived) {
      await upsertFollowUps(
        transaction,
        requestedFollowUps.map(requested =>
          createFollowUp(entryId, requested, {
            castAt,
            now,
            countsFrom: 'now',
          }),
        ),
      );
    }
    await updateSearchText(transaction, [entryId]);
    await deleteDraftRow(transaction, {
      kind: 'review',
      entryId,
      reviewId: storedReview?.id,
    });
  });

  context.services.diagnostics.record({ name: 'reviewSaved' });
  if (requestedFollowUps.length > 0) {
    await requestFirstPermission(context);
  }
  await reconcileFollowUps(context);
}
