import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  OperationContext,
  ReminderStatus,
} from '../operations/OperationContext';

export interface ReminderState extends ReminderStatus {
  /** A tapped notification that waits for the navigator and the unlock. */
  pendingFollowUpId: string | null;
}

export function createReminderStore({
  events,
}: OperationContext): StoreApi<ReminderState> {
  const store = createStore<ReminderState>(() => ({
    permission: null,
    nextDueAt: null,
    hasSchedulingError: false,
    pendingFollowUpId: null,
  }));
  events.reminderStatusChanged.subscribe(status => store.setState(status));
  return store;
}
