import { object } from 'yup';
import type { DetailsDefinition } from './DetailsDefinition';
import { dreamDefinition } from './dream';
import type { DetailsByType, EntryOf, EntryType } from './entry';
import type { EntryRelations } from './EntryRelations';
import { ritualDefinition } from './ritual';
import { sigilDefinition } from './sigil';
import { spellDefinition } from './spell';
import { tarotDefinition } from './tarot';
import { createTerms, type Term } from './terms';

const emptyDefinition: DetailsDefinition<object> = {
  emptyDetails: {},
  schema: object(),
  normalizeDetails: () => ({}),
  listSearchFields: () => [],
};

export const DETAILS_DEFINITIONS: {
  [Type in EntryType]: DetailsDefinition<DetailsByType[Type]>;
} = {
  spell: spellDefinition,
  ritual: ritualDefinition,
  dream: dreamDefinition,
  sigil: sigilDefinition,
  tarot: tarotDefinition,
  note: emptyDefinition,
  voice: emptyDefinition,
};

export function listEntryTerms<Type extends EntryType>(
  entry: EntryOf<Type>,
): Term[] {
  const detailTerms =
    DETAILS_DEFINITIONS[entry.type].listTerms?.(entry.details) ?? [];
  return [...createTerms('tag', entry.tags), ...detailTerms];
}

/** Returns every searchable text of `entry` as the user wrote it, the title first. */
export function listSearchFields<Type extends EntryType>(
  entry: EntryOf<Type>,
  { audioNotes, reviews }: Pick<EntryRelations, 'audioNotes' | 'reviews'>,
): string[] {
  return [
    entry.title,
    entry.body,
    ...DETAILS_DEFINITIONS[entry.type].listSearchFields(entry.details),
    ...entry.tags,
    ...audioNotes.map(note => note.transcript),
    ...reviews.map(review => review.observations),
  ].filter(Boolean);
}
