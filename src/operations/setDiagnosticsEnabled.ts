import type { OperationContext } from './OperationContext';
import { updateSettings } from './updateSettings';

/** Recording stops before an opt-out is stored and starts after an opt-in is, so an interruption never records without consent. */
export async function setDiagnosticsEnabled(
  context: OperationContext,
  isEnabled: boolean,
): Promise<void> {
  const { diagnostics } = context.services;
  if (isEnabled) {
    await updateSettings(context, { diagnostics: true });
    await diagnostics.setEnabled(true);
  } else {
    await diagnostics.setEnabled(false);
    await updateSettings(context, { diagnostics: false });
  }
}
