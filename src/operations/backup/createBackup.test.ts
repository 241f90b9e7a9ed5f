import {
  createAudioNoteInput,
  exportArchive,
  listTemporaryPaths,
  openSampleJournal,
  PASSPHRASE,
  unzipArchive,
} from '../../../test/support/backup';
import {
  addEntry,
  failStatements,
  openTestJournal,
  START_TIME,
} from '../../../test/support/journal';
import { readSettings } from '../../database/settingsRepository';
import { runStartupTasks } from '../runStartupTasks';
import { createBackup, saveBackup } from './createBackup';

describe('createBackup', () => {
  it('encrypts every file of the archive', async () => {
    const context = await openSampleJournal(9);
    const { archivePath } = await createBackup(context, PASSPHRASE);
    expect(
      await context.services.backup.archiver.listFiles(archivePath),
    ).toMatchObject([
      { name: 'manifest.json', isEncrypted: true },
      { name: 'entries-0.json', isEncrypted: true },
      { name: expect.stringMatching(/\.wav$/), isEncrypted: true },
    ]);
  });

  it('leaves only the archive in the temporary directory', async () => {
    const context = await openSampleJournal(9);
    await createBackup(context, PASSPHRASE);
    expect(listTemporaryPaths(context.services)).toEqual([
      'backup-temporary/Evenfall-2027-01-15.zip',
    ]);
  });

  it('splits a long journal into bounded chunks', async () => {
    const texts = await unzipArchive(
      await exportArchive(await openSampleJournal(200)),
    );
    expect(JSON.parse(texts['manifest.json']).chunkCount).toBeGreaterThan(3);
    expect(
      Math.max(...Object.values(texts).map(text => text.length)),
    ).toBeLessThan(70_000);
  });

  it('omits a recording that no entry refers to', async () => {
    const context = await openTestJournal();
    await createAudioNoteInput(context, 'draft audio');
    const texts = await unzipArchive(await exportArchive(context));
    expect(Object.keys(texts)).toEqual(['manifest.json', 'entries-0.json']);
  });

  it('counts the audio files that the phone no longer has', async () => {
    const context = await openTestJournal();
    const note = await createAudioNoteInput(context, 'audio');
    await addEntry(context, 'voice', { audioNotes: [note] });
    await context.services.files.deletePath('audio');
    expect(await createBackup(context, PASSPHRASE)).toMatchObject({
      missingAudioFileCount: 1,
    });
  });

  it('refuses when the archive would exceed the free space', async () => {
    const context = await openTestJournal();
    const note = await createAudioNoteInput(context, 'a'.repeat(50_000));
    await addEntry(context, 'voice', { audioNotes: [note] });
    context.services.files.freeBytes = 40_000;
    await expect(createBackup(context, PASSPHRASE)).rejects.toMatchObject({
      code: 'insufficientSpace',
    });
  });

  it('refuses a passphrase that iOS could not use', async () => {
    await expect(
      createBackup(await openTestJournal(), 'a'.repeat(129)),
    ).rejects.toThrow('tooLong');
  });

  it.each(['exporting', 'hashing', 'encrypting'])(
    'deletes the plaintext when aborted while %s',
    async abortedStage => {
      const context = await openSampleJournal(9);
      const controller = new AbortController();
      await expect(
        createBackup(context, PASSPHRASE, {
          signal: controller.signal,
          onProgress: stage => stage === abortedStage && controller.abort(),
        }),
      ).rejects.toThrow();
      expect(listTemporaryPaths(context.services)).toEqual([]);
    },
  );

  it('keeps the screen on only while it runs', async () => {
    const context = await openSampleJournal(9);
    const { activeReasons } = context.services.keepAwake;
    const observedStates = new Set();
    await createBackup(context, PASSPHRASE, {
      onProgress: () => observedStates.add(activeReasons.has('backup')),
    });
    expect([...observedStates]).toEqual([true]);
    expect(activeReasons.size).toBe(0);
  });

  it('has its plaintext deleted at the launch after a kill', async () => {
    const context = await openSampleJournal(9);
    const { services } = context;
    await new Promise(resolve => {
      services.backup.archiver.createArchive = () =>
        new Promise(() => resolve());
      createBackup(context, PASSPHRASE);
    });
    expect(listTemporaryPaths(services)).toHaveLength(2);
    await runStartupTasks(await openTestJournal(services));
    expect(listTemporaryPaths(services)).toEqual([]);
  });
});

describe('saveBackup', () => {
  let context;
  let backup;
  beforeEach(async () => {
    context = await openSampleJournal(2);
    backup = await createBackup(context, PASSPHRASE);
  });

  it('sets lastBackupAt', async () => {
    await saveBackup(context, backup);
    expect((await readSettings(context.database)).lastBackupAt).toBe(
      START_TIME,
    );
  });

  it.each(['cancel', 'fail'])(
    'keeps lastBackupAt when the dialog outcome is %s',
    async outcome => {
      context.services.backup.documentPicker.outcome = outcome;
      await Promise.allSettled([saveBackup(context, backup)]);
      expect((await readSettings(context.database)).lastBackupAt).toBeNull();
    },
  );

  it('reports a saved file when lastBackupAt cannot be written', async () => {
    failStatements(context.services, /INTO settings/);
    expect(await saveBackup(context, backup)).toBe(true);
  });

  it('tells the lock about the system dialog', async () => {
    const changes = [];
    context.events.systemUiChanged.subscribe(change => changes.push(change));
    await saveBackup(context, backup);
    expect(changes).toEqual(['opened', 'closed']);
  });
});
