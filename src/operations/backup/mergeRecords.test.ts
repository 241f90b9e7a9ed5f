import { millisecondsInMinute } from 'date-fns/constants';
import {
  createAudioNoteInput,
  dumpJournal,
  openSecondJournal,
  transferJournal,
} from '../../../test/support/backup';
import {
  addEntry,
  addReview,
  createOffsetInput,
  loadEntryInput,
  openTestJournal,
  saveInput,
} from '../../../test/support/journal';
import { findEntryRecord } from '../../database/entryRecord';
import { postponeFollowUp, skipFollowUp } from '../deferFollowUp';
import { deleteEntry } from '../deleteEntry';
import { reconcileFollowUps } from '../reconcileFollowUps';
import { setEntryArchived } from '../setEntryArchived';

// Both journals start with the same spell, cast at 21:00 with a follow-up at 22:00.
let source;
let destination;
let spellId;
let followUpId;

beforeEach(async () => {
  source = await openTestJournal();
  destination = await openSecondJournal();
  const { entry, followUps } = await addEntry(source, 'spell', {
    title: 'Original',
    followUpMinutes: [60],
    audioNotes: [await createAudioNoteInput(source, 'spell audio')],
  });
  spellId = entry.id;
  followUpId = followUps[0].id;
  await transferJournal(source, destination);
  await advanceClocks(1);
});

async function advanceClocks(minuteCount) {
  for (const context of [source, destination]) {
    context.services.clock.advanceTime(minuteCount * millisecondsInMinute);
    await reconcileFollowUps(context);
  }
}

async function editSpell(context, changes) {
  const input = await loadEntryInput(context, spellId);
  await saveInput(context, { ...input, ...changes });
  await advanceClocks(1);
}

async function addFollowUp(context, offsetMinutes) {
  const { followUps } = await loadEntryInput(context, spellId);
  await editSpell(context, {
    followUps: [...followUps, createOffsetInput(context, offsetMinutes)],
  });
}

async function restoreRecord(entryId = spellId) {
  await transferJournal(source, destination);
  return findEntryRecord(destination.database, entryId);
}

function readAudio({ segments }) {
  return destination.services.files.readText(`audio/${segments[0].fileName}`);
}

describe('merging by id', () => {
  it('takes an entry that is newer in the backup', async () => {
    await editSpell(destination, { title: 'Older' });
    await editSpell(source, { title: 'Newer' });
    expect((await restoreRecord()).entry.title).toBe('Newer');
  });

  it('keeps an entry that is newer in the journal', async () => {
    await editSpell(source, { title: 'Older' });
    await editSpell(destination, { title: 'Newer' });
    expect((await restoreRecord()).entry.title).toBe('Newer');
  });

  it('indexes the text of both sides', async () => {
    await addReview(source, spellId, { observations: 'Mugwort' });
    await editSpell(destination, { title: 'Yarrow' });
    await restoreRecord();
    expect(
      await destination.database.execute(
        "SELECT rowid FROM entry_search WHERE entry_search MATCH 'mugwort yarrow'",
      ),
    ).toHaveLength(1);
  });

  it('takes a newer transcript from an older entry', async () => {
    const [note] = (await loadEntryInput(source, spellId)).audioNotes;
    await editSpell(source, {
      audioNotes: [{ ...note, transcript: 'Edited' }],
    });
    await editSpell(destination, { title: 'Newer' });
    expect(await restoreRecord()).toMatchObject({
      entry: { title: 'Newer' },
      audioNotes: [{ transcript: 'Edited' }],
    });
  });

  it('does not reopen a follow-up that was skipped after the backup', async () => {
    await advanceClocks(60);
    await skipFollowUp(destination, followUpId);
    expect((await restoreRecord()).followUps).toMatchObject([
      { state: 'cancelled', cancelReason: 'skipped' },
    ]);
  });

  it('unions links', async () => {
    const fields = { body: 'Linked', linkedIds: [spellId] };
    const first = await addEntry(source, 'note', fields);
    const second = await addEntry(destination, 'note', fields);
    expect((await restoreRecord()).entry.linkedIds.sort()).toEqual(
      [first.entry.id, second.entry.id].sort(),
    );
  });

  it('brings back an entry that was deleted after the backup', async () => {
    await deleteEntry(destination, spellId);
    await restoreRecord();
    expect(dumpJournal(destination)).toEqual(dumpJournal(source));
  });
});

