import {
  findFollowUp,
  listFollowUps,
  upsertFollowUps,
} from '../database/followUpRepository';
import type { FollowUp } from '../domain/followUp/followUp';
import {
  computeDueAt,
  listFollowUpIssues,
  type FollowUpAnchor,
  type FollowUpInput,
} from '../domain/followUp/followUpInput';
import { updateFollowUp } from '../domain/followUp/transitions';
import { assertNoIssues } from '../domain/validation';
import { commitJournalWrite, type OperationContext } from './OperationContext';
import { reconcileFollowUps } from './reconcileFollowUps';

const SKIPPED: Partial<FollowUp> = {
  state: 'cancelled',
  cancelReason: 'skipped',
};

/** Applies `changes` to a due follow-up. Screens show a spell's due follow-ups as one, so the others are skipped. */
async function updateDueFollowUp(
  context: OperationContext,
  followUpId: string,
  changes: Partial<FollowUp>,
): Promise<void> {
  const now = context.services.clock.getNow();
  await commitJournalWrite(context, async transaction => {
    const target = await findFollowUp(transaction, followUpId);
    if (target?.state !== 'due') {
      return;
    }
    const dueFollowUps = (
      await listFollowUps(transaction, [target.entryId])
    ).filter(({ state }) => state === 'due');
    await upsertFollowUps(
      transaction,
      dueFollowUps.map(followUp =>
        updateFollowUp(
          followUp,
          followUp.id === followUpId ? changes : SKIPPED,
          now,
        ),
      ),
    );
  });
  await reconcileFollowUps(context);
}

export async function postponeFollowUp(
  context: OperationContext,
  followUpId: string,
  input: FollowUpInput,
  castAt: Date,
): Promise<void> {
  const anchor: FollowUpAnchor = {
    castAt,
    now: context.services.clock.getNow(),
    countsFrom: 'now',
  };
  assertNoIssues(listFollowUpIssues([input], anchor));
  await updateDueFollowUp(context, followUpId, {
    state: 'scheduled',
    dueAt: computeDueAt(input, anchor).toISOString(),
    isDueAtFixed: true,
  });
}

export function skipFollowUp(
  context: OperationContext,
  followUpId: string,
): Promise<void> {
  return updateDueFollowUp(context, followUpId, SKIPPED);
}
