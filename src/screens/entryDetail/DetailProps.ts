import type { EntryOf, EntryType } from '../../domain/entry/entry';
import type { EntryRelations } from '../../domain/entry/EntryRelations';

/** Props of the view for one entry type. The screen adds voice notes, tags and links beneath it. */
export interface DetailProps<Type extends EntryType> {
  entry: EntryOf<Type>;
  relations: EntryRelations;
}
