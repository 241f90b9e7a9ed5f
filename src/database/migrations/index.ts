import { AUDIO_SCHEMA } from './001/audio';
import { ENTRY_SCHEMA } from './001/entries';
import { FOLLOW_UP_SCHEMA } from './001/followUps';
import { LOCAL_STATE_SCHEMA } from './001/localState';
import { REVIEW_SCHEMA } from './001/reviews';
import { SEARCH_SCHEMA } from './001/search';

/** `MIGRATIONS[n - 1]` holds the statements of version n. A released migration never changes. */
export const MIGRATIONS: string[][] = [
  [
    ...ENTRY_SCHEMA,
    ...SEARCH_SCHEMA,
    ...FOLLOW_UP_SCHEMA,
    ...REVIEW_SCHEMA,
    ...AUDIO_SCHEMA,
    ...LOCAL_STATE_SCHEMA,
  ],
];
