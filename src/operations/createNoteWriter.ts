import { upsertDraft } from '../database/draftRepository';
import { listAudioFileNames } from '../domain/audioNote';
import type { DraftTarget } from '../domain/draft';
import type { EntryInput } from '../domain/entry/entryInput';
import { listEntryIssues } from '../domain/entry/entryValidation';
import { createTaskQueue } from '../services/taskQueue';
import { deleteEntry } from './deleteEntry';
import { discardDraft } from './discardDraft';
import { commitJournalWrite, type OperationContext } from './OperationContext';
import { saveEntry } from './saveEntry';

export type NoteInput = EntryInput<'note'>;

/** `empty`: a new note has no content, so nothing is stored. `draft`: the note is over a limit, so a draft holds it. */
export type NoteWriteResult = 'empty' | 'saved' | 'draft';

type WriteNote = (
  values: NoteInput,
  defaultTitle: string,
) => Promise<NoteWriteResult>;

function isEmptyNote({
  title,
  body,
  tags,
  linkedIds,
  audioNotes,
}: NoteInput): boolean {
  return (
    [title, body, ...tags].every(text => text.trim() === '') &&
    linkedIds.length === 0 &&
    audioNotes.length === 0
  );
}

/** Returns a function that stores successive versions of one quick note, in call order. */
export function createNoteWriter(
  context: OperationContext,
  initialValues: NoteInput,
  initialDraftTarget: DraftTarget,
): WriteNote {
  const enqueueTask = createTaskQueue();
  const isNewNote = initialDraftTarget.entryId === undefined;
  // Both follow the stored entry: `baseline` holds its attachments, and `draftTarget` its id.
  let baseline = initialValues.baseline;
  let draftTarget = initialDraftTarget;

  async function deleteNote(): Promise<void> {
    await (draftTarget.entryId === undefined
      ? discardDraft(context, draftTarget)
      : deleteEntry(context, draftTarget.entryId));
    baseline = initialValues.baseline;
    draftTarget = initialDraftTarget;
  }

  function saveDraft(values: NoteInput): Promise<void> {
    return commitJournalWrite(context, transaction =>
      upsertDraft(transaction, {
        target: draftTarget,
        values: { ...values, baseline },
        audioFileNames: listAudioFileNames(values.audioNotes),
        updatedAt: context.services.clock.getNow().toISOString(),
      }),
    );
  }

  async function saveNote(
    values: NoteInput,
    defaultTitle: string,
  ): Promise<void> {
    await saveEntry(
      context,
      { ...values, baseline },
      { defaultTitle, draftTarget },
    );
    baseline = {
      ...baseline,
      linkedIds: values.linkedIds,
      audioNotes: values.audioNotes,
    };
    draftTarget = { ...draftTarget, entryId: values.id };
  }

  return (values, defaultTitle) =>
    enqueueTask(async () => {
      if (isNewNote && isEmptyNote(values)) {
        await deleteNote();
        return 'empty';
      }
      if (listEntryIssues(values, context.services.clock.getNow()).length > 0) {
        await saveDraft(values);
        return 'draft';
      }
      await saveNote(values, defaultTitle);
      return 'saved';
    });
}
