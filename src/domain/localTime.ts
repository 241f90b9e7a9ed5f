import { millisecondsInMinute } from 'date-fns/constants';
import { isLeapYear } from 'date-fns/isLeapYear';

/** An instant with the UTC offset where it happened, so that its calendar day survives travel. */
export interface Occurrence {
  /** ISO 8601 in UTC. */
  occurredAt: string;
  /** Minutes east of UTC. */
  utcOffsetMinutes: number;
}

export function getDeviceUtcOffset(instant: Date): number {
  // Subtraction avoids the -0 that negation gives in UTC.
  return 0 - Math.round(instant.getTimezoneOffset());
}

export function createOccurrence(instant: Date): Occurrence {
  return {
    occurredAt: instant.toISOString(),
    utcOffsetMinutes: getDeviceUtcOffset(instant),
  };
}

/** Returns a Date whose UTC fields are the wall-clock time of the occurrence. */
export function getWallClockTime({
  occurredAt,
  utcOffsetMinutes,
}: Occurrence): Date {
  return new Date(
    Date.parse(occurredAt) + utcOffsetMinutes * millisecondsInMinute,
  );
}

/** Returns the calendar day of `occurrence` as YYYY-MM-DD. */
export function getLocalDate(occurrence: Occurrence): string {
  return getWallClockTime(occurrence).toISOString().slice(0, 10);
}

/** Returns a Date that shows the wall-clock time of `occurrence` in the device's time zone. */
export function convertToPickerDate(occurrence: Occurrence): Date {
  const time = getWallClockTime(occurrence);
  return new Date(
    time.getUTCFullYear(),
    time.getUTCMonth(),
    time.getUTCDate(),
    time.getUTCHours(),
    time.getUTCMinutes(),
  );
}

/** Sets the wall-clock time of `occurrence`. One recorded in another time zone keeps its offset. */
export function applyPickerDate(
  occurrence: Occurrence,
  pickerDate: Date,
): Occurrence {
  const picked = createOccurrence(pickerDate);
  const { occurredAt, utcOffsetMinutes } = occurrence;
  if (utcOffsetMinutes === getDeviceUtcOffset(new Date(occurredAt))) {
    return picked;
  }
  const instantMs =
    getWallClockTime(picked).getTime() -
    utcOffsetMinutes * millisecondsInMinute;
  return { occurredAt: new Date(instantMs).toISOString(), utcOffsetMinutes };
}

/** Returns the MM-DD values whose anniversary is `today`. 29 February falls on the 28th in a common year. */
export function listAnniversaryMonthDays(today: Date): string[] {
  const monthDay = getLocalDate(createOccurrence(today)).slice(5);
  return monthDay === '02-28' && !isLeapYear(today)
    ? [monthDay, '02-29']
    : [monthDay];
}
