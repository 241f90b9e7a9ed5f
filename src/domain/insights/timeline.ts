import { millisecondsInDay } from 'date-fns/constants';
import { addLocalDays, getMonth, shiftMonth } from '../calendarDate';
import { computeMean, sumTotals, type RatingTotal } from './rating';

export type TimelineUnit = 'day' | 'week' | 'month' | 'quarter' | 'year';

/** Inclusive calendar days as YYYY-MM-DD. Arithmetic on them runs in UTC, so the device's time zone has no effect. */
export interface Period {
  firstDate: string;
  lastDate: string;
}

/** The outcomes of the spells cast in a period. */
export interface TimelinePoint extends Period, RatingTotal {}

export interface Timeline {
  unit: TimelineUnit;
  /** Oldest first, and never empty. A period without an outcome is absent. */
  points: TimelinePoint[];
}

// Each limit keeps a timeline to about 20 points.
const UNIT_LIMITS: { unit: TimelineUnit; maxSpanDays: number }[] = [
  { unit: 'day', maxSpanDays: 21 },
  { unit: 'week', maxSpanDays: 120 },
  { unit: 'month', maxSpanDays: 600 },
  { unit: 'quarter', maxSpanDays: 1800 },
];
const DAYS_PER_UNIT = { day: 1, week: 7 };
const MONTHS_PER_UNIT = { month: 1, quarter: 3, year: 12 };

/** A smaller difference of means counts as steady. */
const MIN_TREND_DIFFERENCE = 0.25;

export function isMonthAligned(
  unit: TimelineUnit,
): unit is keyof typeof MONTHS_PER_UNIT {
  return unit in MONTHS_PER_UNIT;
}

export function selectTimelineUnit({
  firstDate,
  lastDate,
}: Period): TimelineUnit {
  const spanDays =
    (Date.parse(lastDate) - Date.parse(firstDate)) / millisecondsInDay;
  return (
    UNIT_LIMITS.find(({ maxSpanDays }) => spanDays <= maxSpanDays)?.unit ??
    'year'
  );
}

/** Returns the calendar month, quarter or year that contains `localDate`, or the day or week that starts on it. */
function getPeriod(localDate: string, unit: TimelineUnit): Period {
  if (!isMonthAligned(unit)) {
    return {
      firstDate: localDate,
      lastDate: addLocalDays(localDate, DAYS_PER_UNIT[unit] - 1),
    };
  }
  const monthCount = MONTHS_PER_UNIT[unit];
  const monthOffset = new Date(localDate).getUTCMonth() % monthCount;
  const firstMonth = shiftMonth(getMonth(localDate), -monthOffset);
  return {
    firstDate: `${firstMonth}-01`,
    lastDate: addLocalDays(`${shiftMonth(firstMonth, monthCount)}-01`, -1),
  };
}

/** Returns consecutive periods of one `unit` that cover `range`. */
export function listPeriods(range: Period, unit: TimelineUnit): Period[] {
  let period = getPeriod(range.firstDate, unit);
  const periods = [period];
  while (Date.parse(period.lastDate) < Date.parse(range.lastDate)) {
    period = getPeriod(addLocalDays(period.lastDate, 1), unit);
    periods.push(period);
  }
  return periods;
}

export type Trend = 'single' | 'steady' | 'rising' | 'falling';

/** Compares the later half of `points`, with the middle point of an odd count, to the earlier half. */
export function classifyTrend(points: RatingTotal[]): Trend {
  if (points.length === 1) {
    return 'single';
  }
  const middleIndex = Math.floor(points.length / 2);
  const difference =
    computeMean(sumTotals(points.slice(middleIndex))) -
    computeMean(sumTotals(points.slice(0, middleIndex)));
  if (Math.abs(difference) < MIN_TREND_DIFFERENCE) {
    return 'steady';
  }
  return difference > 0 ? 'rising' : 'falling';
}
