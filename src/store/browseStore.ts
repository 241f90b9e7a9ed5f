import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  DEFAULT_CRITERIA,
  EMPTY_FILTERS,
  type BrowseCriteria,
  type BrowseFilters,
} from '../domain/browseCriteria';

export const BROWSE_VIEWS = ['grid', 'list', 'calendar'] as const;
export type BrowseView = (typeof BROWSE_VIEWS)[number];

export interface BrowseActions {
  setView(view: BrowseView): void;
  selectDate(selectedDate: string | null): void;
  updateCriteria(changes: Partial<BrowseCriteria>): void;
  updateFilters(changes: Partial<BrowseFilters>): void;
  clearSearchAndFilters(): void;
  /** Shows today in the calendar, without a search or a filter. */
  showCalendar(): void;
  /** Shows the active entries that match only `filters`, in the grid or the list. */
  showFilteredEntries(filters: Partial<BrowseFilters>): void;
}

export interface BrowseState {
  view: BrowseView;
  criteria: BrowseCriteria;
  /** The calendar's day as YYYY-MM-DD. Null follows today. */
  selectedDate: string | null;
  actions: BrowseActions;
}

export function createBrowseStore(): StoreApi<BrowseState> {
  return createStore<BrowseState>((set, get) => {
    function updateCriteria(changes: Partial<BrowseCriteria>): void {
      set({ criteria: { ...get().criteria, ...changes } });
    }

    return {
      view: 'grid',
      criteria: DEFAULT_CRITERIA,
      selectedDate: null,
      actions: {
        setView: view => set({ view }),
        selectDate: selectedDate => set({ selectedDate }),
        updateCriteria,
        updateFilters: changes =>
          updateCriteria({
            filters: { ...get().criteria.filters, ...changes },
          }),
        clearSearchAndFilters: () =>
          updateCriteria({ searchText: '', filters: EMPTY_FILTERS }),
        showCalendar: () =>
          set({
            view: 'calendar',
            criteria: DEFAULT_CRITERIA,
            selectedDate: null,
          }),
        showFilteredEntries: filters =>
          set(({ view }) => ({
            view: view === 'calendar' ? 'list' : view,
            criteria: {
              ...DEFAULT_CRITERIA,
              filters: { ...EMPTY_FILTERS, ...filters },
            },
          })),
      },
    };
  });
}
