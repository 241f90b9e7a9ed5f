import type { FilterTerm } from '../browseCriteria';
import { addLocalDays, getDeviceDate } from '../calendarDate';
import { MOON_PHASES, type MoonPhase } from '../moon/moonPosition';
import { FREE_HISTORY_DAYS } from '../premium';
import { compareTotals, type RatingTotal } from './rating';
import type { Timeline } from './timeline';

export const MIN_REVIEW_COUNT = 3;
export const TOP_INGREDIENT_COUNT = 10;

export interface PhaseRating extends RatingTotal {
  /** The phase at casting. */
  phase: MoonPhase;
}

export interface IngredientUsage extends FilterTerm {
  spellCount: number;
}

export interface HistoryCounts {
  spellCount: number;
  /** Includes "Too early" reviews, which enter no mean. */
  reviewCount: number;
}

/** The first cast date to include, as YYYY-MM-DD. Null includes every spell. */
export type StartDate = string | null;

export interface Insights {
  startDate: StartDate;
  included: HistoryCounts;
  /** Spells cast before `startDate`, and their reviews. */
  older: HistoryCounts;
  /** Ranked. A phase without a rating is absent, here and in `moodsByPhase`. */
  outcomesByPhase: PhaseRating[];
  moodsByPhase: PhaseRating[];
  /** Most used first. */
  ingredients: IngredientUsage[];
  /** Null when no review has an outcome. */
  timeline: Timeline | null;
}

/** Returns the first cast date, as YYYY-MM-DD, that Insights covers without premium access. */
export function getFreeHistoryStart(now: Date): string {
  return addLocalDays(getDeviceDate(now), -FREE_HISTORY_DAYS);
}

/** Drops unrated phases and orders the rest by mean, then by count, then by lunar order. */
export function rankPhases(ratings: PhaseRating[]): PhaseRating[] {
  return ratings
    .filter(({ count }) => count > 0)
    .sort(
      (first, second) =>
        compareTotals(first, second) ||
        MOON_PHASES.indexOf(first.phase) - MOON_PHASES.indexOf(second.phase),
    );
}

/** Says whether the first phase of a non-empty `ranking` is alone, tied in mean and count, or ahead. */
export function classifyRanking(
  ranking: PhaseRating[],
): 'single' | 'tied' | 'leading' {
  if (ranking.length === 1) {
    return 'single';
  }
  return compareTotals(ranking[0], ranking[1]) === 0 ? 'tied' : 'leading';
}
