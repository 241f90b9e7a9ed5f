import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from 'date-fns/constants';
import type { FollowUp } from '../domain/followUp/followUp';
import { splitOffset } from '../domain/followUp/offset';
import type { MoonPosition } from '../domain/moon/moonPosition';
import { t } from '.';

/** Joins the non-empty parts with a middle dot. */
export function joinWithDots(
  parts: (string | null | undefined | false)[],
): string {
  return parts.filter(Boolean).join(' · ');
}

/** Rounds the time between two instants to one unit, such as "3 days". */
export function formatDuration(start: Date, end: Date): string {
  const durationMs = Math.abs(end.getTime() - start.getTime());
  const minutes = Math.max(1, Math.round(durationMs / millisecondsInMinute));
  const hours = Math.round(durationMs / millisecondsInHour);
  const days = Math.round(durationMs / millisecondsInDay);
  if (minutes < 60) {
    return t('common.duration.minutes', { count: minutes });
  }
  if (hours < 24) {
    return t('common.duration.hours', { count: hours });
  }
  if (days < 90) {
    return t('common.duration.days', { count: days });
  }
  return days < 730
    ? t('common.duration.months', { count: Math.round(days / 30.44) })
    : t('common.duration.years', { count: Math.round(days / 365.25) });
}

export function formatPhaseInSign({
  phase,
  sign,
}: Pick<MoonPosition, 'phase' | 'sign'>): string {
  return t('moon.phaseInSign', {
    phase: t(`moon.phase.${phase}`),
    sign: t(`moon.sign.${sign}`),
  });
}

export function formatIllumination({ illumination }: MoonPosition): string {
  return t('moon.illumination', { percent: Math.round(illumination) });
}

/** Rounds down, so that the value never crosses into the next sign. */
export function formatLongitude({ eclipticLongitude }: MoonPosition): string {
  return `${(Math.floor(eclipticLongitude * 10) / 10).toFixed(1)}°`;
}

/** For example "First Quarter in Aries · 50% lit". */
export function formatMoonSummary(moon: MoonPosition): string {
  return joinWithDots([formatPhaseInSign(moon), formatIllumination(moon)]);
}

export function formatFollowUpName({
  origin,
  offsetMinutes,
  isDueAtFixed,
}: FollowUp): string {
  if (origin !== 'offset') {
    return t(`followUp.name.${origin}`);
  }
  const { count, unit } = splitOffset(offsetMinutes);
  return isDueAtFixed
    ? t('followUp.name.postponed')
    : t(`followUp.name.${unit}`, { amount: count });
}
