import { readSettings } from '../database/settingsRepository';
import type { NotificationPermission } from '../services/Scheduler';
import { recordFailure, type OperationContext } from './OperationContext';
import { reconcileFollowUps } from './reconcileFollowUps';
import { runWithSystemUi } from './runWithSystemUi';
import { updateSettings } from './updateSettings';

async function requestPermission(
  context: OperationContext,
): Promise<NotificationPermission> {
  const permission = await runWithSystemUi(context, () =>
    context.services.scheduler.requestPermission(),
  );
  await updateSettings(context, { hasRequestedNotifications: true });
  return permission;
}

/** Asks for permission if the app never has. It never rejects, because the follow-up is already saved. */
export async function requestFirstPermission(
  context: OperationContext,
): Promise<void> {
  try {
    if (!(await readSettings(context.database)).hasRequestedNotifications) {
      await requestPermission(context);
    }
  } catch {
    recordFailure(context, 'schedule');
  }
}

/** Asks for permission. After an earlier refusal the OS may show no prompt, so its settings open instead. */
export async function enableNotifications(
  context: OperationContext,
): Promise<void> {
  const { hasRequestedNotifications } = await readSettings(context.database);
  const permission = await requestPermission(context);
  if (permission.notifications === 'denied' && hasRequestedNotifications) {
    await context.services.scheduler.openNotificationSettings();
  }
  await reconcileFollowUps(context);
}
