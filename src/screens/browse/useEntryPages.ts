import { useCallback, useEffect, useRef, useState } from 'react';
import type { QueryResult } from '../../components';
import {
  FIRST_PAGE_SIZE,
  loadBrowsePage,
  type BrowsePage,
} from '../../database/browseRepository';
import type { Database } from '../../database/Database';
import type { BrowseCriteria } from '../../domain/browseCriteria';
import { useFocusedRevision, useQuery } from '../../hooks/useQuery';

const NEXT_PAGE_SIZE = 40;

/** The pages loaded so far, joined. */
export interface LoadedPages extends BrowsePage {
  criteria: BrowseCriteria;
  revision: number;
}

export interface EntryPages extends QueryResult<LoadedPages> {
  loadNextPage(): void;
}

/** Appends the following matches to `loaded`, up to `limit` in all. */
async function extendPages(
  database: Database,
  loaded: LoadedPages,
  limit: number,
): Promise<BrowsePage> {
  const { criteria, summaries, nextCursor } = loaded;
  if (nextCursor === null || summaries.length >= limit) {
    return loaded;
  }
  const page = await loadBrowsePage(database, criteria, {
    limit: limit - summaries.length,
    cursor: nextCursor,
  });
  return { ...page, summaries: [...summaries, ...page.summaries] };
}

/** Loads matches a page at a time. After a journal write it reloads as many as it had, so the list keeps its position. */
export function useEntryPages(criteria: BrowseCriteria): EntryPages {
  const revision = useFocusedRevision();
  const [request, setRequest] = useState({ criteria, limit: FIRST_PAGE_SIZE });
  if (request.criteria !== criteria) {
    setRequest({ criteria, limit: FIRST_PAGE_SIZE });
  }
  const loadedRef = useRef<LoadedPages>(undefined);

  const query = useQuery(
    useCallback(
      async (database: Database): Promise<LoadedPages> => {
        const loaded = loadedRef.current;
        const isCurrent =
          loaded?.criteria === request.criteria && loaded.revision === revision;
        const page = isCurrent
          ? await extendPages(database, loaded, request.limit)
          : await loadBrowsePage(database, request.criteria, {
              limit: request.limit,
              cursor: null,
            });
        return { ...page, criteria: request.criteria, revision };
      },
      [request, revision],
    ),
  );
  const { data } = query;
  useEffect(() => {
    loadedRef.current = data;
  }, [data]);

  function loadNextPage(): void {
    const isRequestLoaded =
      data?.criteria === criteria && data.summaries.length >= request.limit;
    if (isRequestLoaded && data.nextCursor !== null) {
      setRequest({ criteria, limit: data.summaries.length + NEXT_PAGE_SIZE });
    }
  }

  return { ...query, loadNextPage };
}
