import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import {
  createAudioNoteInput,
  dumpJournal,
  exportArchive,
  importArchive,
  listTemporaryPaths,
  openSampleJournal,
  openSecondJournal,
  transferJournal,
} from '../../../test/support/backup';
import {
  addEntry,
  addReview,
  countRows,
  openTestJournal,
} from '../../../test/support/journal';
import { listEntryRecordPage } from '../../database/entryRecord';
import { readSettings } from '../../database/settingsRepository';
import { LIMITS } from '../../domain/validation';
import { updateSettings } from '../updateSettings';

async function expectEqualAfterTransfer(source) {
  const destination = await openSecondJournal();
  await transferJournal(source, destination);
  expect(dumpJournal(destination)).toEqual(dumpJournal(source));
}

describe('restoring into an empty journal', () => {
  it('reproduces every entry type with its relations, audio and search text', async () => {
    await expectEqualAfterTransfer(await openSampleJournal(128));
  });

  it('accepts the backup of an empty journal', async () => {
    await expectEqualAfterTransfer(await openTestJournal());
  });

  it('reproduces a spell that is at every limit', async () => {
    const source = await openTestJournal();
    const label = '🌙'.repeat(LIMITS.labelLength);
    const { entry } = await addEntry(source, 'spell', {
      title: 'e\u0301'.repeat(LIMITS.titleLength),
      body: '満'.repeat(LIMITS.bodyLength),
      tags: Array.from({ length: LIMITS.tagCount }, (_, index) => `t${index}`),
      followUpMinutes: [1, 525_600],
      details: {
        ingredients: Array(LIMITS.ingredientCount).fill({
          name: label,
          qty: label,
        }),
        steps: Array(LIMITS.stepCount).fill('"'.repeat(LIMITS.paragraphLength)),
      },
    });
    await addReview(source, entry.id, { manifested: 'too_early' });
    await expectEqualAfterTransfer(source);
  });

  it('reproduces arbitrary text and dates', async () => {
    const source = await openTestJournal();
    const text = fc.string({ unit: 'binary' });
    const fields = fc.record({
      title: text,
      body: fc.string({ unit: 'binary-ascii', size: 'medium' }),
      tags: fc.array(text),
      occurredAt: fc.date({
        min: new Date('1800-01-01'),
        max: new Date('2200-01-01'),
        noInvalidDate: true,
      }),
    });
    for (const entryFields of fc.sample(fields, { numRuns: 120, seed: 1 })) {
      await addEntry(source, 'dream', entryFields);
    }
    await expectEqualAfterTransfer(source);
  });

  it('keeps the order of more entries in one minute than fit a page', async () => {
    const source = await openTestJournal();
    for (let index = 0; index < 60; index++) {
      await addEntry(source, 'note', { body: `Note ${index}` });
    }
    await expectEqualAfterTransfer(source);
  });

  it('reproduces an audio note whose file was missing', async () => {
    const source = await openTestJournal();
    const note = await createAudioNoteInput(source, 'audio');
    await addEntry(source, 'voice', { audioNotes: [note] });
    await source.services.files.deletePath('audio');
    await expectEqualAfterTransfer(source);
  });

  it('schedules the restored follow-ups', async () => {
    const source = await openTestJournal();
    const { followUps } = await addEntry(source, 'spell', {
      followUpMinutes: [60],
    });
    const destination = await openSecondJournal();
    await transferJournal(source, destination);
    expect(
      await destination.services.scheduler.listPendingNotificationIds(),
    ).toEqual([followUps[0].id]);
  });

  it('imports neither premium nor the lock', async () => {
    const source = await openSampleJournal(2);
    await updateSettings(source, { premium: true, lockEnabled: true });
    const destination = await openSecondJournal();
    await transferJournal(source, destination);
    expect(await readSettings(destination.database)).toMatchObject({
      premium: false,
      lockEnabled: false,
    });
  });

  it('accepts the passphrase from another keyboard', async () => {
    const archive = await exportArchive(
      await openSampleJournal(2),
      'Mórrígan’s 満月 13',
    );
    const { entryCounts } = await importArchive(
      await openSecondJournal(),
      archive,
      { passphrase: "Mo\u0301rri\u0301gan's　満月 １３ " },
    );
    expect(entryCounts.added).toBe(2);
  });

  it('leaves no plaintext behind', async () => {
    const destination = await openSecondJournal();
    await transferJournal(await openSampleJournal(9), destination);
    expect(listTemporaryPaths(destination.services)).toEqual([
      'backup-temporary/backup.zip',
    ]);
  });

  it('opens the fixture of format 1', async () => {
    const context = await openTestJournal();
    await importArchive(
      context,
      readFileSync('test/fixtures/backup/format-1.zip', 'base64'),
      { passphrase: 'Mórrígan’s 満月 lantern' },
    );
    const records = await listEntryRecordPage(context.database, null, 10);
    expect(records.map(({ entry }) => entry.type)).toEqual([
      'spell',
      'ritual',
      'dream',
      'sigil',
      'tarot',
      'note',
      'voice',
    ]);
    const [spell, , , , tarot, , voice] = records;
    expect(spell).toMatchObject({
      entry: { title: 'Honey jar', linkedIds: [tarot.entry.id] },
      followUps: [{ state: 'reviewed' }, { state: 'scheduled' }],
      reviews: [{ outcome: 4, observations: 'They rang back.' }],
    });
    const [{ fileName }] = voice.audioNotes[0].segments;
    expect(await context.services.files.readText(`audio/${fileName}`)).toBe(
      'fixture audio',
    );
  });
});

describe('restoring a backup twice', () => {
  it('turns 2 entries and a backup of 100 into 102', async () => {
    const archive = await exportArchive(await openSampleJournal(100));
    const destination = await openSecondJournal();
    await addEntry(destination, 'note', { body: 'First' });
    await addEntry(destination, 'dream', { body: 'Second' });
    await importArchive(destination, archive);
    await importArchive(destination, archive);
    expect(countRows(destination.services, 'entries')).toBe(102);
  });

  it('changes nothing the second time', async () => {
    const source = await openSampleJournal(30);
    const destination = await openSecondJournal();
    await transferJournal(source, destination);
    const { entryCounts } = await transferJournal(source, destination);
    expect(entryCounts).toEqual({ added: 0, updated: 0, unchanged: 30 });
    expect(dumpJournal(destination)).toEqual(dumpJournal(source));
  });
});
