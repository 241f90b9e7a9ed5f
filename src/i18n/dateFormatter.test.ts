import { setTimeZone } from '../../test/support/timeZone';
import { createDateFormatter } from './dateFormatter';

const NOW = new Date('2027-01-18T21:05:00Z');
const british = createDateFormatter('en-GB', true);

it('shows an entry written in Auckland at its own time in London', () => {
  setTimeZone('Europe/London');
  expect(
    british.formatDateTime(
      { occurredAt: '2026-12-31T19:00:00.000Z', utcOffsetMinutes: 780 },
      'dateLong',
    ),
  ).toMatch(/^1 January 2027, 0?8:00$/);
});

it('follows the date order and clock of the locale', () => {
  expect(
    createDateFormatter('en-US', false).formatDateTime(NOW, 'dateLong'),
  ).toMatch(/^January 18, 2027, 9:05\sPM$/);
});

describe('when the engine formats h23 as h24', () => {
  const { DateTimeFormat } = Intl;

  beforeEach(() =>
    jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation(
        (languageTag, options) =>
          new DateTimeFormat(languageTag, { ...options, hourCycle: 'h24' }),
      ),
  );
  afterEach(() => jest.restoreAllMocks());

  it.each([
    ['en-GB', '00:24'],
    ['fi-FI', '00.24'],
    ['fa-IR', '00:24'],
  ])(
    'prints the hour after midnight as 00 in %s',
    (languageTag, expectedText) => {
      const { formatDate } = createDateFormatter(languageTag, true);
      expect(formatDate(new Date('2027-01-18T00:24:00Z'), 'time')).toBe(
        expectedText,
      );
    },
  );
});

it('names the previous calendar day', () => {
  expect(
    british.formatRelativeDateTime(new Date('2027-01-17T23:30:00Z'), NOW),
  ).toBe('yesterday, 23:30');
});

it('adds the year to a date outside the current year', () => {
  expect(british.formatRecentDate(new Date('2026-12-31T12:00:00Z'), NOW)).toBe(
    '31 Dec 2026',
  );
});
