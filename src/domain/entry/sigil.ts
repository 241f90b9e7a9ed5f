import { array, number, object, string, tuple } from 'yup';
import { createTextSchema, LIMITS } from '../validation';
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

const fractionSchema = number().min(0).max(1).defined();
const strokeSchema = object({
  points: array(tuple([fractionSchema, fractionSchema]).defined()).defined(),
  width: fractionSchema,
});

export const sigilDefinition: DetailsDefinition<SigilDetails> = {
  emptyDetails: {
    strokes: [],
    intent: '',
    activationMethod: '',
    activationNotes: '',
    activatedAt: null,
  },
  schema: object({
    strokes: array(strokeSchema).defined(),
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
