import { array, boolean, number, object, string, type Schema } from 'yup';
import { ZODIAC_SIGNS } from '../../../data/zodiac';
import { ENTRY_TYPES } from '../../../domain/entry/entry';
import {
  CANCEL_REASONS,
  FOLLOW_UP_ORIGINS,
  FOLLOW_UP_STATES,
} from '../../../domain/followUp/followUp';
import {
  isValidOffset,
  MINUTES_PER_UNIT,
} from '../../../domain/followUp/offset';
import { MOON_PHASES } from '../../../domain/moon/moonPosition';
import { reviewContentSchema } from '../../../domain/review';
import { idSchema, timestampSchema } from './fieldSchemas';

const AUDIO_EXTENSIONS = ['wav', 'm4a'];

function createRangeSchema(minimum: number, maximum: number): Schema<number> {
  return number().min(minimum).max(maximum).defined();
}

const moonSchema = object({
  phase: string().oneOf(MOON_PHASES).defined(),
  sign: string().oneOf(ZODIAC_SIGNS).defined(),
  illumination: createRangeSchema(0, 100),
  elongation: createRangeSchema(0, 360),
  eclipticLongitude: createRangeSchema(0, 360),
  ageDays: createRangeSchema(0, 30),
  computedAt: timestampSchema,
}).defined();

const entryMetadataSchema = object({
  id: idSchema,
  type: string().oneOf(ENTRY_TYPES).defined(),
  occurredAt: timestampSchema,
  utcOffsetMinutes: number()
    .integer()
    .moreThan(-MINUTES_PER_UNIT.days)
    .lessThan(MINUTES_PER_UNIT.days)
    .defined(),
  moon: moonSchema,
  linkedIds: array(idSchema).defined(),
  archived: boolean().defined(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const segmentSchema = object({
  fileId: idSchema,
  extension: string().oneOf(AUDIO_EXTENSIONS).defined(),
  durationSec: createRangeSchema(0, Number.MAX_SAFE_INTEGER),
});

const audioNoteSchema = object({
  id: idSchema,
  entryId: idSchema,
  segments: array(segmentSchema).defined(),
  transcript: string().defined(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const followUpSchema = object({
  id: idSchema,
  entryId: idSchema,
  origin: string().oneOf(FOLLOW_UP_ORIGINS).defined(),
  offsetMinutes: number().defined().test('offset', isValidOffset),
  dueAt: timestampSchema,
  isDueAtFixed: boolean().defined(),
  state: string().oneOf(FOLLOW_UP_STATES).defined(),
  cancelReason: string().oneOf(CANCEL_REASONS).nullable().defined(),
  updatedAt: timestampSchema,
}).test(
  'cancelReason',
  ({ state, cancelReason }) =>
    (state === 'cancelled') === (cancelReason !== null),
);

const reviewSchema = reviewContentSchema
  .shape({
    id: idSchema,
    entryId: idSchema,
    followUpId: idSchema.nullable(),
    moon: moonSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .test(
    'outcome',
    ({ manifested, outcome }) =>
      (manifested === 'too_early') === (outcome === null),
  );

/** Validates a serialized record, except for the entry fields that `createContentSchema` covers. */
export const recordSchema = object({
  entry: entryMetadataSchema.defined(),
  audioNotes: array(audioNoteSchema).defined(),
  followUps: array(followUpSchema).defined(),
  reviews: array(reviewSchema).defined(),
});
