import type { AudioNote } from '../audioNote';
import type { FollowUp } from '../followUp/followUp';
import type { Review } from '../review';

/** The records that belong to one entry, each list oldest first. */
export interface EntryRelations {
  audioNotes: AudioNote[];
  followUps: FollowUp[];
  reviews: Review[];
}
