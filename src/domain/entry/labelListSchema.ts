import { array, type Schema } from 'yup';
import { createTextSchema, LIMITS, type IssueMessage } from '../validation';
import { mergeLabels, type TermKind } from './terms';

/** Validates tags, symbols or emotions. Blank and repeated labels do not count toward the limit. */
export function createLabelListSchema(kind: TermKind): Schema<string[]> {
  const message: IssueMessage = { code: 'tooMany', limit: LIMITS.tagCount };
  return array(createTextSchema(LIMITS.labelLength))
    .defined()
    .test(
      'count',
      () => message,
      labels => mergeLabels(kind, labels.map(String)).length <= LIMITS.tagCount,
    );
}
