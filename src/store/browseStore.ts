import { createStore, type StoreApi } from 'zustand/vanilla';

export interface BrowseState {
  searchText: string;
}

export function createBrowseStore(): StoreApi<BrowseState> {
  return createStore<BrowseState>(() => ({ searchText: '' }));
}
