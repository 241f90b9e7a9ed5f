import { millisecondsInDay } from 'date-fns/constants';
import { findPreviousNewMoon } from './moonEvents';
import { computeMoonPosition, type MoonPosition } from './moonPosition';

export interface MoonSnapshot extends MoonPosition {
  /** Days since the previous true new moon. */
  ageDays: number;
  computedAt: string;
}

export function computeMoonSnapshot(
  occurredAt: Date,
  computedAt: Date,
): MoonSnapshot {
  const ageMs =
    occurredAt.getTime() - findPreviousNewMoon(occurredAt).getTime();
  return {
    ...computeMoonPosition(occurredAt),
    // The search has a tolerance of one second, so ageMs can be slightly negative.
    ageDays: Math.max(0, ageMs / millisecondsInDay),
    computedAt: computedAt.toISOString(),
  };
}
