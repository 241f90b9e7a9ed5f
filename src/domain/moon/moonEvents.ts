import { MakeTime, Search } from 'astronomy-engine';
import type { ZodiacSign } from '../../data/zodiac';
import {
  computeMoonPosition,
  getMoonPhase,
  getPhaseElongation,
  getZodiacSign,
  normalizeDegrees,
  SIGN_DEGREES,
  type MoonPhase,
  type MoonPosition,
} from './moonPosition';

const MEAN_DEGREES_PER_DAY = 360 / 29.530588;
// The true time of a phase is within 1.5 days of its mean-motion estimate.
const SEARCH_MARGIN_DAYS = 2;
const QUARTER_DEGREES = 90;
// Linear interpolation over one day errs by up to 10 minutes. Two corrections leave less than a second.
const CORRECTION_COUNT = 2;

/** Returns `degrees - targetDegrees` in the range -180 to 180. */
function subtractDegrees(degrees: number, targetDegrees: number): number {
  return normalizeDegrees(degrees - targetDegrees + 180) - 180;
}

/** Finds the time at which the elongation is `targetElongation`, about `degreesAhead` from `start`. */
function findElongationTime(
  targetElongation: number,
  start: Date,
  degreesAhead: number,
): Date {
  const estimate = MakeTime(start).AddDays(degreesAhead / MEAN_DEGREES_PER_DAY);
  const result = Search(
    time =>
      subtractDegrees(
        computeMoonPosition(time.date).elongation,
        targetElongation,
      ),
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

export interface MoonSample {
  time: Date;
  position: MoonPosition;
}

/** An exact new moon, first quarter, full moon or last quarter. */
export interface ExactPhase {
  phase: MoonPhase;
  time: Date;
}

export interface SignIngress {
  sign: ZodiacSign;
  time: Date;
}

/** Lists the times at which `angle` passes a multiple of `stepDegrees`. It reuses `samples`, and so needs far fewer positions than `Search`. */
function listCrossings(
  samples: MoonSample[],
  angle: 'elongation' | 'eclipticLongitude',
  stepDegrees: number,
): { degrees: number; time: Date }[] {
  return samples.slice(1).flatMap((end, index) => {
    const start = samples[index];
    const degrees = Math.floor(end.position[angle] / stepDegrees) * stepDegrees;
    const remainingDegrees = subtractDegrees(degrees, start.position[angle]);
    if (remainingDegrees <= 0) {
      return [];
    }
    const msPerDegree =
      (end.time.getTime() - start.time.getTime()) /
      subtractDegrees(end.position[angle], start.position[angle]);
    let timeMs = start.time.getTime() + remainingDegrees * msPerDegree;
    for (let count = 0; count < CORRECTION_COUNT; count++) {
      const position = computeMoonPosition(new Date(timeMs));
      timeMs += subtractDegrees(degrees, position[angle]) * msPerDegree;
    }
    return [{ degrees, time: new Date(timeMs) }];
  });
}

/** `samples` must be in ascending order and about one day apart. */
export function listExactPhases(samples: MoonSample[]): ExactPhase[] {
  return listCrossings(samples, 'elongation', QUARTER_DEGREES).map(
    ({ degrees, time }) => ({ phase: getMoonPhase(degrees), time }),
  );
}

/** `samples` must be in ascending order and about one day apart. */
export function listSignIngresses(samples: MoonSample[]): SignIngress[] {
  return listCrossings(samples, 'eclipticLongitude', SIGN_DEGREES).map(
    ({ degrees, time }) => ({ sign: getZodiacSign(degrees), time }),
  );
}
