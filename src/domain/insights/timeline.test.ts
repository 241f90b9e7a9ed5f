import { setTimeZone } from '../../../test/support/timeZone';
import { classifyTrend, listPeriods, selectTimelineUnit } from './timeline';

describe('selectTimelineUnit', () => {
  it.each([
    ['2027-01-15', 'day'],
    ['2026-10-17', 'week'],
    ['2026-01-15', 'month'],
    ['2024-01-15', 'quarter'],
    ['2017-01-15', 'year'],
  ])('divides %s to 2027-01-15 by %s', (firstDate, expected) => {
    expect(selectTimelineUnit({ firstDate, lastDate: '2027-01-15' })).toBe(
      expected,
    );
  });
});

describe.each(['UTC', 'Pacific/Auckland', 'America/Los_Angeles'])(
  'listPeriods in %s',
  timeZone => {
    beforeEach(() => setTimeZone(timeZone));

    function listDateRanges(firstDate, lastDate, unit) {
      return listPeriods({ firstDate, lastDate }, unit).map(
        period => `${period.firstDate}/${period.lastDate}`,
      );
    }

    it('counts weeks of seven days across a daylight-saving change', () => {
      expect(listDateRanges('2026-03-03', '2026-03-10', 'week')).toEqual([
        '2026-03-03/2026-03-09',
        '2026-03-10/2026-03-16',
      ]);
    });

    it('ends February on a leap day', () => {
      expect(listDateRanges('2024-01-31', '2024-02-29', 'month')).toEqual([
        '2024-01-01/2024-01-31',
        '2024-02-01/2024-02-29',
      ]);
    });

    it('aligns quarters with the calendar', () => {
      expect(listDateRanges('2025-11-20', '2026-01-01', 'quarter')).toEqual([
        '2025-10-01/2025-12-31',
        '2026-01-01/2026-03-31',
      ]);
    });

    it('aligns years with the calendar', () => {
      expect(listDateRanges('2025-12-31', '2026-01-01', 'year')).toEqual([
        '2025-01-01/2025-12-31',
        '2026-01-01/2026-12-31',
      ]);
    });
  },
);

describe('classifyTrend', () => {
  it.each([
    [[4], 'single'],
    [[3, 4, 4, 3], 'steady'],
    [[2, 3, 4, 5], 'rising'],
    [[5, 3, 2], 'falling'],
  ])('classifies the outcomes %j as %s', (outcomes, expected) => {
    const points = outcomes.map(sum => ({ count: 1, sum }));
    expect(classifyTrend(points)).toBe(expected);
  });

  it('weights each point by its review count', () => {
    const typicalPoint = { count: 20, sum: 60 };
    const outlier = { count: 1, sum: 0 };
    expect(classifyTrend([typicalPoint, typicalPoint, outlier])).toBe('steady');
  });
});
