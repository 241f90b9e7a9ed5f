import { SABBATS, type Sabbat } from '../../data/sabbats';
import { getDeviceDate, getNoon, listMonthDates } from '../calendarDate';
import { getSabbatDate } from '../sabbatDates';
import type { Hemisphere } from '../settings';
import {
  listExactPhases,
  listSignIngresses,
  type ExactPhase,
  type SignIngress,
} from './moonEvents';
import { computeMoonPosition, type MoonPosition } from './moonPosition';

export interface CalendarDay {
  /** YYYY-MM-DD. */
  localDate: string;
  /** The moon at `exactPhase`, or at noon on a day without one. */
  moon: MoonPosition;
  exactPhase: ExactPhase | null;
  signIngress: SignIngress | null;
  sabbat: Sabbat | null;
}

function indexByDate<Event extends { time: Date }>(
  events: Event[],
): Map<string, Event> {
  return new Map(events.map(event => [getDeviceDate(event.time), event]));
}

/** Returns each day of `month` (YYYY-MM) in the device's time zone. */
export function computeCalendarDays(
  month: string,
  hemisphere: Hemisphere,
): CalendarDay[] {
  const localDates = listMonthDates(month);
  // The noon before the month and the noon after it enclose the first morning and the last evening.
  const samples = Array.from({ length: localDates.length + 2 }, (_, index) => {
    const time = getNoon(localDates[0], index - 1);
    return { time, position: computeMoonPosition(time) };
  });
  const exactPhases = indexByDate(listExactPhases(samples));
  const signIngresses = indexByDate(listSignIngresses(samples));
  const year = getNoon(localDates[0]).getFullYear();
  const sabbats = indexByDate(
    SABBATS.map(sabbat => ({
      sabbat,
      time: getSabbatDate(sabbat, year, hemisphere),
    })),
  );

  return localDates.map((localDate, index) => {
    const exactPhase = exactPhases.get(localDate) ?? null;
    return {
      localDate,
      moon: exactPhase
        ? computeMoonPosition(exactPhase.time)
        : samples[index + 1].position,
      exactPhase,
      signIngress: signIngresses.get(localDate) ?? null,
      sabbat: sabbats.get(localDate)?.sabbat ?? null,
    };
  });
}
