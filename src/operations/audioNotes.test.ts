import {
  addEntry,
  countRows,
  failStatements,
  openTestJournal,
} from '../../test/support/journal';
import { buildMatchQuery } from '../domain/searchText';
import {
  attachAudioNotes,
  deleteAudioNote,
  updateTranscript,
} from './audioNotes';
import { deleteOrphanAudioFiles } from './deleteAudioFiles';
import { deleteEntry } from './deleteEntry';

async function openJournalWithNote() {
  const context = await openTestJournal();
  const { entry } = await addEntry(context, 'spell');
  const note = {
    id: 'note',
    entryId: entry.id,
    segments: [{ fileName: 'a.wav', durationSec: 4 }],
    transcript: 'rosemary smoke',
    createdAt: entry.createdAt,
  };
  context.services.files.contents.set('audio/a.wav', '4');
  await attachAudioNotes(context, entry.id, [note]);
  return { context, note };
}

async function countMatches({ database }, searchText) {
  const rows = await database.execute(
    'SELECT rowid FROM entry_search WHERE entry_search MATCH ?',
    [buildMatchQuery(searchText)],
  );
  return rows.length;
}

it('makes an attached transcript searchable', async () => {
  const { context } = await openJournalWithNote();
  expect(await countMatches(context, 'rosemary')).toBe(1);
});

it('makes an edited transcript searchable', async () => {
  const { context, note } = await openJournalWithNote();
  await updateTranscript(context, note, 'for the Mórrígan');
  expect(await countMatches(context, 'morr')).toBe(1);
});

it('removes a deleted note from the search text', async () => {
  const { context, note } = await openJournalWithNote();
  await deleteAudioNote(context, note);
  expect(await countMatches(context, 'rosemary')).toBe(0);
});

it('rejects a transcript over the limit', async () => {
  const { context, note } = await openJournalWithNote();
  await expect(
    updateTranscript(context, note, 'a'.repeat(20_001)),
  ).rejects.toThrow('tooLong');
});

it('ignores a transcript for a deleted entry', async () => {
  const { context, note } = await openJournalWithNote();
  await deleteEntry(context, note.entryId);
  await updateTranscript(context, note, 'late autosave');
  expect(countRows(context.services, 'audio_notes')).toBe(0);
});

it('keeps the file when deleting the note fails', async () => {
  const { context, note } = await openJournalWithNote();
  failStatements(context.services, /entry_search/);
  await expect(deleteAudioNote(context, note)).rejects.toThrow();
  expect(await context.services.files.exists('audio/a.wav')).toBe(true);
});

it('deletes the recognizer’s temporary files with the orphans', async () => {
  const { context } = await openJournalWithNote();
  const { recognizer } = context.services.voice;
  recognizer.hasTemporaryFiles = true;
  await deleteOrphanAudioFiles(context);
  expect(recognizer.hasTemporaryFiles).toBe(false);
});
