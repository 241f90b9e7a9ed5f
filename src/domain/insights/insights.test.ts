import { setTimeZone } from '../../../test/support/timeZone';
import { classifyRanking, getFreeHistoryStart, rankPhases } from './insights';

describe('rankPhases', () => {
  function listRankedPhases(ratings) {
    return rankPhases(ratings).map(({ phase }) => phase);
  }

  it('puts a higher mean before a larger sample', () => {
    expect(
      listRankedPhases([
        { phase: 'new', count: 10, sum: 40 },
        { phase: 'full', count: 1, sum: 5 },
      ]),
    ).toEqual(['full', 'new']);
  });

  it('breaks a tie toward more reviews', () => {
    expect(
      listRankedPhases([
        { phase: 'new', count: 3, sum: 10 },
        { phase: 'full', count: 9, sum: 30 },
      ]),
    ).toEqual(['full', 'new']);
  });

  it('orders equal totals by the lunar cycle', () => {
    expect(
      listRankedPhases([
        { phase: 'full', count: 1, sum: 4 },
        { phase: 'new', count: 1, sum: 4 },
      ]),
    ).toEqual(['new', 'full']);
  });
});

describe('classifyRanking', () => {
  const first = { phase: 'new', count: 2, sum: 8 };

  it.each([
    ['single', []],
    ['tied', [{ phase: 'full', count: 2, sum: 8 }]],
    ['leading', [{ phase: 'full', count: 1, sum: 4 }]],
  ])('returns %s when two ratings of 4 precede %j', (expected, others) => {
    expect(classifyRanking([first, ...others])).toBe(expected);
  });
});

describe('getFreeHistoryStart', () => {
  it.each([
    ['UTC', '2027-01-15T21:00:00Z', '2026-10-17'],
    ['Pacific/Auckland', '2027-01-15T21:00:00Z', '2026-10-18'],
    // 23:30 on 15 January, with the end of daylight saving inside the 90 days.
    ['America/Los_Angeles', '2027-01-16T07:30:00Z', '2026-10-17'],
  ])('in %s at %s returns %s', (timeZone, now, expected) => {
    setTimeZone(timeZone);
    expect(getFreeHistoryStart(new Date(now))).toBe(expected);
  });
});
