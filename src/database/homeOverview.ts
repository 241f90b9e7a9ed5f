import type { Entry } from '../domain/entry/entry';
import type { FollowUp } from '../domain/followUp/followUp';
import type { SqlExecutor } from './Database';
import { listDraftSummaries, type DraftSummary } from './draftRepository';
import { hasEntries, listEntriesByIds } from './entryRepository';
import {
  countDueSpells,
  listDueFollowUps,
  listScheduledFollowUps,
} from './followUpRepository';

/** Counting stops here, so Home's load time does not grow with a backlog. */
export const MAX_DUE_COUNT = 50;

export interface SpellFollowUp {
  followUp: FollowUp;
  spell: Entry;
}

export interface HomeOverview {
  hasEntries: boolean;
  /** Due follow-ups, latest first, then scheduled ones, earliest first. */
  followUps: SpellFollowUp[];
  hasMoreFollowUps: boolean;
  dueCount: number;
  drafts: DraftSummary[];
}

/** `followUpLimit` applies to due and to scheduled follow-ups separately. */
export async function loadHomeOverview(
  executor: SqlExecutor,
  followUpLimit: number,
): Promise<HomeOverview> {
  const groups = [
    await listDueFollowUps(executor, followUpLimit + 1),
    await listScheduledFollowUps(executor, followUpLimit + 1),
  ];
  const followUps = groups.flatMap(group => group.slice(0, followUpLimit));
  const spells = await listEntriesByIds(
    executor,
    followUps.map(({ entryId }) => entryId),
  );
  return {
    hasEntries: await hasEntries(executor),
    followUps: followUps.flatMap(followUp => {
      const spell = spells.find(({ id }) => id === followUp.entryId);
      return spell ? [{ followUp, spell }] : [];
    }),
    hasMoreFollowUps: groups.some(group => group.length > followUpLimit),
    dueCount: await countDueSpells(executor, MAX_DUE_COUNT),
    drafts: await listDraftSummaries(executor),
  };
}
