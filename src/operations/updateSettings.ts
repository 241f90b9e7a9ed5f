import { readSettings, writeSettings } from '../database/settingsRepository';
import type { Settings } from '../domain/settings';
import type { OperationContext } from './OperationContext';

export async function updateSettings(
  { database, events }: OperationContext,
  changes: Partial<Settings>,
): Promise<void> {
  const settings = await database.runTransaction(async transaction => {
    await writeSettings(transaction, changes);
    return readSettings(transaction);
  });
  events.settingsChanged.emit(settings);
}
