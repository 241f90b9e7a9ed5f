import { MakeTime, Search } from 'astronomy-engine';
import {
  computeMoonPosition,
  getPhaseElongation,
  normalizeDegrees,
  type MoonPhase,
} from './moonPosition';

const MEAN_DEGREES_PER_DAY = 360 / 29.530588;
// The true time of a phase is within 1.5 days of its mean-motion estimate.
const SEARCH_MARGIN_DAYS = 2;

/** Finds the time at which the elongation is `targetElongation`, about `degreesAhead` from `start`. */
function findElongationTime(
  targetElongation: number,
  start: Date,
  degreesAhead: number,
): Date {
  const estimate = MakeTime(start).AddDays(degreesAhead / MEAN_DEGREES_PER_DAY);
  const result = Search(
    time =>
      normalizeDegrees(
        computeMoonPosition(time.date).elongation - targetElongation + 180,
      ) - 180,
    estimate.AddDays(-SEARCH_MARGIN_DAYS),
    estimate.AddDays(SEARCH_MARGIN_DAYS),
  );
  if (!result) {
    throw new Error(
      `No elongation of ${targetElongation}° found near ${estimate.date.toISOString()}`,
    );
  }
  return result.date;
}

/** Returns the first exact `phase` after `start`. */
export function findNextPhaseTime(phase: MoonPhase, start: Date): Date {
  const targetElongation = getPhaseElongation(phase);
  const { elongation } = computeMoonPosition(start);
  return findElongationTime(
    targetElongation,
    start,
    normalizeDegrees(targetElongation - elongation),
  );
}

export function findPreviousNewMoon(start: Date): Date {
  return findElongationTime(0, start, -computeMoonPosition(start).elongation);
}
