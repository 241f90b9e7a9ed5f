import type { EntryType } from '../domain/entry/entry';

export type FailedOperation =
  | 'openDatabase'
  | 'read'
  | 'write'
  | 'render'
  | 'schedule'
  | 'deleteFile'
  | 'startup'
  | 'record'
  | 'playback'
  | 'share'
  | 'billing'
  | 'backup'
  | 'restore';

/** A closed union without free text, so an event cannot carry journal content. */
export type DiagnosticEvent =
  | { name: 'entrySaved'; entryType: EntryType }
  | { name: 'reviewSaved' }
  | { name: 'operationFailed'; operation: FailedOperation };

export interface Diagnostics {
  record(event: DiagnosticEvent): void;
  flush(): Promise<void>;
}
