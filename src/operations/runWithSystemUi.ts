import type { OperationContext } from './OperationContext';

/**
 * Wraps a call that opens a permission dialog, share sheet or picker.
 * Android reports these as `background`, which must not lock the journal.
 */
export async function runWithSystemUi<Result>(
  { events }: OperationContext,
  openSystemUi: () => Promise<Result>,
): Promise<Result> {
  events.systemUiChanged.emit('opened');
  try {
    return await openSystemUi();
  } finally {
    events.systemUiChanged.emit('closed');
  }
}
