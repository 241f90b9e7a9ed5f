import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';
import { findNextPhaseTime } from '../moon/moonEvents';
import type { IssueCode, ValidationIssue } from '../validation';
import { isMovableFollowUp, type FollowUp } from './followUp';
import { isValidOffset, MAX_OFFSET_MINUTES } from './offset';

export type FollowUpTiming =
  | { kind: 'offset'; offsetMinutes: number }
  | { kind: 'fullMoon' }
  | { kind: 'newMoon' };

/** One row of the follow-up picker. */
export interface FollowUpInput {
  id: string;
  timing: FollowUpTiming;
  /** Null until the follow-up is saved. */
  stored: { dueAt: string; isMovable: boolean } | null;
}

export interface FollowUpAnchor {
  castAt: Date;
  now: Date;
  /** Offsets count from the cast in the editor, and from now when postponing or after "Too early". */
  countsFrom: 'cast' | 'now';
}

export function getTimingKey(timing: FollowUpTiming): string {
  return timing.kind === 'offset'
    ? `offset:${timing.offsetMinutes}`
    : timing.kind;
}

function getTiming({ origin, offsetMinutes }: FollowUp): FollowUpTiming {
  return origin === 'fullMoon' || origin === 'newMoon'
    ? { kind: origin }
    : { kind: 'offset', offsetMinutes };
}

export function convertToFollowUpInput(followUp: FollowUp): FollowUpInput {
  return {
    id: followUp.id,
    timing: getTiming(followUp),
    stored: { dueAt: followUp.dueAt, isMovable: isMovableFollowUp(followUp) },
  };
}

/** Returns the distinct timings that were chosen in the spell editor. */
export function listRepeatableTimings(followUps: FollowUp[]): FollowUpTiming[] {
  const timings = followUps
    .filter(({ origin }) => origin !== 'tooEarly')
    .map(getTiming);
  return [
    ...new Map(timings.map(timing => [getTimingKey(timing), timing])).values(),
  ];
}

export function computeDueAt(
  { timing, stored }: FollowUpInput,
  { castAt, now, countsFrom }: FollowUpAnchor,
): Date {
  if (stored && !stored.isMovable) {
    return new Date(stored.dueAt);
  }
  if (timing.kind === 'offset') {
    return addMinutes(
      countsFrom === 'cast' ? castAt : now,
      timing.offsetMinutes,
    );
  }
  return findNextPhaseTime(
    timing.kind === 'fullMoon' ? 'full' : 'new',
    max([castAt, now]),
  );
}

/** Only a new or moved follow-up can have an issue, so an old spell can always be edited. */
export function getFollowUpIssueCode(
  input: FollowUpInput,
  anchor: FollowUpAnchor,
): IssueCode | null {
  const { timing, stored } = input;
  if (timing.kind === 'offset' && !isValidOffset(timing.offsetMinutes)) {
    return 'offsetOutOfRange';
  }
  const dueAt = computeDueAt(input, anchor);
  if (dueAt.toISOString() === stored?.dueAt) {
    return null;
  }
  if (dueAt <= anchor.now) {
    return 'dueInPast';
  }
  const isMoonTooFarAhead =
    timing.kind !== 'offset' &&
    dueAt > addMinutes(anchor.now, MAX_OFFSET_MINUTES);
  return isMoonTooFarAhead ? 'dueTooFarAhead' : null;
}

export function listFollowUpIssues(
  inputs: FollowUpInput[],
  anchor: FollowUpAnchor,
): ValidationIssue[] {
  return inputs.flatMap((input, index) => {
    const code = getFollowUpIssueCode(input, anchor);
    return code ? [{ path: `followUps[${index}]`, code }] : [];
  });
}
