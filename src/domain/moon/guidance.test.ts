import { MOON_GUIDANCE } from '../../data/moonGuidance';
import { getMoonGuidance } from './guidance';
import { getMoonPhase } from './moonPosition';

it.each([
  [350, 'aries', 'new', 'fire'],
  [30, 'virgo', 'waxing', 'earth'],
  [190, 'aquarius', 'full', 'air'],
  [270, 'pisces', 'waning', 'water'],
])(
  'selects the guidance for %d° in %s as %s and %s',
  (elongation, sign, stage, element) => {
    expect(
      getMoonGuidance({ elongation, sign, phase: getMoonPhase(elongation) }),
    ).toBe(MOON_GUIDANCE[stage][element]);
  },
);

it('has 16 distinct descriptions', () => {
  const descriptions = Object.values(MOON_GUIDANCE)
    .flatMap(Object.values)
    .map(({ description }) => description);
  expect(new Set(descriptions).size).toBe(16);
});
