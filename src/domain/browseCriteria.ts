import type { ZodiacSign } from '../data/zodiac';
import type { EntryType } from './entry/entry';
import type { Term } from './entry/terms';
import type { MoonPhase } from './moon/moonPosition';
import { listQueryTerms } from './searchText';

export const ENTRY_STATUSES = ['active', 'archived'] as const;
export type EntryStatus = (typeof ENTRY_STATUSES)[number];

export type FilterTerm = Pick<Term, 'key' | 'label'>;

/** An entry must satisfy every filter, and any one value of a list. An empty list or null accepts all entries. */
export interface BrowseFilters {
  types: EntryType[];
  phases: MoonPhase[];
  signs: ZodiacSign[];
  tags: FilterTerm[];
  ingredients: FilterTerm[];
  /** Inclusive, as YYYY-MM-DD. Compared with the entry's own calendar day. */
  startDate: string | null;
  endDate: string | null;
}

export interface BrowseCriteria {
  searchText: string;
  status: EntryStatus;
  filters: BrowseFilters;
}

export const EMPTY_FILTERS: BrowseFilters = {
  types: [],
  phases: [],
  signs: [],
  tags: [],
  ingredients: [],
  startDate: null,
  endDate: null,
};

export const DEFAULT_CRITERIA: BrowseCriteria = {
  searchText: '',
  status: 'active',
  filters: EMPTY_FILTERS,
};

export function countFilterValues(filters: BrowseFilters): number {
  return Object.values(filters).flat().filter(Boolean).length;
}

export function hasSearchOrFilters({
  searchText,
  filters,
}: BrowseCriteria): boolean {
  return (
    countFilterValues(filters) > 0 || listQueryTerms(searchText).length > 0
  );
}

/** Intersects the date range of `criteria` with `startDate` to `endDate`. */
export function restrictDateRange(
  criteria: BrowseCriteria,
  startDate: string,
  endDate: string,
): BrowseCriteria {
  const { filters } = criteria;
  return {
    ...criteria,
    filters: {
      ...filters,
      startDate:
        filters.startDate && filters.startDate > startDate
          ? filters.startDate
          : startDate,
      endDate:
        filters.endDate && filters.endDate < endDate
          ? filters.endDate
          : endDate,
    },
  };
}

/** Swaps `startDate` and `endDate` when they are reversed. */
export function orderDateRange(filters: BrowseFilters): BrowseFilters {
  const { startDate, endDate } = filters;
  return startDate && endDate && startDate > endDate
    ? { ...filters, startDate: endDate, endDate: startDate }
    : filters;
}
