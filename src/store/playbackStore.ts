import { createStore, type StoreApi } from 'zustand/vanilla';
import type { OperationContext } from '../operations/OperationContext';

export interface PlaybackState {
  audioNoteId: string | null;
}

export function createPlaybackStore(
  _context: OperationContext,
): StoreApi<PlaybackState> {
  return createStore<PlaybackState>(() => ({ audioNoteId: null }));
}
