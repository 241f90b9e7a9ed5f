import type { FollowUp } from './followUp';

// Android keeps at most 50 pending triggers; iOS keeps 64.
export const MAX_PENDING_NOTIFICATIONS = 50;

export interface NotificationState {
  /** The earliest `scheduled` follow-ups, in order of `dueAt`. */
  scheduledFollowUps: FollowUp[];
  /** The ids in `pendingIds` or `displayedIds` whose follow-up is `due`. */
  dueIds: string[];
  pendingIds: string[];
  displayedIds: string[];
  /** Triggers that are known to have the current due time and text. */
  upToDateIds: string[];
}

export interface NotificationPlan {
  idsToCancel: string[];
  idsToDismiss: string[];
  followUpsToSchedule: FollowUp[];
}

/** Computes the calls that make the OS agree with the database. */
export function planNotifications({
  scheduledFollowUps,
  dueIds,
  pendingIds,
  displayedIds,
  upToDateIds,
}: NotificationState): NotificationPlan {
  // An inexact alarm arrives late, so a due follow-up keeps its undelivered trigger.
  const undeliveredIds = pendingIds.filter(id => dueIds.includes(id));
  const freeSlotCount = Math.max(
    0,
    MAX_PENDING_NOTIFICATIONS - undeliveredIds.length,
  );
  const selectedFollowUps = scheduledFollowUps.slice(0, freeSlotCount);
  const retainedIds = [
    ...undeliveredIds,
    ...selectedFollowUps.map(({ id }) => id),
  ];
  return {
    idsToCancel: pendingIds.filter(id => !retainedIds.includes(id)),
    idsToDismiss: displayedIds.filter(id => !dueIds.includes(id)),
    followUpsToSchedule: selectedFollowUps.filter(
      ({ id }) => !pendingIds.includes(id) || !upToDateIds.includes(id),
    ),
  };
}
