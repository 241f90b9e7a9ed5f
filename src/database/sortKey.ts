import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { getWallClockTime, type Occurrence } from '../domain/localTime';
import type { SqlExecutor } from './Database';

// A sort key is the entry's wall-clock minute since 1970 times this constant, plus a sequence number.
const KEYS_PER_MINUTE = 65_536;

/** Returns the lowest sort key of a minute. The UTC fields of `wallClockTime` are the local time. */
export function getFirstSortKey(wallClockTime: Date): number {
  return (
    Math.floor(wallClockTime.getTime() / millisecondsInMinute) * KEYS_PER_MINUTE
  );
}

/** Returns the lowest and highest sort key of `localDate`, which is YYYY-MM-DD. */
export function getSortKeyRange(localDate: string): {
  firstKey: number;
  lastKey: number;
} {
  const firstKey = getFirstSortKey(new Date(`${localDate}T00:00:00Z`));
  return { firstKey, lastKey: firstKey + minutesInDay * KEYS_PER_MINUTE - 1 };
}

/** Returns the entry's current key when its minute is unchanged, and otherwise the next free key of that minute. */
export async function allocateSortKey(
  executor: SqlExecutor,
  entryId: string,
  occurrence: Occurrence,
): Promise<number> {
  const firstKey = getFirstSortKey(getWallClockTime(occurrence));
  const [{ sortKey }] = await executor.execute<{ sortKey: number }>(
    `SELECT coalesce(
       (SELECT sort_key FROM entries WHERE id = ?3 AND sort_key BETWEEN ?1 AND ?2),
       (SELECT max(sort_key) + 1 FROM entries WHERE sort_key BETWEEN ?1 AND ?2),
       ?1
     ) AS sortKey`,
    [firstKey, firstKey + KEYS_PER_MINUTE - 1, entryId],
  );
  return sortKey;
}
