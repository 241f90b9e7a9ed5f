import { listSchemaIssues } from '../validation';
import { MAX_STROKE_COUNT, sigilDefinition } from './sigil';

const DOT = { points: [[0.5, 0.5]], width: 0.01 };

function listStrokeIssues(strokes) {
  return listSchemaIssues(sigilDefinition.schema, {
    ...sigilDefinition.emptyDetails,
    strokes,
  });
}

describe('sigil validation', () => {
  it('accepts the maximum stroke count', () => {
    expect(listStrokeIssues(Array(MAX_STROKE_COUNT).fill(DOT))).toEqual([]);
  });

  it('reports one stroke more than the maximum', () => {
    expect(listStrokeIssues(Array(MAX_STROKE_COUNT + 1).fill(DOT))).toEqual([
      { path: 'strokes', code: 'tooMany', limit: MAX_STROKE_COUNT },
    ]);
  });

  it('requires a stroke', () => {
    expect(listStrokeIssues([])).toEqual([
      { path: 'strokes', code: 'drawingRequired' },
    ]);
  });

  it.each([
    ['a null list', null],
    ['a null stroke', [null]],
    ['a stroke without points', [{ ...DOT, points: [] }]],
    ['a stroke without a width', [{ points: DOT.points }]],
    ['a point outside the canvas', [{ ...DOT, points: [[0.5, 1.1]] }]],
    ['a point with one coordinate', [{ ...DOT, points: [[0.5]] }]],
    ['a string coordinate', [{ ...DOT, points: [[0.5, '0.5']] }]],
    ['a NaN coordinate', [{ ...DOT, points: [[NaN, 0.5]] }]],
  ])('rejects %s', (_description, strokes) => {
    expect(listStrokeIssues(strokes)).toEqual([
      { path: 'strokes', code: 'invalid' },
    ]);
  });
});
