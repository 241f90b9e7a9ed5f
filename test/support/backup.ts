import { createHash } from 'node:crypto';
import { insertSampleJournal } from '../../dev/sampleJournal/insertSampleJournal';
import { createBackup } from '../../src/operations/backup/createBackup';
import { pickBackup } from '../../src/operations/backup/pickBackup';
import { restoreBackup } from '../../src/operations/backup/restoreBackup';
import { reconcileFollowUps } from '../../src/operations/reconcileFollowUps';
import { AUDIO_DIRECTORY, getAudioPath } from '../../src/services/FileStore';
import { FakeArchiver } from '../fakes/fakeArchiver';
import { FakeFileStore } from '../fakes/fakeFileStore';
import { createTestServices, openTestJournal } from './journal';

export const PASSPHRASE = 'rowan salt lantern moth';

const JOURNAL_QUERIES = [
  'SELECT * FROM entries ORDER BY sort_key',
  'SELECT * FROM entry_contents ORDER BY entry_id',
  'SELECT * FROM entry_links ORDER BY entry_id, linked_id',
  'SELECT * FROM entry_terms ORDER BY entry_id, kind, key',
  'SELECT kind, key, entry_count FROM term_counts ORDER BY kind, key',
  'SELECT rowid, * FROM entry_search ORDER BY rowid',
  'SELECT * FROM follow_ups ORDER BY id',
  'SELECT * FROM reviews ORDER BY id',
  'SELECT * FROM audio_notes ORDER BY id',
  'SELECT * FROM audio_segments ORDER BY file_name',
];

/** Returns every row and audio file of the journal, read without the app's code. */
export function dumpJournal({ services: { databaseFile, files } }) {
  return {
    tables: JOURNAL_QUERIES.map(sql => databaseFile.selectRows(sql)),
    audioFiles: [...files.contents]
      .filter(([path]) => path.startsWith(`${AUDIO_DIRECTORY}/`))
      .sort(),
  };
}

export function listTemporaryPaths({ files }) {
  return [...files.contents.keys()].filter(path => path.startsWith('backup'));
}

/** Opens an empty journal whose ids differ from those of `openTestJournal()`. */
export function openSecondJournal() {
  return openTestJournal(createTestServices({ seed: 2 }));
}

/** From 9 entries onward the journal has every entry type. */
export async function openSampleJournal(entryCount) {
  const context = await openTestJournal();
  await insertSampleJournal(context.database, context.services, {
    entryCount,
    entriesPerDay: 0.5,
    seed: 7,
  });
  await reconcileFollowUps(context);
  return context;
}

/** Writes an audio file and returns a note that refers to it. */
export async function createAudioNoteInput(
  { services: { clock, files, random } },
  audioText,
  fileName = `${random.createId()}.m4a`,
) {
  await files.createDirectory(AUDIO_DIRECTORY);
  await files.writeText(getAudioPath(fileName), audioText);
  return {
    id: random.createId(),
    segments: [{ fileName, durationSec: 4.5 }],
    transcript: 'The owl called twice.',
    createdAt: clock.getNow().toISOString(),
  };
}

/** Returns a backup of the journal as base64. */
export async function exportArchive(context, passphrase = PASSPHRASE) {
  const { archivePath } = await createBackup(context, passphrase);
  return context.services.files.readText(archivePath);
}

/** Picks and restores a base64 archive, as the screen does. */
export async function importArchive(
  context,
  archive,
  { passphrase = PASSPHRASE, ...options } = {},
) {
  context.services.backup.documentPicker.addDocument('Backup.zip', archive);
  const { archivePath } = await pickBackup(context);
  return restoreBackup(context, archivePath, passphrase, options);
}

/** Restores a backup of `source` into `destination`. */
export async function transferJournal(source, destination) {
  return importArchive(destination, await exportArchive(source));
}

/** Returns the text of each file in a base64 archive, by name. */
export async function unzipArchive(archive) {
  const files = new FakeFileStore();
  await files.writeText('archive.zip', archive);
  await new FakeArchiver(files).extractFiles('archive.zip', 'output', {
    password: PASSPHRASE,
  });
  return Object.fromEntries(
    (await files.listFileNames('output')).map(name => [
      name,
      files.contents.get(`output/${name}`),
    ]),
  );
}

export async function zipArchive(textsByName, password = PASSPHRASE) {
  const files = new FakeFileStore();
  for (const [name, text] of Object.entries(textsByName)) {
    await files.writeText(name, text);
  }
  await new FakeArchiver(files).createArchive(
    'archive.zip',
    Object.keys(textsByName),
    { password },
  );
  return files.readText('archive.zip');
}

/** Returns a copy of an archive after `edit` has mutated its manifest or the records of its first chunk. */
export async function editArchive(archive, edit) {
  const texts = await unzipArchive(archive);
  const manifest = JSON.parse(texts['manifest.json']);
  const records = JSON.parse(texts['entries-0.json']);
  edit({ manifest, records });
  const chunkText = JSON.stringify(records);
  manifest.checksums['entries-0.json'] = createHash('sha256')
    .update(chunkText)
    .digest('hex');
  return zipArchive({
    ...texts,
    'manifest.json': JSON.stringify(manifest),
    'entries-0.json': chunkText,
  });
}
