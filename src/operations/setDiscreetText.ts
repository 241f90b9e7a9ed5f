import type { OperationContext } from './OperationContext';
import { reconcileFollowUps } from './reconcileFollowUps';
import { updateSettings } from './updateSettings';

/** Stores the notification text style and rewrites the pending notifications. */
export async function setDiscreetText(
  context: OperationContext,
  discreetText: boolean,
): Promise<void> {
  await updateSettings(context, { discreetText });
  await reconcileFollowUps(context);
}
