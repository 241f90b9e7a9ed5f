import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import type { QueryResult } from '../components';
import type { Database } from '../database/Database';
import { recordFailure } from '../operations/OperationContext';
import { useAppStore, useOperationContext } from './useAppRuntime';

/** Must be stable between renders: a module function, or the result of useCallback. */
export type Loader<Data> = (database: Database) => Promise<Data>;

/** Loads when `load` or `revision` changes. It keeps the previous data meanwhile and drops out-of-order results. */
export function useQuery<Data>(
  load: Loader<Data>,
  revision = 0,
): QueryResult<Data> {
  const context = useOperationContext();
  const [result, setResult] = useState<{ data?: Data; hasError: boolean }>({
    hasError: false,
  });
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    load(context.database).then(
      data => isCurrent && setResult({ data, hasError: false }),
      () => {
        if (isCurrent) {
          recordFailure(context, 'read');
          setResult(previous => ({ ...previous, hasError: true }));
        }
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [context, load, revision, reloadCount]);

  const reload = useCallback(() => {
    setResult(previous => ({ ...previous, hasError: false }));
    setReloadCount(count => count + 1);
  }, []);
  return { data: result.data, hasError: result.hasError, reload };
}

/** Returns `dataRevision` as of the last time the screen was focused, so that covered screens run no queries. */
export function useFocusedRevision(): number {
  const isFocused = useIsFocused();
  const visibleRevision = useAppStore('journal', state =>
    isFocused ? state.dataRevision : null,
  );
  const [revision, setRevision] = useState(visibleRevision ?? 0);
  if (visibleRevision !== null && visibleRevision !== revision) {
    setRevision(visibleRevision);
  }
  return revision;
}

/** Like useQuery, and reloads after each journal write. */
export function useJournalQuery<Data>(load: Loader<Data>): QueryResult<Data> {
  return useQuery(load, useFocusedRevision());
}
