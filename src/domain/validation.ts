import { array, string, ValidationError, type Schema } from 'yup';

export const LIMITS = {
  titleLength: 120,
  bodyLength: 20_000,
  /** A tag, symbol, emotion, ingredient, quantity or other short phrase. */
  labelLength: 120,
  /** An intent, step or question. */
  paragraphLength: 2_000,
  tagCount: 20,
  ingredientCount: 50,
  stepCount: 50,
} as const;

/** Each code is a key of `validation` in the translations. */
export type IssueCode =
  | 'invalid'
  | 'tooLong'
  | 'tooMany'
  | 'offsetOutOfRange'
  | 'dueInPast'
  | 'dueTooFarAhead'
  | 'manifestedRequired'
  | 'outcomeRequired'
  | 'drawingRequired'
  | 'cardsRequired'
  | 'recordingRequired';

export interface IssueMessage {
  code: IssueCode;
  limit?: number;
}

export interface ValidationIssue extends IssueMessage {
  /** Yup path, such as `details.ingredients[2].name`. */
  path: string;
}

function isWithinLength(text: string, limit: number): boolean {
  // `length` counts UTF-16 units; the limit counts composed characters, each at most 4 units.
  return (
    text.length <= limit ||
    (text.length <= limit * 4 &&
      Array.from(text.normalize('NFC')).length <= limit)
  );
}

export function createTextSchema(limit: number): Schema<string> {
  const message: IssueMessage = { code: 'tooLong', limit };
  return string()
    .defined()
    .test(
      'length',
      () => message,
      text => isWithinLength(text.trim(), limit),
    );
}

export function createListSchema<Item>(
  itemSchema: Schema<Item>,
  limit: number,
): Schema<Item[]> {
  const message: IssueMessage = { code: 'tooMany', limit };
  return array(itemSchema)
    .defined()
    .max(limit, () => message);
}

/** Validates without coercion. A rule that has no IssueMessage reports `invalid`. */
export function listSchemaIssues(
  schema: Schema,
  value: unknown,
): ValidationIssue[] {
  try {
    schema.validateSync(value, { strict: true, abortEarly: false });
    return [];
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    return error.inner.map(({ path = '', errors }) => {
      const message = errors[0] as string | IssueMessage;
      return typeof message === 'string'
        ? { path, code: 'invalid' }
        : { path, ...message };
    });
  }
}

export function assertNoIssues(issues: ValidationIssue[]): void {
  if (issues.length > 0) {
    throw new Error(
      `Validation failed: ${issues.map(({ path, code }) => `${path} (${code})`).join(', ')}`,
    );
  }
}
