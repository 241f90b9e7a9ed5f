import type { Database, SqlExecutor } from '../database/Database';
import type { Settings } from '../domain/settings';
import type { FailedOperation } from '../services/Diagnostics';
import { createEmitter, type Emitter } from '../services/emitter';
import type { NotificationPermission } from '../services/Scheduler';
import type { Services } from '../services/Services';
import { createTaskQueue, type EnqueueTask } from '../services/taskQueue';

export interface ReminderStatus {
  permission: NotificationPermission | null;
  /** The due time of the earliest `scheduled` follow-up. */
  nextDueAt: string | null;
  hasSchedulingError: boolean;
}

/** The first argument of every operation. One exists for each open database. */
export interface OperationContext {
  database: Database;
  services: Services;
  /** Stores subscribe to these, so that no operation imports a store. */
  events: {
    journalChanged: Emitter;
    settingsChanged: Emitter<Settings>;
    reminderStatusChanged: Emitter<Partial<ReminderStatus>>;
    systemUiChanged: Emitter<'opened' | 'closed'>;
  };
  /** State of `reconcileFollowUps`. */
  reconciliation: {
    enqueueRun: EnqueueTask;
    queuedRun: Promise<void> | null;
    /** The due time and text of each trigger that this process created, by follow-up id. */
    triggerSignatures: Map<string, string>;
  };
}

export function createOperationContext(
  database: Database,
  services: Services,
): OperationContext {
  return {
    database,
    services,
    events: {
      journalChanged: createEmitter(),
      settingsChanged: createEmitter(),
      reminderStatusChanged: createEmitter(),
      systemUiChanged: createEmitter(),
    },
    reconciliation: {
      enqueueRun: createTaskQueue(),
      queuedRun: null,
      triggerSignatures: new Map(),
    },
  };
}

/** Runs `work` in one transaction, then makes screens reload. */
export async function commitJournalWrite<Result>(
  context: OperationContext,
  work: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  const result = await context.database.runTransaction(work);
  context.events.journalChanged.emit();
  return result;
}

export function recordFailure(
  { services }: Pick<OperationContext, 'services'>,
  operation: FailedOperation,
): void {
  services.diagnostics.record({ name: 'operationFailed', operation });
}
