import { updateSettings } from '../../src/operations/updateSettings';
import { openTestJournal } from '../support/journal';
import {
  actAndSettle,
  advanceClock,
  renderApp,
  setLifecycleState,
} from '../support/renderApp';

/** Launches with the lock on, and leaves the first prompt open. */
export async function renderLockedApp({ lockTimeoutSec = 0, ...device } = {}) {
  const context = await openTestJournal();
  await updateSettings(context, { lockEnabled: true, lockTimeoutSec });
  Object.assign(context.services.biometrics, device);
  return renderApp(context.services);
}

export function answerPrompt({ biometrics }, result) {
  return actAndSettle(() => biometrics.answerPrompt(result));
}

export async function renderUnlockedApp(options) {
  const services = await renderLockedApp(options);
  await answerPrompt(services, 'succeeded');
  return services;
}

export async function leaveAndReturn(services, durationMs = 0) {
  await setLifecycleState(services, 'background');
  await advanceClock(services, durationMs);
  await setLifecycleState(services, 'active');
}
