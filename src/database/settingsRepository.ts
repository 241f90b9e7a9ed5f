import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import type { SqlExecutor } from './Database';
import { upsertRow } from './upsertRow';

export async function readSettings(executor: SqlExecutor): Promise<Settings> {
  const rows = await executor.execute<{ key: string; value: string }>(
    'SELECT key, value FROM settings',
  );
  return {
    ...DEFAULT_SETTINGS,
    ...Object.fromEntries(
      rows.map(({ key, value }) => [key, JSON.parse(value)]),
    ),
  };
}

export async function writeSettings(
  executor: SqlExecutor,
  changes: Partial<Settings>,
): Promise<void> {
  for (const [key, value] of Object.entries(changes)) {
    await upsertRow(executor, 'settings', 'key', {
      key,
      value: JSON.stringify(value),
    });
  }
}
