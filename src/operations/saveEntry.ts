import {
  deleteAudioNoteRow,
  upsertAudioNote,
} from '../database/audioNoteRepository';
import type { SqlExecutor } from '../database/Database';
import { deleteDraftRow } from '../database/draftRepository';
import { findEntry, upsertEntry } from '../database/entryRepository';
import {
  deleteFollowUpRow,
  listFollowUps,
  upsertFollowUps,
} from '../database/followUpRepository';
import { addLinks, removeLink } from '../database/linkRepository';
import { updateSearchText } from '../database/searchIndex';
import { listAudioFileNames } from '../domain/audioNote';
import type { DraftTarget } from '../domain/draft';
import { buildEntry, type EntryInput } from '../domain/entry/entryInput';
import { listEntryIssues } from '../domain/entry/entryValidation';
import { createFollowUp, moveFollowUps } from '../domain/followUp/transitions';
import { assertNoIssues } from '../domain/validation';
import { deleteAudioFiles } from './deleteAudioFiles';
import { requestFirstPermission } from './notificationPermission';
import { commitJournalWrite, type OperationContext } from './OperationContext';
import { reconcileFollowUps } from './reconcileFollowUps';

function excludeById<Item extends { id: string }>(
  items: Item[],
  excludedItems: { id: string }[],
): Item[] {
  return items.filter(item => !excludedItems.some(({ id }) => id === item.id));
}

async function writeLinks(
  transaction: SqlExecutor,
  { id, linkedIds, baseline }: EntryInput,
): Promise<void> {
  for (const removedId of baseline.linkedIds.filter(
    linkedId => !linkedIds.includes(linkedId),
  )) {
    await removeLink(transaction, id, removedId);
  }
  await addLinks(
    transaction,
    id,
    linkedIds.filter(linkedId => !baseline.linkedIds.includes(linkedId)),
  );
}

async function writeAudioNotes(
  transaction: SqlExecutor,
  { id: entryId, audioNotes, baseline }: EntryInput,
  now: Date,
): Promise<void> {
  for (const removedNote of excludeById(baseline.audioNotes, audioNotes)) {
    await deleteAudioNoteRow(transaction, removedNote.id);
  }
  for (const note of audioNotes) {
    const isUnchanged = baseline.audioNotes.some(
      ({ id, transcript }) => id === note.id && transcript === note.transcript,
    );
    if (!isUnchanged) {
      await upsertAudioNote(transaction, {
        ...note,
        entryId,
        updatedAt: now.toISOString(),
      });
    }
  }
}

async function writeFollowUps(
  transaction: SqlExecutor,
  input: EntryInput,
  isArchived: boolean,
  now: Date,
): Promise<void> {
  const castAt = new Date(input.occurrence.occurredAt);
  const storedFollowUps = await listFollowUps(transaction, [input.id]);
  const reviewedFollowUps = storedFollowUps.filter(
    ({ state }) => state === 'reviewed',
  );
  const removedInputs = excludeById(input.baseline.followUps, [
    ...input.followUps,
    ...reviewedFollowUps,
  ]);
  const addedInputs = isArchived
    ? []
    : excludeById(input.followUps, [
        ...input.baseline.followUps,
        ...storedFollowUps,
      ]);

  for (const { id } of removedInputs) {
    await deleteFollowUpRow(transaction, id);
  }
  await upsertFollowUps(transaction, [
    ...moveFollowUps(excludeById(storedFollowUps, removedInputs), castAt, now),
    ...addedInputs.map(addedInput =>
      createFollowUp(input.id, addedInput, { castAt, now, countsFrom: 'cast' }),
    ),
  ]);
}

export interface SaveEntryOptions {
  /** Used when the title is blank. */
  defaultTitle: string;
  /** The draft that the save replaces. */
  draftTarget?: DraftTarget;
}

/** Commits an entry with its links, audio notes, follow-ups and search text. It rejects only when nothing was written. */
export async function saveEntry(
  context: OperationContext,
  input: EntryInput,
  { defaultTitle, draftTarget }: SaveEntryOptions,
): Promise<void> {
  const now = context.services.clock.getNow();
  assertNoIssues(listEntryIssues(input, now));

  const { isNewEntry, draftFileNames } = await commitJournalWrite(
    context,
    async transaction => {
      const storedEntry = await findEntry(transaction, input.id);
      const entry = buildEntry(input, { storedEntry, defaultTitle, now });
      await upsertEntry(transaction, entry);
      await writeLinks(transaction, input);
      await writeAudioNotes(transaction, input, now);
      await writeFollowUps(transaction, input, entry.archived, now);
      await updateSearchText(transaction, [entry.id]);
      return {
        isNewEntry: storedEntry === null,
        draftFileNames: draftTarget
          ? await deleteDraftRow(transaction, draftTarget)
          : [],
      };
    },
  );

  if (isNewEntry) {
    context.services.diagnostics.record({
      name: 'entrySaved',
      entryType: input.type,
    });
  }
  await deleteAudioFiles(context, [
    ...listAudioFileNames(input.baseline.audioNotes),
    ...draftFileNames,
  ]);
  if (input.followUps.length > 0) {
    await requestFirstPermission(context);
  }
  if (input.type === 'spell') {
    await reconcileFollowUps(context);
  }
}
