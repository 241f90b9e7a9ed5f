import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Settings } from '../domain/settings';
import type { OperationContext } from '../operations/OperationContext';

export interface LockStoreState {
  isLocked: boolean;
}

export function createLockStore(
  _context: OperationContext,
  settings: Settings,
): StoreApi<LockStoreState> {
  return createStore<LockStoreState>(() => ({
    isLocked: settings.lockEnabled,
  }));
}
