import { setTimeZone } from '../../test/support/timeZone';
import {
  getDeviceDate,
  getNoon,
  listMonthDates,
  shiftMonth,
} from './calendarDate';

it.each([
  ['2027-02', '2027-02-28'],
  ['2028-02', '2028-02-29'],
  ['2100-02', '2100-02-28'],
  ['2027-12', '2027-12-31'],
])('ends %s on %s', (month, expected) => {
  expect(listMonthDates(month).at(-1)).toBe(expected);
});

it.each([
  ['2027-01', -1, '2026-12'],
  ['2027-12', 1, '2028-01'],
])('shifts %s by %i to %s', (month, monthOffset, expected) => {
  expect(shiftMonth(month, monthOffset)).toBe(expected);
});

it.each([
  ['Pacific/Kiritimati', '2027-01-01'],
  ['Pacific/Pago_Pago', '2027-12-31'],
  ['Europe/London', '2027-10-31'],
  // This day has no midnight.
  ['America/Sao_Paulo', '2018-11-04'],
])('keeps noon in %s within %s', (timeZone, localDate) => {
  setTimeZone(timeZone);
  expect(getDeviceDate(getNoon(localDate))).toBe(localDate);
});
