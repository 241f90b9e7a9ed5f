import type { Term, TermKind } from '../domain/entry/terms';
import type { SqlExecutor } from './Database';

export async function replaceTerms(
  executor: SqlExecutor,
  entryId: string,
  terms: Term[],
): Promise<void> {
  await executor.execute('DELETE FROM entry_terms WHERE entry_id = ?', [
    entryId,
  ]);
  await executor.execute(
    `INSERT INTO entry_terms (entry_id, kind, key, label)
     SELECT ?, value ->> 'kind', value ->> 'key', value ->> 'label' FROM json_each(?)`,
    [entryId, JSON.stringify(terms)],
  );
}

/** Returns the terms of `kind`, most used first. */
export function listFrequentTerms(
  executor: SqlExecutor,
  kind: TermKind,
  limit: number,
): Promise<Term[]> {
  return executor.execute<Term>(
    'SELECT kind, key, label FROM term_counts WHERE kind = ? ORDER BY entry_count DESC, key LIMIT ?',
    [kind, limit],
  );
}
