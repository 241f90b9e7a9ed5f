export const FOLLOW_UP_STATES = [
  'scheduled',
  'due',
  'reviewed',
  'cancelled',
] as const;
export type FollowUpState = (typeof FOLLOW_UP_STATES)[number];

/** How the follow-up was created. Postponing does not change it. */
export const FOLLOW_UP_ORIGINS = [
  'offset',
  'fullMoon',
  'newMoon',
  'tooEarly',
] as const;
export type FollowUpOrigin = (typeof FOLLOW_UP_ORIGINS)[number];

export const CANCEL_REASONS = ['archived', 'skipped'] as const;
export type CancelReason = (typeof CANCEL_REASONS)[number];

export interface FollowUp {
  /** Also the id of its notification. */
  id: string;
  entryId: string;
  origin: FollowUpOrigin;
  /** The delay that was first chosen. */
  offsetMinutes: number;
  dueAt: string;
  /** When false, `dueAt` is the cast time plus `offsetMinutes` and moves with the cast time. */
  isDueAtFixed: boolean;
  state: FollowUpState;
  cancelReason: CancelReason | null;
  hasSchedulingError: boolean;
  updatedAt: string;
}

export function isOpenFollowUp({ state }: FollowUp): boolean {
  return state === 'scheduled' || state === 'due';
}

/** Returns the due follow-up with `preferredId`, or else the last due one. */
export function selectDueFollowUp(
  followUps: FollowUp[],
  preferredId: string | undefined,
): FollowUp | undefined {
  const dueFollowUps = followUps.filter(({ state }) => state === 'due');
  return (
    dueFollowUps.find(({ id }) => id === preferredId) ?? dueFollowUps.at(-1)
  );
}

export function isMovableFollowUp({ state, isDueAtFixed }: FollowUp): boolean {
  return state === 'scheduled' && !isDueAtFixed;
}
