const COUNTER_COLUMNS = [
  'spell_count',
  'review_count',
  'outcome_count',
  'outcome_sum',
  'mood_count',
  'mood_sum',
];

function joinCounters(formatColumn: (column: string) => string): string {
  return COUNTER_COLUMNS.map(formatColumn).join(', ');
}

const COUNTER_DEFINITIONS = joinCounters(
  column => `${column} INTEGER NOT NULL`,
);

/** Returns a trigger that recomputes the spell_totals row of `entryId`, an SQL expression, after `event`. */
function createRefreshTrigger(
  name: string,
  event: string,
  entryId: string,
): string {
  return `CREATE TRIGGER refresh_totals_on_${name} AFTER ${event} BEGIN
    DELETE FROM spell_totals WHERE entry_id = ${entryId};
    INSERT INTO spell_totals
    SELECT entries.id, local_date, moon_phase, 1,
      count(reviews.entry_id), count(outcome), coalesce(sum(outcome), 0),
      details ->> 'mood' IS NOT NULL, coalesce(details ->> 'mood', 0)
    FROM entries
    JOIN entry_contents ON entry_contents.entry_id = entries.id
    LEFT JOIN reviews ON reviews.entry_id = entries.id
    WHERE entries.id = ${entryId} AND type = 'spell'
    GROUP BY entries.id;
  END`;
}

/** Returns a table that sums spell_totals by `getKey(row)`, an SQL expression, with the triggers that maintain it. */
function createRollupSchema(
  table: string,
  keyColumn: string,
  getKey: (row: 'old' | 'new') => string,
): string[] {
  return [
    `CREATE TABLE ${table} (
      ${keyColumn} TEXT PRIMARY KEY, ${COUNTER_DEFINITIONS}
    ) STRICT, WITHOUT ROWID`,
    `CREATE TRIGGER add_to_${table} AFTER INSERT ON spell_totals BEGIN
      INSERT INTO ${table} VALUES (${getKey('new')}, ${joinCounters(column => `new.${column}`)})
      ON CONFLICT DO UPDATE SET ${joinCounters(column => `${column} = ${column} + new.${column}`)};
    END`,
    `CREATE TRIGGER subtract_from_${table} AFTER DELETE ON spell_totals BEGIN
      UPDATE ${table} SET ${joinCounters(column => `${column} = ${column} - old.${column}`)}
      WHERE ${keyColumn} = ${getKey('old')};
      DELETE FROM ${table} WHERE ${keyColumn} = ${getKey('old')} AND spell_count = 0;
    END`,
  ];
}

/** Totals that triggers derive from spells and their reviews, so that Insights scans neither. */
export const INSIGHTS_SCHEMA = [
  // One row for each spell.
  `CREATE TABLE spell_totals (
    entry_id TEXT PRIMARY KEY REFERENCES entries (id) ON DELETE CASCADE,
    local_date TEXT NOT NULL,
    moon_phase TEXT NOT NULL,
    ${COUNTER_DEFINITIONS}
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX spell_totals_by_date ON spell_totals (local_date)',
  createRefreshTrigger(
    'content_insert',
    'INSERT ON entry_contents',
    'new.entry_id',
  ),
  // This also covers a new date or phase in entries, because upsertEntry writes the moon afterwards.
  createRefreshTrigger(
    'content_update',
    'UPDATE OF moon, details ON entry_contents',
    'new.entry_id',
  ),
  createRefreshTrigger('review_insert', 'INSERT ON reviews', 'new.entry_id'),
  createRefreshTrigger(
    'review_update',
    'UPDATE OF outcome ON reviews',
    'new.entry_id',
  ),
  createRefreshTrigger('review_delete', 'DELETE ON reviews', 'old.entry_id'),

  ...createRollupSchema(
    'phase_totals',
    'moon_phase',
    row => `${row}.moon_phase`,
  ),
  // local_date is the first day of the month.
  ...createRollupSchema(
    'month_totals',
    'local_date',
    row => `date(${row}.local_date, 'start of month')`,
  ),
];
