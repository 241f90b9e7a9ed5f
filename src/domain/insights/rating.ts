/** The sum of `count` ratings. */
export interface RatingTotal {
  count: number;
  sum: number;
}

export function computeMean({ count, sum }: RatingTotal): number {
  return sum / count;
}

/** Rounds to the one decimal that Insights shows. Halves round up, which `toFixed` does not guarantee. */
export function roundMean({ count, sum }: RatingTotal): number {
  return Math.round((sum * 10) / count) / 10;
}

export function sumTotals(totals: RatingTotal[]): RatingTotal {
  return {
    count: totals.reduce((result, { count }) => result + count, 0),
    sum: totals.reduce((result, { sum }) => result + sum, 0),
  };
}

/** Orders by descending mean, and equal means by descending count. */
export function compareTotals(first: RatingTotal, second: RatingTotal): number {
  return computeMean(second) - computeMean(first) || second.count - first.count;
}