describe('follow-up invariants', () => {
  it('cancels a restored follow-up of a spell that is archived in the journal', async () => {
    await addFollowUp(source, 120);
    await setEntryArchived(destination, spellId, true);
    expect((await restoreRecord()).followUps).toMatchObject([
      { cancelReason: 'archived' },
      { cancelReason: 'archived' },
    ]);
  });

  it('cancels the notifications of a spell that is archived in the backup', async () => {
    await addFollowUp(destination, 120);
    await setEntryArchived(source, spellId, true);
    await restoreRecord();
    expect(
      await destination.services.scheduler.listPendingNotificationIds(),
    ).toEqual([]);
  });

  it('reschedules a follow-up when the active version of its spell wins', async () => {
    await setEntryArchived(source, spellId, true);
    await advanceClocks(1);
    await editSpell(destination, { title: 'Newer' });
    expect((await restoreRecord()).followUps).toMatchObject([
      { state: 'scheduled', cancelReason: null },
    ]);
  });

  it('moves a restored follow-up with the winning cast time', async () => {
    await addFollowUp(source, 120);
    await editSpell(destination, {
      occurrence: {
        occurredAt: '2027-01-15T21:30:00.000Z',
        utcOffsetMinutes: 0,
      },
    });
    expect((await restoreRecord()).followUps).toMatchObject([
      { dueAt: '2027-01-15T22:30:00.000Z' },
      { dueAt: '2027-01-15T23:30:00.000Z' },
    ]);
  });

  it('completes a postponed follow-up that a restored review refers to', async () => {
    await advanceClocks(60);
    const { entry } = await addReview(source, spellId);
    await advanceClocks(1);
    await postponeFollowUp(
      destination,
      followUpId,
      createOffsetInput(destination, 60),
      new Date(entry.occurredAt),
    );
    expect(await restoreRecord()).toMatchObject({
      followUps: [{ id: followUpId, state: 'reviewed' }],
      reviews: [{ followUpId }],
    });
  });

  it('makes no further change when a corrected merge is repeated', async () => {
    await addFollowUp(source, 120);
    await setEntryArchived(destination, spellId, true);
    await restoreRecord();
    const { entryCounts } = await transferJournal(source, destination);
    expect(entryCounts).toEqual({ added: 0, updated: 0, unchanged: 1 });
  });
});

describe('id conflicts', () => {
  async function expectConflict() {
    const expectedDump = dumpJournal(destination);
    await expect(restoreRecord()).rejects.toMatchObject({ code: 'conflict' });
    expect(dumpJournal(destination)).toEqual(expectedDump);
  }

  it('refuses an entry id that has another type', async () => {
    const { entry } = await addEntry(source, 'dream', { body: 'Dream' });
    await addEntry(destination, 'spell', { id: entry.id });
    await expectConflict();
  });

  it('refuses a review id that belongs to another entry', async () => {
    const { reviews } = await addReview(source, spellId);
    const { entry } = await addEntry(destination, 'spell');
    await addReview(destination, entry.id, { id: reviews[0].id });
    await expectConflict();
  });
});

describe('audio files', () => {
  /** Returns a backup-only entry, and an unsaved note in the destination that has the same file name. */
  async function createNameCollision() {
    const note = await createAudioNoteInput(source, 'backup audio');
    const { entry } = await addEntry(source, 'voice', { audioNotes: [note] });
    const localNote = await createAudioNoteInput(
      destination,
      'local audio',
      note.segments[0].fileName,
    );
    return { entryId: entry.id, localNote };
  }

  it('renames a file whose name another note has', async () => {
    const { entryId, localNote } = await createNameCollision();
    await addEntry(destination, 'voice', { audioNotes: [localNote] });
    const { audioNotes } = await restoreRecord(entryId);
    expect(await readAudio(audioNotes[0])).toBe('backup audio');
    expect(await readAudio(localNote)).toBe('local audio');
  });

  it('renames a file whose name an unsaved recording has', async () => {
    const { entryId, localNote } = await createNameCollision();
    const { audioNotes } = await restoreRecord(entryId);
    expect(await readAudio(audioNotes[0])).toBe('backup audio');
    expect(await readAudio(localNote)).toBe('local audio');
  });

  it('replaces a file that the phone has lost', async () => {
    await destination.services.files.deletePath('audio');
    const { audioNotes } = await restoreRecord();
    expect(await readAudio(audioNotes[0])).toBe('spell audio');
  });
});
