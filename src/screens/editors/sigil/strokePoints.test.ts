import { appendPoint, convertToSigilPoint } from './strokePoints';

describe('convertToSigilPoint', () => {
  it.each([280, 390])('gives the same point on a canvas of %i points', size => {
    expect(convertToSigilPoint({ x: size / 3, y: size / 2 }, size)).toEqual([
      0.333, 0.5,
    ]);
  });

  it('clamps a position outside the canvas to its edge', () => {
    expect(convertToSigilPoint({ x: -20, y: 400 }, 350)).toEqual([0, 1]);
  });
});

describe('appendPoint', () => {
  it('appends a point away from the last one', () => {
    expect(appendPoint([[0.5, 0.5]], [0.5, 0.52])).toEqual([
      [0.5, 0.5],
      [0.5, 0.52],
    ]);
  });

  it('drops a point within the minimum distance', () => {
    expect(appendPoint([[0.5, 0.5]], [0.503, 0.503])).toEqual([[0.5, 0.5]]);
  });
});
