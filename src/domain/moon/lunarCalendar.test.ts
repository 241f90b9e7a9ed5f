import { readFileSync } from 'node:fs';
import { setTimeZone } from '../../../test/support/timeZone';
import { shiftMonth } from '../calendarDate';
import { computeCalendarDays } from './lunarCalendar';
import { findNextPhaseTime } from './moonEvents';

const REFERENCE_INGRESSES = readFileSync(
  'test/fixtures/moon/moon-ingresses-2027.csv',
  'utf8',
)
  .trim()
  .split(/\r?\n/)
  .slice(1)
  .map(line => line.split(','))
  .map(([utc, sign]) => ({ time: new Date(utc), sign }));
const REFERENCE_TOLERANCE_MS = 60_000;

function computeYearDays(hemisphere = 'northern') {
  return Array.from({ length: 12 }, (_, index) =>
    computeCalendarDays(shiftMonth('2027-01', index), hemisphere),
  ).flat();
}

function listExactPhaseDates(month, phase) {
  return computeCalendarDays(month, 'northern')
    .filter(day => day.exactPhase?.phase === phase)
    .map(day => day.localDate);
}

function findSabbatDate(month, sabbat, hemisphere) {
  return computeCalendarDays(month, hemisphere).find(
    day => day.sabbat === sabbat,
  )?.localDate;
}

describe('exact phases', () => {
  it.each([
    ['Australia/Sydney', '2022-07-14'],
    ['America/Los_Angeles', '2022-07-13'],
  ])(
    'marks the full moon of 2022-07-13 18:38 UTC in %s on %s',
    (timeZone, expected) => {
      setTimeZone(timeZone);
      expect(listExactPhaseDates('2022-07', 'full')).toEqual([expected]);
    },
  );

  it('marks one full moon in October 2021, on the 20th', () => {
    expect(listExactPhaseDates('2021-10', 'full')).toEqual(['2021-10-20']);
  });

  it('marks full moons on the first and the last day of August 2023', () => {
    expect(listExactPhaseDates('2023-08', 'full')).toEqual([
      '2023-08-01',
      '2023-08-31',
    ]);
  });

  it('marks no full moon in February 2018', () => {
    expect(listExactPhaseDates('2018-02', 'full')).toEqual([]);
  });

  it('agrees with findNextPhaseTime within two seconds', () => {
    const errorsMs = computeYearDays()
      .flatMap(day => day.exactPhase ?? [])
      .map(({ phase, time }) =>
        Math.abs(findNextPhaseTime(phase, new Date(time - 86_400_000)) - time),
      );
    expect(errorsMs).toHaveLength(49);
    expect(Math.max(...errorsMs)).toBeLessThan(2000);
  });

  it('gives a day the sign of its exact phase, not of noon', () => {
    // The moon enters Leo at 17:45 in Tokyo, and is full at 21:17.
    setTimeZone('Asia/Tokyo');
    expect(computeCalendarDays('2027-01', 'northern')[21].moon).toMatchObject({
      phase: 'full',
      sign: 'leo',
    });
  });
});

describe('sign ingresses', () => {
  it('match the Swiss Ephemeris throughout 2027', () => {
    const ingresses = computeYearDays().flatMap(day => day.signIngress ?? []);
    expect(ingresses.map(({ sign }) => sign)).toEqual(
      REFERENCE_INGRESSES.map(({ sign }) => sign),
    );
    const errorsMs = ingresses.map(({ time }, index) =>
      Math.abs(time - REFERENCE_INGRESSES[index].time),
    );
    expect(Math.max(...errorsMs)).toBeLessThan(REFERENCE_TOLERANCE_MS);
  });

  it.each([
    'Pacific/Auckland',
    'Asia/Kathmandu',
    'Europe/London',
    'America/Santiago',
    'America/Los_Angeles',
  ])('fall on their local day all year in %s', timeZone => {
    setTimeZone(timeZone);
    const { format } = new Intl.DateTimeFormat('sv-SE', { timeZone });
    const expected = REFERENCE_INGRESSES.map(
      ({ time, sign }) => `${format(time)} ${sign}`,
    ).filter(text => text.startsWith('2027'));
    expect(
      computeYearDays()
        .filter(day => day.signIngress?.time.getUTCFullYear() === 2027)
        .map(day => `${day.localDate} ${day.signIngress.sign}`),
    ).toEqual(expected);
  });
});

describe('sabbats', () => {
  it('marks each of the eight once a year', () => {
    expect(computeYearDays().flatMap(day => day.sabbat ?? [])).toEqual([
      'imbolc',
      'ostara',
      'beltane',
      'litha',
      'lughnasadh',
      'mabon',
      'samhain',
      'yule',
    ]);
  });

  it('marks Yule on the local day of the June solstice in the south', () => {
    setTimeZone('Pacific/Auckland');
    expect(findSabbatDate('2027-06', 'yule', 'southern')).toBe('2027-06-22');
  });

  it('marks Samhain on 31 October west of UTC', () => {
    setTimeZone('America/Los_Angeles');
    expect(findSabbatDate('2027-10', 'samhain', 'northern')).toBe('2027-10-31');
  });
});

it.each(['1900-01', '1969-12', '2100-12'])(
  'finds a full moon in the distant month %s',
  month => {
    expect(listExactPhaseDates(month, 'full')).toHaveLength(1);
  },
);
