import type { BrowseCriteria } from '../domain/browseCriteria';
import { buildMatchQuery } from '../domain/searchText';
import type { SqlValue } from '../services/SqlDriver';
import { getSortKeyRange } from './sortKey';

export interface CriteriaSql {
  /** The FROM and WHERE clauses. A caller may append further conditions with AND. */
  clauses: string;
  parameters: SqlValue[];
  /** The sort key of the outer table. Ordering by it needs no sort. */
  keyColumn: string;
}

const IN_LIST = 'IN (SELECT value FROM json_each(?))';

function encodeList(values: string[]): string | null {
  return values.length > 0 ? JSON.stringify(values) : null;
}

/** Selects the active and archived entries that match the search and filters, and precede `beforeSortKey`. */
export function buildCriteriaSql(
  { searchText, filters }: Pick<BrowseCriteria, 'searchText' | 'filters'>,
  beforeSortKey: number | null = null,
): CriteriaSql {
  const { types, phases, signs, tags, ingredients, startDate, endDate } =
    filters;
  const matchQuery = buildMatchQuery(searchText);
  // CROSS JOIN makes the search index the outer table.
  const tables = matchQuery
    ? 'entry_search CROSS JOIN entries ON sort_key = entry_search.rowid'
    : 'entries';
  const keyColumn = matchQuery ? 'entry_search.rowid' : 'sort_key';

  // Numbers bind as doubles, and FTS5 uses a rowid bound only when it is an integer.
  const parametersByCondition: Record<string, SqlValue> = {
    'entry_search MATCH ?': matchQuery,
    [`type ${IN_LIST}`]: encodeList(types),
    [`moon_phase ${IN_LIST}`]: encodeList(phases),
    [`moon_sign ${IN_LIST}`]: encodeList(signs),
    [`id IN (SELECT entry_id FROM entry_terms WHERE kind = 'tag' AND key ${IN_LIST})`]:
      encodeList(tags.map(({ key }) => key)),
    [`id IN (SELECT entry_id FROM entry_terms WHERE kind = 'ingredient' AND key ${IN_LIST})`]:
      encodeList(ingredients.map(({ key }) => key)),
    [`${keyColumn} < CAST(? AS INTEGER)`]: beforeSortKey,
    [`${keyColumn} >= CAST(? AS INTEGER)`]:
      startDate && getSortKeyRange(startDate).firstKey,
    [`${keyColumn} <= CAST(? AS INTEGER)`]:
      endDate && getSortKeyRange(endDate).lastKey,
  };
  const conditions = Object.keys(parametersByCondition).filter(
    condition => parametersByCondition[condition] !== null,
  );
  return {
    clauses: `FROM ${tables} WHERE ${conditions.join(' AND ') || 'TRUE'}`,
    parameters: conditions.map(condition => parametersByCondition[condition]),
    keyColumn,
  };
}
