import { PROGRESS_INTERVAL_MS } from '../../src/services/VoiceServices';
import type { FakeClock } from './fakeClock';

/** Calls `onTick` for every progress interval that the clock passes, also within one jump. Returns a function that stops it. */
export function startProgressTicks(
  clock: FakeClock,
  onTick: (elapsedSec: number) => void,
) {
  const startedAtMs = clock.getNow().getTime();
  let nextTickMs = PROGRESS_INTERVAL_MS;
  let isRunning = true;
  const unsubscribe = clock.onChange(() => {
    while (isRunning && startedAtMs + nextTickMs <= clock.getNow().getTime()) {
      onTick(nextTickMs / 1000);
      nextTickMs += PROGRESS_INTERVAL_MS;
    }
  });
  return () => {
    isRunning = false;
    unsubscribe();
  };
}
