import { string, type Schema } from 'yup';
import { assertNoIssues, listSchemaIssues } from '../../../domain/validation';

// Lowercase only: SQLite would treat another spelling of the same UUID as a different id.
export const idSchema = string()
  .defined()
  .matches(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);

// The form of Date.prototype.toISOString only, because queries compare timestamps as text.
export const timestampSchema = string()
  .defined()
  .test('timestamp', text => new Date(text).toJSON() === text);

export function assertMatchesSchema(schema: Schema, value: unknown): void {
  assertNoIssues(listSchemaIssues(schema, value));
}
