import { createStore, type StoreApi } from 'zustand/vanilla';
import type { OperationContext } from '../operations/OperationContext';

export interface JournalState {
  /** Advances after each committed journal write. */
  dataRevision: number;
}

export function createJournalStore({
  events,
}: OperationContext): StoreApi<JournalState> {
  const store = createStore<JournalState>(() => ({ dataRevision: 0 }));
  events.journalChanged.subscribe(() =>
    store.setState(state => ({ dataRevision: state.dataRevision + 1 })),
  );
  return store;
}
