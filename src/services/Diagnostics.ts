import type { EntryType } from '../domain/entry/entry';

export type FailedOperation =
  | 'openDatabase'
  | 'read'
  | 'write'
  | 'render'
  | 'schedule'
  | 'deleteFile'
  | 'compact'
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
  /** False in a build that sends nothing. */
  readonly hasEndpoint: boolean;
  /** Queues `event` if diagnostics are enabled. It never throws. */
  record(event: DiagnosticEvent): void;
  /** Sends the queue to the endpoint. It never rejects: a failure keeps the queue. */
  flush(): Promise<void>;
  clearQueue(): Promise<void>;
  /** Persists across launches. Disabling clears the queue. */
  setEnabled(isEnabled: boolean): Promise<void>;
}
