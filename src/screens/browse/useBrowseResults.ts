import { useCallback, useMemo } from 'react';
import {
  countEntriesByDate,
  loadBrowseCounts,
  type BrowseCounts,
} from '../../database/browseRepository';
import type { Database } from '../../database/Database';
import {
  restrictDateRange,
  type EntryStatus,
} from '../../domain/browseCriteria';
import { getDeviceDate, getMonth } from '../../domain/calendarDate';
import { useAppStore } from '../../hooks/useAppRuntime';
import { useNow } from '../../hooks/useNow';
import { useJournalQuery } from '../../hooks/useQuery';
import { useEntryPages, type EntryPages } from './useEntryPages';

const NO_DATE_COUNTS = new Map<string, number>();

export interface BrowseResults {
  now: Date;
  /** The calendar's day as YYYY-MM-DD. */
  selectedDate: string;
  status: EntryStatus;
  /** In the calendar, these hold only the entries of `selectedDate`. Its error and reload cover every query of the screen. */
  pages: EntryPages;
  counts: BrowseCounts | undefined;
  /** Covers the month of `selectedDate`, and is empty outside the calendar. */
  entryCountsByDate: Map<string, number>;
}

export function useBrowseResults(): BrowseResults {
  const now = useNow();
  const criteria = useAppStore('browse', state => state.criteria);
  const isCalendar = useAppStore('browse', state => state.view === 'calendar');
  const selectedDate =
    useAppStore('browse', state => state.selectedDate) ?? getDeviceDate(now);

  const listedDate = isCalendar ? selectedDate : null;
  const pages = useEntryPages(
    useMemo(
      () =>
        listedDate
          ? restrictDateRange(criteria, listedDate, listedDate)
          : criteria,
      [criteria, listedDate],
    ),
  );
  const countsQuery = useJournalQuery(
    useCallback(
      (database: Database) => loadBrowseCounts(database, criteria),
      [criteria],
    ),
  );
  const listedMonth = listedDate && getMonth(listedDate);
  const dateCountsQuery = useJournalQuery(
    useCallback(
      async (database: Database) =>
        listedMonth
          ? countEntriesByDate(database, criteria, listedMonth)
          : NO_DATE_COUNTS,
      [criteria, listedMonth],
    ),
  );

  const queries = [pages, countsQuery, dateCountsQuery];
  return {
    now,
    selectedDate,
    status: criteria.status,
    counts: countsQuery.data,
    entryCountsByDate: dateCountsQuery.data ?? NO_DATE_COUNTS,
    pages: {
      ...pages,
      hasError: queries.some(query => query.hasError),
      reload: () => queries.forEach(query => query.reload()),
    },
  };
}
