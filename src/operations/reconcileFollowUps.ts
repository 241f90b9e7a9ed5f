import {
  listFollowUpsByIds,
  listScheduledFollowUps,
  markOverdueFollowUps,
  setSchedulingError,
} from '../database/followUpRepository';
import { readSettings } from '../database/settingsRepository';
import type { FollowUp } from '../domain/followUp/followUp';
import {
  getNotificationContent,
  type NotificationContent,
} from '../domain/followUp/notificationContent';
import {
  MAX_PENDING_NOTIFICATIONS,
  planNotifications,
} from '../domain/followUp/notificationPlan';
import type { NotificationPermission, Scheduler } from '../services/Scheduler';
import { recordFailure, type OperationContext } from './OperationContext';

interface SchedulerState {
  permission: NotificationPermission;
  pendingIds: string[];
  displayedIds: string[];
}

async function readSchedulerState(
  scheduler: Scheduler,
): Promise<SchedulerState> {
  return {
    permission: await scheduler.getPermission(),
    pendingIds: await scheduler.listPendingNotificationIds(),
    displayedIds: await scheduler.listDisplayedNotificationIds(),
  };
}

function getTriggerSignature(
  followUp: FollowUp,
  content: NotificationContent,
): string {
  return `${followUp.dueAt} ${content.body}`;
}

/** Moves overdue follow-ups to `due` and returns the earliest that remain `scheduled`. */
async function updateDueStates({
  database,
  services,
  events,
}: OperationContext): Promise<FollowUp[]> {
  if ((await markOverdueFollowUps(database, services.clock.getNow())) > 0) {
    events.journalChanged.emit();
  }
  const scheduledFollowUps = await listScheduledFollowUps(
    database,
    MAX_PENDING_NOTIFICATIONS,
  );
  events.reminderStatusChanged.emit({
    nextDueAt: scheduledFollowUps[0]?.dueAt ?? null,
  });
  return scheduledFollowUps;
}

/** Creates one trigger and returns false when the scheduler rejects it. */
async function scheduleTrigger(
  context: OperationContext,
  followUp: FollowUp,
  content: NotificationContent,
): Promise<boolean> {
  const { scheduler } = context.services;
  const { triggerSignatures } = context.reconciliation;
  let hasError = false;
  try {
    await scheduler.schedule(followUp.id, new Date(followUp.dueAt), content);
    triggerSignatures.set(followUp.id, getTriggerSignature(followUp, content));
  } catch {
    hasError = true;
    // A known trigger that was not replaced has an outdated time or text.
    if (triggerSignatures.delete(followUp.id)) {
      await scheduler.cancel(followUp.id);
    }
  }
  if (hasError !== followUp.hasSchedulingError) {
    await setSchedulingError(context.database, followUp.id, hasError);
    context.events.journalChanged.emit();
  }
  return !hasError;
}

/** Returns false when a trigger could not be created. */
async function applyNotificationPlan(
  context: OperationContext,
  scheduledFollowUps: FollowUp[],
  { permission, pendingIds, displayedIds }: SchedulerState,
): Promise<boolean> {
  const { database, services, reconciliation } = context;
  const content = getNotificationContent(
    (await readSettings(database)).discreetText,
  );
  const notifiedFollowUps = await listFollowUpsByIds(database, [
    ...pendingIds,
    ...displayedIds,
  ]);
  const plan = planNotifications({
    scheduledFollowUps,
    pendingIds,
    displayedIds,
    dueIds: notifiedFollowUps
      .filter(({ state }) => state === 'due')
      .map(({ id }) => id),
    upToDateIds: scheduledFollowUps
      .filter(
        followUp =>
          reconciliation.triggerSignatures.get(followUp.id) ===
          getTriggerSignature(followUp, content),
      )
      .map(({ id }) => id),
  });

  for (const id of plan.idsToCancel) {
    await services.scheduler.cancel(id);
  }
  for (const id of plan.idsToDismiss) {
    await services.scheduler.dismissNotification(id);
  }
  const results: boolean[] = [];
  if (permission.notifications === 'granted') {
    for (const followUp of plan.followUpsToSchedule) {
      results.push(await scheduleTrigger(context, followUp, content));
    }
  }
  return results.every(Boolean);
}

async function runReconciliation(context: OperationContext): Promise<boolean> {
  // The OS is read before the clock, so the follow-up of every displayed notification is marked due.
  const schedulerState = await readSchedulerState(
    context.services.scheduler,
  ).catch(() => null);
  const scheduledFollowUps = await updateDueStates(context);
  if (!schedulerState) {
    return false;
  }
  context.events.reminderStatusChanged.emit({
    permission: schedulerState.permission,
  });
  return applyNotificationPlan(context, scheduledFollowUps, schedulerState);
}

/**
 * Makes the OS agree with the database. Nothing else schedules, cancels or dismisses.
 * Calls during a run share one further run. It never rejects: a failure sets `hasSchedulingError`.
 */
export function reconcileFollowUps(context: OperationContext): Promise<void> {
  const { reconciliation, events } = context;
  reconciliation.queuedRun ??= reconciliation.enqueueRun(async () => {
    reconciliation.queuedRun = null;
    const hasSucceeded = await runReconciliation(context).catch(() => false);
    if (!hasSucceeded) {
      recordFailure(context, 'schedule');
    }
    events.reminderStatusChanged.emit({ hasSchedulingError: !hasSucceeded });
  });
  return reconciliation.queuedRun;
}

/** Reconciles and replaces every trigger: a force-stop clears Android alarms that are still listed, and travel shifts iOS triggers. */
export async function recreateTriggers(
  context: OperationContext,
): Promise<void> {
  const { enqueueRun, triggerSignatures } = context.reconciliation;
  await enqueueRun(async () => triggerSignatures.clear());
  await reconcileFollowUps(context);
}
