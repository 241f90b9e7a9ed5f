import { listPeriods } from '../../domain/insights/timeline';
import {
  computeTimelineLayout,
  findNearestIndex,
  TICK_LABEL_WIDTH,
} from './timelineLayout';

// The chart's width on a 320-point screen.
const WIDTH = 246;

function layOutDates(dates) {
  return computeTimelineLayout(
    dates.map(firstDate => ({ firstDate, count: 1, sum: 3 })),
    WIDTH,
  );
}

it('centres a single point', () => {
  const [first, last] = layOutDates(['2027-01-01', '2027-01-02']).positions;
  const [single] = layOutDates(['2027-01-01']).positions;
  expect(single.x).toBe((first.x + last.x) / 2);
});

it('spaces points by date', () => {
  const [first, middle, last] = layOutDates([
    '2027-01-01',
    '2027-01-02',
    '2027-01-11',
  ]).positions;
  expect((middle.x - first.x) / (last.x - first.x)).toBeCloseTo(0.1);
});

it('keeps the date labels of ten years apart', () => {
  const years = listPeriods(
    { firstDate: '2017-01-01', lastDate: '2026-12-31' },
    'year',
  );
  const { positions, tickIndices } = layOutDates(
    years.map(({ firstDate }) => firstDate),
  );
  const [first, second] = tickIndices.map(index => positions[index]);
  expect(second.x - first.x).toBeGreaterThanOrEqual(TICK_LABEL_WIDTH);
});

it('finds the point nearest to a tap', () => {
  expect(findNearestIndex([{ x: 10 }, { x: 50 }, { x: 200 }], 110)).toBe(1);
});
