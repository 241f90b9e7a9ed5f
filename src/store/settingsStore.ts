import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Settings } from '../domain/settings';
import type { OperationContext } from '../operations/OperationContext';

/** Mirrors the stored settings. `updateSettings` changes them. */
export function createSettingsStore(
  { events }: OperationContext,
  settings: Settings,
): StoreApi<Settings> {
  const store = createStore<Settings>(() => settings);
  events.settingsChanged.subscribe(store.setState);
  return store;
}
