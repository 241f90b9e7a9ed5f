import { millisecondsInDay } from 'date-fns/constants';
import { createOccurrence, getLocalDate } from './localTime';

// A local date is YYYY-MM-DD, and a month is YYYY-MM.

/** Returns the calendar day of `instant` in the device's time zone. */
export function getDeviceDate(instant: Date): string {
  return getLocalDate(createOccurrence(instant));
}

/** Returns noon, `dayOffset` days after `localDate`, in the device's time zone. Daylight saving can skip midnight, but not noon. */
export function getNoon(localDate: string, dayOffset = 0): Date {
  const [year, month, day] = localDate.split('-').map(Number);
  return new Date(year, month - 1, day + dayOffset, 12);
}

export function addLocalDays(localDate: string, dayCount: number): string {
  const timeMs = Date.parse(localDate) + dayCount * millisecondsInDay;
  return new Date(timeMs).toISOString().slice(0, 10);
}

export function getMonth(localDate: string): string {
  return localDate.slice(0, 7);
}

export function shiftMonth(month: string, monthOffset: number): string {
  const firstDay = new Date(`${month}-01T00:00:00Z`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthOffset);
  return getMonth(firstDay.toISOString());
}

export function listMonthDates(month: string): string[] {
  const [year, monthNumber] = month.split('-').map(Number);
  const dayCount = new Date(Date.UTC(year, monthNumber, 0)).getUTCDate();
  return Array.from(
    { length: dayCount },
    (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`,
  );
}
