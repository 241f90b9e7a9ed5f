import type { Database } from './Database';
import { readSettings } from './settingsRepository';

const COUNT_KEY = 'uncompactedDeletionCount';

/**
 * Rewrites the search index and the file if an entry, review or audio note was deleted since the last run.
 * Secure delete erases a row but misses two kinds of copy: a word that FTS5 uses as a
 * page key, and a cell left in a page's unused space when SQLite rebalanced a b-tree.
 * The cost grows with the journal, so call this while no screen is waiting.
 */
export async function compactDatabase(database: Database): Promise<void> {
  const deletionCount = (await readSettings(database))[COUNT_KEY];
  if (deletionCount === 0) {
    return;
  }
  await database.execute(
    "INSERT INTO entry_search (entry_search) VALUES ('rebuild')",
  );
  await database.execute('VACUUM');
  // A deletion during this run changed the value, which then stays for the next run.
  await database.execute('DELETE FROM settings WHERE key = ? AND value = ?', [
    COUNT_KEY,
    JSON.stringify(deletionCount),
  ]);
}
