import {
  MOON_GUIDANCE,
  type LunarStage,
  type MoonGuidance,
} from '../../data/moonGuidance';
import { ZODIAC_ELEMENTS, ZODIAC_SIGNS } from '../../data/zodiac';
import type { MoonPosition } from './moonPosition';

function getLunarStage({ phase, elongation }: MoonPosition): LunarStage {
  if (phase === 'new' || phase === 'full') {
    return phase;
  }
  return elongation < 180 ? 'waxing' : 'waning';
}

export function getMoonGuidance(moon: MoonPosition): MoonGuidance {
  const element =
    ZODIAC_ELEMENTS[ZODIAC_SIGNS.indexOf(moon.sign) % ZODIAC_ELEMENTS.length];
  return MOON_GUIDANCE[getLunarStage(moon)][element];
}
