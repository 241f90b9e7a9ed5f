import { readFileSync } from 'node:fs';
import { ZODIAC_SIGNS } from '../../data/zodiac';
import {
  computeMoonPosition,
  getMoonPhase,
  getZodiacSign,
  normalizeDegrees,
} from './moonPosition';

const referenceRows = readFileSync(
  'test/fixtures/moon/moon-positions.csv',
  'utf8',
)
  .trim()
  .split('\n')
  .slice(1)
  .map(line => line.split(','));

function getMaximumError(field, columnIndex) {
  expect(referenceRows).toHaveLength(400);
  return Math.max(
    ...referenceRows.map(row =>
      Math.abs(
        normalizeDegrees(
          computeMoonPosition(new Date(row[0]))[field] -
            Number(row[columnIndex]) +
            180,
        ) - 180,
      ),
    ),
  );
}

describe('computeMoonPosition', () => {
  it('matches the reference longitudes within 0.01°', () => {
    expect(getMaximumError('eclipticLongitude', 1)).toBeLessThan(0.01);
  });

  it('matches the reference elongations within 0.01°', () => {
    expect(getMaximumError('elongation', 2)).toBeLessThan(0.01);
  });

  it('is fully illuminated at a full moon', () => {
    expect(
      computeMoonPosition(new Date('2022-07-13T18:38:00Z')).illumination,
    ).toBeCloseTo(100, 3);
  });
});

describe('getMoonPhase', () => {
  it.each([
    [22.5, 'new', 'waxingCrescent'],
    [67.5, 'waxingCrescent', 'firstQuarter'],
    [112.5, 'firstQuarter', 'waxingGibbous'],
    [157.5, 'waxingGibbous', 'full'],
    [202.5, 'full', 'waningGibbous'],
    [247.5, 'waningGibbous', 'lastQuarter'],
    [292.5, 'lastQuarter', 'waningCrescent'],
    [337.5, 'waningCrescent', 'new'],
  ])('changes at %d° from %s to %s', (boundary, phaseBefore, phaseAfter) => {
    expect([getMoonPhase(boundary - 0.0001), getMoonPhase(boundary)]).toEqual([
      phaseBefore,
      phaseAfter,
    ]);
  });
});

describe('getZodiacSign', () => {
  it.each(
    ZODIAC_SIGNS.map((sign, index) => [
      index * 30,
      ZODIAC_SIGNS.at(index - 1),
      sign,
    ]),
  )('changes at %d° from %s to %s', (boundary, signBefore, signAfter) => {
    expect([
      getZodiacSign(normalizeDegrees(boundary - 0.0001)),
      getZodiacSign(boundary),
    ]).toEqual([signBefore, signAfter]);
  });
});
