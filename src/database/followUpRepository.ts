import type { FollowUp } from '../domain/followUp/followUp';
import type { SqlValue } from '../services/SqlDriver';
import type { SqlExecutor } from './Database';
import { upsertRow } from './upsertRow';

type BooleanColumn = 'isDueAtFixed' | 'hasSchedulingError';
type FollowUpRow = Omit<FollowUp, BooleanColumn> &
  Record<BooleanColumn, number>;

async function selectFollowUps(
  executor: SqlExecutor,
  clauses: string,
  parameters: SqlValue[],
): Promise<FollowUp[]> {
  const rows = await executor.execute<FollowUpRow>(
    `SELECT id, entry_id AS entryId, origin, offset_minutes AS offsetMinutes, due_at AS dueAt,
       is_due_at_fixed AS isDueAtFixed, state, cancel_reason AS cancelReason,
       has_scheduling_error AS hasSchedulingError, updated_at AS updatedAt
     FROM follow_ups ${clauses}`,
    parameters,
  );
  return rows.map(row => ({
    ...row,
    isDueAtFixed: row.isDueAtFixed === 1,
    hasSchedulingError: row.hasSchedulingError === 1,
  }));
}

export async function findFollowUp(
  executor: SqlExecutor,
  followUpId: string,
): Promise<FollowUp | null> {
  const [followUp] = await selectFollowUps(executor, 'WHERE id = ?', [
    followUpId,
  ]);
  return followUp ?? null;
}

export function listFollowUpsByIds(
  executor: SqlExecutor,
  followUpIds: string[],
): Promise<FollowUp[]> {
  return selectFollowUps(
    executor,
    'WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(followUpIds)],
  );
}

/** Returns the follow-ups of the given entries, earliest first. */
export function listFollowUps(
  executor: SqlExecutor,
  entryIds: string[],
): Promise<FollowUp[]> {
  return selectFollowUps(
    executor,
    'WHERE entry_id IN (SELECT value FROM json_each(?)) ORDER BY due_at, id',
    [JSON.stringify(entryIds)],
  );
}

/** Returns the earliest `scheduled` follow-ups. */
export function listScheduledFollowUps(
  executor: SqlExecutor,
  limit: number,
): Promise<FollowUp[]> {
  return selectFollowUps(
    executor,
    "WHERE state = 'scheduled' ORDER BY due_at, entry_id LIMIT ?",
    [limit],
  );
}

/** Returns the latest `due` follow-up of each spell, latest first. One review completes all of a spell's due follow-ups. */
export function listDueFollowUps(
  executor: SqlExecutor,
  limit: number,
): Promise<FollowUp[]> {
  return selectFollowUps(
    executor,
    `WHERE state = 'due' AND rowid = (
       SELECT rowid FROM follow_ups AS sibling
       WHERE sibling.entry_id = follow_ups.entry_id AND sibling.state = 'due'
       ORDER BY sibling.due_at DESC LIMIT 1
     ) ORDER BY due_at DESC LIMIT ?`,
    [limit],
  );
}

/** Counts the spells that have a `due` follow-up, up to `limit`. */
export async function countDueSpells(
  executor: SqlExecutor,
  limit: number,
): Promise<number> {
  const [{ spellCount }] = await executor.execute<{ spellCount: number }>(
    `SELECT count(*) AS spellCount
     FROM (SELECT DISTINCT entry_id FROM follow_ups WHERE state = 'due' LIMIT ?)`,
    [limit],
  );
  return spellCount;
}

export async function upsertFollowUps(
  executor: SqlExecutor,
  followUps: FollowUp[],
): Promise<void> {
  for (const followUp of followUps) {
    await upsertRow(executor, 'follow_ups', 'id', {
      id: followUp.id,
      entry_id: followUp.entryId,
      origin: followUp.origin,
      offset_minutes: followUp.offsetMinutes,
      due_at: followUp.dueAt,
      is_due_at_fixed: Number(followUp.isDueAtFixed),
      state: followUp.state,
      cancel_reason: followUp.cancelReason,
      has_scheduling_error: Number(followUp.hasSchedulingError),
      updated_at: followUp.updatedAt,
    });
  }
}

export async function deleteFollowUpRow(
  executor: SqlExecutor,
  followUpId: string,
): Promise<void> {
  await executor.execute('DELETE FROM follow_ups WHERE id = ?', [followUpId]);
}

/**
 * Moves overdue `scheduled` follow-ups to `due` and returns their count.
 * `updated_at` records user actions only, so that this change never wins a backup merge.
 */
export async function markOverdueFollowUps(
  executor: SqlExecutor,
  now: Date,
): Promise<number> {
  const rows = await executor.execute(
    `UPDATE follow_ups SET state = 'due', has_scheduling_error = 0
     WHERE state = 'scheduled' AND due_at <= ? RETURNING id`,
    [now.toISOString()],
  );
  return rows.length;
}

export async function setSchedulingError(
  executor: SqlExecutor,
  followUpId: string,
  hasError: boolean,
): Promise<void> {
  await executor.execute(
    'UPDATE follow_ups SET has_scheduling_error = ? WHERE id = ?',
    [Number(hasError), followUpId],
  );
}
