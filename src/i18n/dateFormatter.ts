import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { createContext, useContext } from 'react';
import {
  convertToPickerDate,
  createOccurrence,
  getWallClockTime,
  type Occurrence,
} from '../domain/localTime';
import { t } from '.';

const DATE_STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthLong: { day: 'numeric', month: 'long' },
  weekdayDate: { weekday: 'short', day: 'numeric', month: 'short' },
  weekdayDateLong: { weekday: 'long', day: 'numeric', month: 'long' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  dateLong: { day: 'numeric', month: 'long', year: 'numeric' },
  month: { month: 'short' },
  monthYear: { month: 'short', year: 'numeric' },
  monthYearLong: { month: 'long', year: 'numeric' },
  year: { year: 'numeric' },
  weekdayNarrow: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** A Date is shown in the phone's time zone, and an Occurrence in its own. */
export type DateValue = Date | Occurrence;

export interface DateFormatter {
  formatDate(value: DateValue, style: DateStyle): string;
  formatDateTime(value: DateValue, style: DateStyle): string;
  /** Uses `style` within the year of `now`, and a date with its year otherwise. */
  formatRecentDate(value: DateValue, now: Date, style?: DateStyle): string;
  /** For example "today, 9:00 pm" or "Fri 22 Jan, 9:00 pm". */
  formatRelativeDateTime(value: DateValue, now: Date): string;
}

const RELATIVE_DAY_KEYS = [
  'common.yesterday',
  'common.today',
  'common.tomorrow',
] as const;

const NO_BREAK_SPACE = '\u00a0';

function convertToOccurrence(value: DateValue): Occurrence {
  return 'occurredAt' in value ? value : createOccurrence(value);
}

export function createDateFormatter(
  languageTag: string,
  uses24HourClock: boolean,
): DateFormatter {
  // Constructing an Intl.DateTimeFormat is slow on Hermes.
  const formats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  function formatDate(value: DateValue, style: DateStyle): string {
    formats[style] ??= new Intl.DateTimeFormat(languageTag, {
      ...DATE_STYLES[style],
      calendar: 'gregory',
      numberingSystem: 'latn',
      hourCycle: uses24HourClock ? 'h23' : 'h12',
      timeZone: 'UTC',
    });
    const text = formats[style].format(
      getWallClockTime(convertToOccurrence(value)),
    );
    // Hermes on Android formats h23 as h24, which prints 00:30 as 24:30.
    return style === 'time'
      ? text.replace(/^24/, '00').replace(/\s/, NO_BREAK_SPACE)
      : text;
  }

  function formatRecentDate(
    value: DateValue,
    now: Date,
    style: DateStyle = 'dayMonth',
  ): string {
    const isSameYear =
      getWallClockTime(convertToOccurrence(value)).getUTCFullYear() ===
      now.getFullYear();
    return formatDate(value, isSameYear ? style : 'date');
  }

  return {
    formatDate,
    formatRecentDate,
    formatDateTime: (value, style) =>
      `${formatDate(value, style)}, ${formatDate(value, 'time')}`,
    formatRelativeDateTime(value, now) {
      const dayOffset = differenceInCalendarDays(
        convertToPickerDate(convertToOccurrence(value)),
        now,
      );
      const day =
        Math.abs(dayOffset) <= 1
          ? t(RELATIVE_DAY_KEYS[dayOffset + 1])
          : formatRecentDate(value, now, 'weekdayDate');
      return `${day}, ${formatDate(value, 'time')}`;
    },
  };
}

export const DateFormatterContext = createContext(
  createDateFormatter('en-US', false),
);

export function useDateFormatter(): DateFormatter {
  return useContext(DateFormatterContext);
}
