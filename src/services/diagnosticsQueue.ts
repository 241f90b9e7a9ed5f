import type { Clock } from './Clock';
import type { DiagnosticEvent, Diagnostics } from './Diagnostics';
import type { FileStore } from './FileStore';
import { createTaskQueue } from './taskQueue';

export const DIAGNOSTICS_QUEUE_PATH = 'diagnostics.json';
export const MAX_QUEUED_EVENT_COUNT = 200;
export const FLUSH_TIMEOUT_MS = 15_000;

/** Has no time and no identifier. */
type QueuedEvent = DiagnosticEvent & { appVersion: string };

interface DiagnosticsQueueOptions {
  appVersion: string;
  clock: Clock;
  files: FileStore;
  /** The URL that receives `{ events }` as a JSON POST. Without one, nothing is sent. */
  endpoint: string | undefined;
}

/** An interrupted write leaves invalid JSON, which counts as an empty queue. */
function parseEvents(text: string): QueuedEvent[] {
  try {
    return JSON.parse(text);
  } catch {
    return [];
  }
}

/** The queue file exists only while diagnostics are enabled, so an opt-out holds before the database opens. */
export function createDiagnosticsQueue({
  appVersion,
  clock,
  files,
  endpoint,
}: DiagnosticsQueueOptions): Diagnostics {
  const enqueueTask = createTaskQueue();
  let flushController = new AbortController();

  function abortFlushes(): void {
    flushController.abort();
    flushController = new AbortController();
  }

  function writeEvents(events: QueuedEvent[]): Promise<void> {
    return files.writeText(DIAGNOSTICS_QUEUE_PATH, JSON.stringify(events));
  }

  function runIfEnabled(
    task: (events: QueuedEvent[]) => Promise<void>,
  ): Promise<void> {
    return enqueueTask(async () => {
      if (await files.exists(DIAGNOSTICS_QUEUE_PATH)) {
        await task(parseEvents(await files.readText(DIAGNOSTICS_QUEUE_PATH)));
      }
    });
  }

  async function sendEvents(
    events: QueuedEvent[],
    signal: AbortSignal,
  ): Promise<void> {
    if (!endpoint || events.length === 0) {
      return;
    }
    const cancelTimeout = clock.startTimer(abortFlushes, FLUSH_TIMEOUT_MS);
    const response = await fetch(endpoint, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ events }),
      // A cookie would link one request to the next.
      credentials: 'omit',
      signal,
    }).finally(cancelTimeout);
    if (response.ok) {
      await writeEvents([]);
    }
  }

  return {
    hasEndpoint: Boolean(endpoint),
    record(event) {
      runIfEnabled(events =>
        writeEvents(
          [...events, { ...event, appVersion }].slice(-MAX_QUEUED_EVENT_COUNT),
        ),
      ).catch(() => undefined);
    },
    flush() {
      const { signal } = flushController;
      return runIfEnabled(events => sendEvents(events, signal)).catch(
        () => undefined,
      );
    },
    clearQueue() {
      abortFlushes();
      return runIfEnabled(() => writeEvents([]));
    },
    setEnabled(isEnabled) {
      if (!isEnabled) {
        abortFlushes();
        return enqueueTask(() => files.deletePath(DIAGNOSTICS_QUEUE_PATH));
      }
      return enqueueTask(async () => {
        if (!(await files.exists(DIAGNOSTICS_QUEUE_PATH))) {
          await writeEvents([]);
        }
      });
    },
  };
}
