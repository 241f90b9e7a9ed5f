import type { EntryType } from './entry/entry';

/** Identifies the form that a draft belongs to. An absent id means a new record. */
export type DraftTarget =
  | { kind: 'entry'; entryType: EntryType; entryId?: string }
  | { kind: 'review'; entryId: string; reviewId?: string }
  | { kind: 'voiceNote'; entryId: string };

export interface Draft<Values> {
  target: DraftTarget;
  values: Values;
  /** Recordings that `values` refers to. Discarding the draft deletes those that no entry uses. */
  audioFileNames: string[];
  updatedAt: string;
}

export function getDraftKey(target: DraftTarget): string {
  switch (target.kind) {
    case 'entry':
      return `entry:${target.entryId ?? target.entryType}`;
    case 'review':
      return `review:${target.reviewId ?? target.entryId}`;
    case 'voiceNote':
      return `voiceNote:${target.entryId}`;
  }
}
