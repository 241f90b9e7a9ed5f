import { boolean, object } from 'yup';
import { createTextSchema, LIMITS } from '../validation';
import type { DetailsDefinition } from './DetailsDefinition';
import { createLabelListSchema } from './labelListSchema';
import { createTerms, mergeLabels } from './terms';

/** The dream's narrative is the entry's `body`. */
export interface DreamDetails {
  symbols: string[];
  emotions: string[];
  lucid: boolean;
  interpretation: string;
}

export const dreamDefinition: DetailsDefinition<DreamDetails> = {
  emptyDetails: { symbols: [], emotions: [], lucid: false, interpretation: '' },
  schema: object({
    symbols: createLabelListSchema('symbol'),
    emotions: createLabelListSchema('emotion'),
    lucid: boolean().defined(),
    interpretation: createTextSchema(LIMITS.bodyLength),
  }),
  normalizeDetails: details => ({
    ...details,
    symbols: mergeLabels('symbol', details.symbols),
    emotions: mergeLabels('emotion', details.emotions),
    interpretation: details.interpretation.trim(),
  }),
  listSearchFields: details => [
    ...details.symbols,
    ...details.emotions,
    details.interpretation,
  ],
  listTerms: details => [
    ...createTerms('symbol', details.symbols),
    ...createTerms('emotion', details.emotions),
  ],
};
