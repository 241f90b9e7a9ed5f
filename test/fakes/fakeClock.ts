import type { Clock } from '../../src/services/Clock';
import { createEmitter } from '../../src/services/emitter';

export type FakeClock = ReturnType<typeof createFakeClock>;

export function createFakeClock(initialTime: Date) {
  let nowMs = initialTime.getTime();
  const changes = createEmitter();

  const clock: Clock = {
    getNow: () => new Date(nowMs),
    startTimer(callback, delayMs) {
      const deadlineMs = nowMs + delayMs;
      const cancelTimer = changes.subscribe(() => {
        if (nowMs >= deadlineMs) {
          cancelTimer();
          callback();
        }
      });
      return cancelTimer;
    },
  };

  return {
    ...clock,
    /** Moves the time, backward too, and runs the timers that expire. */
    advanceTime(durationMs: number) {
      nowMs += durationMs;
      changes.emit();
    },
    onChange: changes.subscribe,
  };
}
