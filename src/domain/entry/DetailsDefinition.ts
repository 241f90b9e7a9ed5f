import type { Schema } from 'yup';
import type { Term } from './terms';

/** The rules for the type-specific part of an entry. */
export interface DetailsDefinition<Details> {
  emptyDetails: Details;
  schema: Schema<Details>;
  /** Trims text and drops blank rows before a save. */
  normalizeDetails(details: Details): Details;
  listSearchFields(details: Details): string[];
  listTerms?(details: Details): Term[];
}
