import type { Occurrence } from '../localTime';
import type { MoonSnapshot } from '../moon/moonSnapshot';
import type { DreamDetails } from './dream';
import type { RitualDetails } from './ritual';
import type { SigilDetails } from './sigil';
import type { SpellDetails } from './spell';
import type { TarotDetails } from './tarot';

export const ENTRY_TYPES = [
  'spell',
  'ritual',
  'dream',
  'sigil',
  'tarot',
  'note',
  'voice',
] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

export interface DetailsByType {
  spell: SpellDetails;
  ritual: RitualDetails;
  dream: DreamDetails;
  sigil: SigilDetails;
  tarot: TarotDetails;
  note: object;
  voice: object;
}

export interface EntryOf<Type extends EntryType> extends Occurrence {
  id: string;
  type: Type;
  title: string;
  body: string;
  tags: string[];
  details: DetailsByType[Type];
  moon: MoonSnapshot;
  linkedIds: string[];
  archived: boolean;
  createdAt: string;
  updatedAt: string;
}

/** A union discriminated on `type`. */
export type Entry = { [Type in EntryType]: EntryOf<Type> }[EntryType];
