import type { EntryRecord } from '../../../database/entryRecord';

export function useShareEntry(): (record: EntryRecord) => void {
  return () => {};
}
