import { corruptArchive } from '../../../test/fakes/fakeArchiver';
import {
  dumpJournal,
  editArchive,
  exportArchive,
  importArchive,
  listTemporaryPaths,
  openSampleJournal,
  openSecondJournal,
  unzipArchive,
  zipArchive,
} from '../../../test/support/backup';
import { addEntry } from '../../../test/support/journal';

const UNUSED_ID = '00000000-0000-4000-8000-000000000000';

let validArchive;
let validTexts;
let context;

beforeAll(async () => {
  validArchive = await exportArchive(await openSampleJournal(9));
  validTexts = await unzipArchive(validArchive);
});

beforeEach(async () => {
  context = await openSecondJournal();
  await addEntry(context, 'note', { body: 'Already here' });
});

/** Expects the error code, an unchanged journal and no plaintext. */
async function expectRefusal(archive, code, options) {
  const expectedDump = dumpJournal(context);
  await expect(importArchive(context, archive, options)).rejects.toMatchObject({
    code,
  });
  expect(dumpJournal(context)).toEqual(expectedDump);
  expect(listTemporaryPaths(context.services)).toEqual([
    'backup-temporary/backup.zip',
  ]);
}

function findAudioFileName() {
  return Object.keys(validTexts).find(name => name.endsWith('.wav'));
}

describe('an unusable archive', () => {
  it('is refused for a wrong passphrase', () =>
    expectRefusal(validArchive, 'wrongPassphrase', {
      passphrase: 'Rowan salt lantern moth',
    }));

  it('is refused for a blank passphrase', () =>
    expectRefusal(validArchive, 'wrongPassphrase', { passphrase: ' ' }));

  it('is refused when it is not a ZIP file', () =>
    expectRefusal(btoa('%PDF-1.7 a document of another kind'), 'notZip'));

  it('is refused when it is truncated', () =>
    expectRefusal(validArchive.slice(0, 2000), 'notZip'));

  it('is refused without a manifest', async () =>
    expectRefusal(await zipArchive({ 'photo.jpg': 'pixels' }), 'foreign'));

  it('is refused without encryption', async () =>
    expectRefusal(await zipArchive(validTexts, ''), 'foreign'));

  it('is refused with the manifest of another app', async () =>
    expectRefusal(
      await zipArchive({ 'manifest.json': '{"version":3}' }),
      'foreign',
    ));

  it('is refused for a newer format', async () =>
    expectRefusal(
      await editArchive(validArchive, ({ manifest }) => (manifest.version = 2)),
      'newerFormat',
    ));

  it('is refused when it would unpack to more than the free space', async () => {
    const archive = await zipArchive({
      ...validTexts,
      padding: '0'.repeat(300_000),
    });
    context.services.files.freeBytes = 200_000;
    await expectRefusal(archive, 'insufficientSpace');
  });

  it('is refused with one corrupt byte', () =>
    expectRefusal(corruptArchive(validArchive), 'damaged'));

  it('is refused when audio differs from its checksum', async () =>
    expectRefusal(
      await zipArchive({ ...validTexts, [findAudioFileName()]: 'noise' }),
      'damaged',
    ));

  it.each([
    ['a chunk', () => 'entries-0.json'],
    ['an audio file', findAudioFileName],
  ])('is refused when it lacks %s', async (_name, getFileName) => {
    const texts = { ...validTexts };
    delete texts[getFileName()];
    await expectRefusal(await zipArchive(texts), 'damaged');
  });
});

describe('record validation', () => {
  /** Passes the first record of each entry type to `edit`. */
  function editRecords(edit) {
    return editArchive(validArchive, ({ records }) =>
      edit(
        Object.fromEntries(
          records.map(record => [record.entry.type, record]).reverse(),
        ),
      ),
    );
  }

  it('accepts a valid edit', async () => {
    const archive = await editRecords(({ note }) => (note.entry.title = 'New'));
    expect((await importArchive(context, archive)).entryCounts.added).toBe(9);
  });

  it.each(
    Object.entries({
      'an id that is not a UUID': ({ note }) => (note.entry.id = '1'),
      'a repeated id': ({ note, dream }) => (note.entry.id = dream.entry.id),
      'an unknown type': ({ note }) => (note.entry.type = 'potion'),
      'a title over the limit': ({ note }) =>
        (note.entry.title = 'a'.repeat(121)),
      'a missing body': ({ note }) => delete note.entry.body,
      'the details of another type': ({ spell, dream }) =>
        (spell.entry.details = dream.entry.details),
      'an impossible date': ({ note }) =>
        (note.entry.occurredAt = '2027-02-30T00:00:00.000Z'),
      'an unknown moon phase': ({ note }) => (note.entry.moon.phase = 'blue'),
      'a path as fileId': ({ voice }) =>
        (voice.audioNotes[0].segments[0].fileId = '../journal'),
      'an unknown extension': ({ voice }) =>
        (voice.audioNotes[0].segments[0].extension = 'sqlite'),
      'a repeated audio file': ({
        voice: {
          audioNotes: [{ segments }],
        },
      }) => segments.push(segments[0]),
      'a relation of another entry': ({ spell, note }) =>
        (spell.reviews[0].entryId = note.entry.id),
      'an unknown followUpId': ({ spell }) =>
        (spell.reviews[0].followUpId = UNUSED_ID),
      'an outcome for too_early': ({ spell }) =>
        (spell.reviews[0].manifested = 'too_early'),
      'reviews on a note': ({ spell }) => (spell.entry.type = 'note'),
      'a cancelled follow-up without a reason': ({ spell }) =>
        (spell.followUps[1].state = 'cancelled'),
    }),
  )('refuses %s', async (_name, edit) =>
    expectRefusal(await editRecords(edit), 'damaged'),
  );
});
