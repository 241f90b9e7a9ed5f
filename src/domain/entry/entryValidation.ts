import { object, type Schema } from 'yup';
import { listAudioNoteIssues } from '../audioNote';
import { listFollowUpIssues } from '../followUp/followUpInput';
import {
  createTextSchema,
  LIMITS,
  listSchemaIssues,
  type ValidationIssue,
} from '../validation';
import { DETAILS_DEFINITIONS } from './definitions';
import type { EntryType } from './entry';
import type { EntryInput } from './entryInput';
import { createLabelListSchema } from './labelListSchema';

const commonSchema = object({
  title: createTextSchema(LIMITS.titleLength),
  body: createTextSchema(LIMITS.bodyLength),
  tags: createLabelListSchema('tag'),
});

/** Validates `title`, `body`, `tags` and `details`. */
export function createContentSchema(type: EntryType): Schema {
  const detailsSchema: Schema = DETAILS_DEFINITIONS[type].schema;
  return commonSchema.shape({ details: detailsSchema.defined() });
}

export function listEntryIssues(
  input: EntryInput,
  now: Date,
): ValidationIssue[] {
  const castAt = new Date(input.occurrence.occurredAt);
  return [
    ...listSchemaIssues(createContentSchema(input.type), input),
    ...listFollowUpIssues(input.followUps, { castAt, now, countsFrom: 'cast' }),
    ...listAudioNoteIssues(input.audioNotes, {
      isRequired: input.type === 'voice',
    }),
  ];
}
