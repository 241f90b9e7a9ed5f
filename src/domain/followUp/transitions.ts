import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isMovableFollowUp, isOpenFollowUp, type FollowUp } from './followUp';
import {
  computeDueAt,
  type FollowUpAnchor,
  type FollowUpInput,
} from './followUpInput';

export function createFollowUp(
  entryId: string,
  input: FollowUpInput,
  anchor: FollowUpAnchor,
): FollowUp {
  const { timing } = input;
  const dueAt = computeDueAt(input, anchor);
  const origin = anchor.countsFrom === 'now' ? 'tooEarly' : timing.kind;
  return {
    id: input.id,
    entryId,
    origin,
    offsetMinutes:
      timing.kind === 'offset'
        ? timing.offsetMinutes
        : differenceInMinutes(dueAt, anchor.now, { roundingMethod: 'ceil' }),
    dueAt: dueAt.toISOString(),
    isDueAtFixed: origin !== 'offset',
    state: 'scheduled',
    cancelReason: null,
    hasSchedulingError: false,
    updatedAt: anchor.now.toISOString(),
  };
}

export function updateFollowUp(
  followUp: FollowUp,
  changes: Partial<FollowUp>,
  now: Date,
): FollowUp {
  return { ...followUp, ...changes, updatedAt: now.toISOString() };
}

function recomputeDueAt(followUp: FollowUp, castAt: Date): string {
  return followUp.isDueAtFixed
    ? followUp.dueAt
    : addMinutes(castAt, followUp.offsetMinutes).toISOString();
}

/** Returns the follow-ups whose due time changes with `castAt`. */
export function moveFollowUps(
  followUps: FollowUp[],
  castAt: Date,
  now: Date,
): FollowUp[] {
  return followUps.filter(isMovableFollowUp).flatMap(followUp => {
    const dueAt = recomputeDueAt(followUp, castAt);
    return dueAt === followUp.dueAt
      ? []
      : [updateFollowUp(followUp, { dueAt }, now)];
  });
}

/** Returns the follow-ups that archiving cancels. */
export function cancelOpenFollowUps(
  followUps: FollowUp[],
  now: Date,
): FollowUp[] {
  return followUps
    .filter(isOpenFollowUp)
    .map(followUp =>
      updateFollowUp(
        followUp,
        { state: 'cancelled', cancelReason: 'archived' },
        now,
      ),
    );
}

/** Returns the follow-ups that archiving cancelled and that are still in the future, scheduled again. */
export function restoreArchivedFollowUps(
  followUps: FollowUp[],
  castAt: Date,
  now: Date,
): FollowUp[] {
  return followUps
    .filter(followUp => followUp.cancelReason === 'archived')
    .map(followUp =>
      updateFollowUp(
        followUp,
        {
          state: 'scheduled',
          cancelReason: null,
          dueAt: recomputeDueAt(followUp, castAt),
        },
        now,
      ),
    )
    .filter(followUp => new Date(followUp.dueAt) > now);
}

/** Returns the follow-ups that a new review completes. */
export function completeDueFollowUps(
  followUps: FollowUp[],
  now: Date,
): FollowUp[] {
  return followUps
    .filter(followUp => followUp.state === 'due')
    .map(followUp => updateFollowUp(followUp, { state: 'reviewed' }, now));
}
