export const OFFSET_UNITS = ['minutes', 'hours', 'days', 'weeks'] as const;
export type OffsetUnit = (typeof OFFSET_UNITS)[number];

export const MINUTES_PER_UNIT: Record<OffsetUnit, number> = {
  minutes: 1,
  hours: 60,
  days: 24 * 60,
  weeks: 7 * 24 * 60,
};

export const MAX_OFFSET_MINUTES = 365 * MINUTES_PER_UNIT.days;
export const PRESET_OFFSET_MINUTES = [
  MINUTES_PER_UNIT.hours,
  3 * MINUTES_PER_UNIT.days,
  30 * MINUTES_PER_UNIT.days,
];

export function isValidOffset(offsetMinutes: number): boolean {
  return (
    Number.isInteger(offsetMinutes) &&
    offsetMinutes >= 1 &&
    offsetMinutes <= MAX_OFFSET_MINUTES
  );
}

/** Returns null when `amountText` is not a whole number. */
export function parseOffsetMinutes(
  amountText: string,
  unit: OffsetUnit,
): number | null {
  const digits = amountText.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? Number(digits) * MINUTES_PER_UNIT[unit] : null;
}

/** Expresses `offsetMinutes` in the largest unit that divides it. */
export function splitOffset(offsetMinutes: number): {
  count: number;
  unit: OffsetUnit;
} {
  const unit =
    [...OFFSET_UNITS]
      .reverse()
      .find(candidate => offsetMinutes % MINUTES_PER_UNIT[candidate] === 0) ??
    'minutes';
  return { count: offsetMinutes / MINUTES_PER_UNIT[unit], unit };
}
