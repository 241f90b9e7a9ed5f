import { setTimeZone } from '../../test/support/timeZone';
import { applyPickerDate, createOccurrence, getLocalDate } from './localTime';

const AUCKLAND_MORNING = {
  occurredAt: '2026-12-31T19:00:00.000Z',
  utcOffsetMinutes: 780,
};

it('records the UTC offset of the device', () => {
  setTimeZone('Pacific/Auckland');
  expect(createOccurrence(new Date(2027, 0, 1, 8))).toEqual(AUCKLAND_MORNING);
});

it('keeps the calendar day after travel', () => {
  setTimeZone('America/Los_Angeles');
  expect(getLocalDate(AUCKLAND_MORNING)).toBe('2027-01-01');
});

it('keeps the original offset when an entry from another time zone is edited', () => {
  setTimeZone('Europe/London');
  expect(
    applyPickerDate(AUCKLAND_MORNING, new Date(2027, 0, 1, 8, 30)),
  ).toEqual({ occurredAt: '2026-12-31T19:30:00.000Z', utcOffsetMinutes: 780 });
});

it('takes the offset of the picked date across a daylight-saving change', () => {
  setTimeZone('America/New_York');
  expect(
    applyPickerDate(
      createOccurrence(new Date(2027, 0, 15)),
      new Date(2026, 6, 4, 21),
    ),
  ).toEqual({ occurredAt: '2026-07-05T01:00:00.000Z', utcOffsetMinutes: -240 });
});
