import {
  rankPhases,
  TOP_INGREDIENT_COUNT,
  type HistoryCounts,
  type IngredientUsage,
  type Insights,
  type StartDate,
} from '../domain/insights/insights';
import {
  isMonthAligned,
  listPeriods,
  selectTimelineUnit,
  type Period,
  type Timeline,
  type TimelinePoint,
} from '../domain/insights/timeline';
import type { MoonPhase } from '../domain/moon/moonPosition';
import type { SqlExecutor } from './Database';

interface PhaseTotalsRow extends HistoryCounts {
  phase: MoonPhase;
  outcomeCount: number;
  outcomeSum: number;
  moodCount: number;
  moodSum: number;
}

function listPhaseTotals(
  executor: SqlExecutor,
  startDate: StartDate,
): Promise<PhaseTotalsRow[]> {
  return executor.execute(
    `SELECT moon_phase AS phase,
       sum(spell_count) AS spellCount, sum(review_count) AS reviewCount,
       sum(outcome_count) AS outcomeCount, sum(outcome_sum) AS outcomeSum,
       sum(mood_count) AS moodCount, sum(mood_sum) AS moodSum
     FROM ${startDate === null ? 'phase_totals' : 'spell_totals WHERE local_date >= ?'}
     GROUP BY moon_phase`,
    startDate === null ? [] : [startDate],
  );
}

function sumHistoryCounts(rows: HistoryCounts[]): HistoryCounts {
  return {
    spellCount: rows.reduce((sum, row) => sum + row.spellCount, 0),
    reviewCount: rows.reduce((sum, row) => sum + row.reviewCount, 0),
  };
}

function listTopIngredients(
  executor: SqlExecutor,
  startDate: StartDate,
): Promise<IngredientUsage[]> {
  if (startDate === null) {
    return executor.execute(
      `SELECT key, label, entry_count AS spellCount FROM term_counts
       WHERE kind = 'ingredient' ORDER BY entry_count DESC, key LIMIT ?`,
      [TOP_INGREDIENT_COUNT],
    );
  }
  // CROSS JOIN fixes the join order, so that only spells from startDate onward are read.
  return executor.execute(
    `SELECT key, label, spellCount FROM (
       SELECT kind, key, count(*) AS spellCount
       FROM spell_totals CROSS JOIN entry_terms USING (entry_id)
       WHERE local_date >= ? AND kind = 'ingredient' GROUP BY key
     ) JOIN term_counts USING (kind, key)
     ORDER BY spellCount DESC, key LIMIT ?`,
    [startDate, TOP_INGREDIENT_COUNT],
  );
}

/** Returns the first and last cast date that has an outcome. */
async function findRatedRange(
  executor: SqlExecutor,
  startDate: StartDate,
): Promise<Period | null> {
  const ratedSpells =
    'FROM spell_totals WHERE local_date >= ?1 AND outcome_count > 0';
  const [range] = await executor.execute<Period>(
    `SELECT firstDate, lastDate FROM
       (SELECT local_date AS firstDate ${ratedSpells} ORDER BY local_date LIMIT 1),
       (SELECT local_date AS lastDate ${ratedSpells} ORDER BY local_date DESC LIMIT 1)`,
    // The empty string sorts before every date.
    [startDate ?? ''],
  );
  return range ?? null;
}

async function loadTimeline(
  executor: SqlExecutor,
  startDate: StartDate,
): Promise<Timeline | null> {
  const range = await findRatedRange(executor, startDate);
  if (!range) {
    return null;
  }
  const unit = selectTimelineUnit(range);
  const table =
    startDate === null && isMonthAligned(unit)
      ? 'month_totals'
      : 'spell_totals';
  const points = await executor.execute<TimelinePoint>(
    `WITH periods AS MATERIALIZED (
       SELECT value ->> 'firstDate' AS firstDate, value ->> 'lastDate' AS lastDate
       FROM json_each(?)
     )
     SELECT firstDate, lastDate, sum(outcome_count) AS count, sum(outcome_sum) AS sum
     FROM periods CROSS JOIN ${table}
     WHERE local_date BETWEEN max(firstDate, ?) AND lastDate AND outcome_count > 0
     GROUP BY firstDate ORDER BY firstDate`,
    [JSON.stringify(listPeriods(range, unit)), startDate ?? ''],
  );
  return points.length > 0 ? { unit, points } : null;
}

/** Aggregates the spells cast from `startDate` onward, archived ones included, with all their reviews. */
export async function loadInsights(
  executor: SqlExecutor,
  startDate: StartDate,
): Promise<Insights> {
  const allRows = await listPhaseTotals(executor, null);
  const rows =
    startDate === null ? allRows : await listPhaseTotals(executor, startDate);
  const total = sumHistoryCounts(allRows);
  const included = sumHistoryCounts(rows);
  return {
    startDate,
    included,
    older: {
      spellCount: total.spellCount - included.spellCount,
      reviewCount: total.reviewCount - included.reviewCount,
    },
    outcomesByPhase: rankPhases(
      rows.map(row => ({
        phase: row.phase,
        count: row.outcomeCount,
        sum: row.outcomeSum,
      })),
    ),
    moodsByPhase: rankPhases(
      rows.map(row => ({
        phase: row.phase,
        count: row.moodCount,
        sum: row.moodSum,
      })),
    ),
    ingredients: await listTopIngredients(executor, startDate),
    timeline: await loadTimeline(executor, startDate),
  };
}
