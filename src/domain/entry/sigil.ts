import { array, object, string, type Schema } from 'yup';
import { createTextSchema, LIMITS, type IssueMessage } from '../validation';
import type { DetailsDefinition } from './DetailsDefinition';

/** Coordinates as fractions, 0–1, of the side of the square canvas. */
export type SigilPoint = [x: number, y: number];

export interface SigilStroke {
  points: SigilPoint[];
  /** A fraction of the canvas side. */
  width: number;
}

export interface SigilDetails {
  strokes: SigilStroke[];
  intent: string;
  activationMethod: string;
  activationNotes: string;
  activatedAt: string | null;
}

export const MAX_STROKE_COUNT = 500;

function isFraction(value: unknown): boolean {
  return typeof value === 'number' && value >= 0 && value <= 1;
}

function isPoint(value: unknown): boolean {
  return Array.isArray(value) && value.length === 2 && value.every(isFraction);
}

function isStroke(stroke: Partial<SigilStroke> | null): boolean {
  return (
    Array.isArray(stroke?.points) &&
    stroke.points.length > 0 &&
    stroke.points.every(isPoint) &&
    isFraction(stroke.width)
  );
}

// Plain predicates check the points: a Yup schema for each one is too slow to run at every autosave.
const strokesSchema: Schema<SigilStroke[]> = array()
  .defined()
  .min(1, (): IssueMessage => ({ code: 'drawingRequired' }))
  .max(MAX_STROKE_COUNT, (): IssueMessage => ({
    code: 'tooMany',
    limit: MAX_STROKE_COUNT,
  }))
  .test(strokes => strokes.every(isStroke));

export const sigilDefinition: DetailsDefinition<SigilDetails> = {
  emptyDetails: {
    strokes: [],
    intent: '',
    activationMethod: '',
    activationNotes: '',
    activatedAt: null,
  },
  schema: object({
    strokes: strokesSchema,
    intent: createTextSchema(LIMITS.paragraphLength),
    activationMethod: createTextSchema(LIMITS.labelLength),
    activationNotes: createTextSchema(LIMITS.bodyLength),
    activatedAt: string().datetime().nullable().defined(),
  }),
  normalizeDetails: details => ({
    ...details,
    intent: details.intent.trim(),
    activationMethod: details.activationMethod.trim(),
    activationNotes: details.activationNotes.trim(),
  }),
  listSearchFields: details => [
    details.intent,
    details.activationMethod,
    details.activationNotes,
  ],
};
