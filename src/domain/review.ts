import { number, object, string } from 'yup';
import {
  listFollowUpIssues,
  type FollowUpInput,
} from './followUp/followUpInput';
import type { MoonSnapshot } from './moon/moonSnapshot';
import {
  createTextSchema,
  LIMITS,
  listSchemaIssues,
  type IssueMessage,
  type ValidationIssue,
} from './validation';

export const MANIFESTED_STATUSES = [
  'yes',
  'partial',
  'no',
  'too_early',
] as const;
export type ManifestedStatus = (typeof MANIFESTED_STATUSES)[number];

export const OUTCOME_RATINGS = [0, 1, 2, 3, 4, 5] as const;
export type OutcomeRating = (typeof OUTCOME_RATINGS)[number];
export const MAX_OUTCOME = 5;

export interface Review {
  id: string;
  entryId: string;
  followUpId: string | null;
  /** Null only when `manifested` is `too_early`. */
  outcome: OutcomeRating | null;
  manifested: ManifestedStatus;
  observations: string;
  /** The moon at `createdAt`. */
  moon: MoonSnapshot;
  createdAt: string;
  updatedAt: string;
}

/** The values of the review form. Drafts store this shape as JSON. */
export interface ReviewInput {
  id: string;
  entryId: string;
  manifested: ManifestedStatus | null;
  outcome: OutcomeRating | null;
  observations: string;
  /** Further reminders. They apply only when `manifested` is `too_early`. */
  followUps: FollowUpInput[];
}

export const reviewContentSchema = object({
  manifested: string()
    .oneOf(MANIFESTED_STATUSES)
    .required((): IssueMessage => ({ code: 'manifestedRequired' })),
  outcome: number()
    .oneOf(OUTCOME_RATINGS)
    .when('manifested', {
      is: 'too_early',
      then: schema => schema.nullable(),
      otherwise: schema =>
        schema.required((): IssueMessage => ({ code: 'outcomeRequired' })),
    }),
  observations: createTextSchema(LIMITS.bodyLength),
});

export function createReviewInput(id: string, entryId: string): ReviewInput {
  return {
    id,
    entryId,
    manifested: null,
    outcome: null,
    observations: '',
    followUps: [],
  };
}

export function convertToReviewInput({
  id,
  entryId,
  manifested,
  outcome,
  observations,
}: Review): ReviewInput {
  return { id, entryId, manifested, outcome, observations, followUps: [] };
}

export function listRequestedFollowUps(input: ReviewInput): FollowUpInput[] {
  return input.manifested === 'too_early' ? input.followUps : [];
}

export function listReviewIssues(
  input: ReviewInput,
  castAt: Date,
  now: Date,
): ValidationIssue[] {
  return [
    ...listSchemaIssues(reviewContentSchema, input),
    ...listFollowUpIssues(listRequestedFollowUps(input), {
      castAt,
      now,
      countsFrom: 'now',
    }),
  ];
}
