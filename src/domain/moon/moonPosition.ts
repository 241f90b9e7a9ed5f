import { EclipticGeoMoon, SunPosition } from 'astronomy-engine';
import { ZODIAC_SIGNS, type ZodiacSign } from '../../data/zodiac';

/** Phases in order of elongation. Each is a 45° band centred on `index * 45`. */
export const MOON_PHASES = [
  'new',
  'waxingCrescent',
  'firstQuarter',
  'waxingGibbous',
  'full',
  'waningGibbous',
  'lastQuarter',
  'waningCrescent',
] as const;
export type MoonPhase = (typeof MOON_PHASES)[number];

const PHASE_DEGREES = 45;
export const SIGN_DEGREES = 30;

export interface MoonPosition {
  phase: MoonPhase;
  sign: ZodiacSign;
  /** Lit fraction of the disc, 0–100. */
  illumination: number;
  /** Degrees east of the Sun along the ecliptic, 0–360. */
  elongation: number;
  /** Tropical longitude in degrees, 0–360. */
  eclipticLongitude: number;
}

export function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

export function getMoonPhase(elongation: number): MoonPhase {
  return MOON_PHASES[
    Math.round(elongation / PHASE_DEGREES) % MOON_PHASES.length
  ];
}

/** Returns the elongation at the centre of the band of `phase`. */
export function getPhaseElongation(phase: MoonPhase): number {
  return MOON_PHASES.indexOf(phase) * PHASE_DEGREES;
}

export function getZodiacSign(eclipticLongitude: number): ZodiacSign {
  return ZODIAC_SIGNS[Math.floor(eclipticLongitude / SIGN_DEGREES)];
}

export function computeMoonPosition(instant: Date): MoonPosition {
  const eclipticLongitude = normalizeDegrees(EclipticGeoMoon(instant).lon);
  const elongation = normalizeDegrees(
    eclipticLongitude - SunPosition(instant).elon,
  );
  return {
    phase: getMoonPhase(elongation),
    sign: getZodiacSign(eclipticLongitude),
    illumination: ((1 - Math.cos((elongation * Math.PI) / 180)) / 2) * 100,
    elongation,
    eclipticLongitude,
  };
}
