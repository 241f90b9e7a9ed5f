import { findWordsInFile } from '../../test/support/databaseBytes';
import {
  addEntry,
  addReview,
  failStatements,
  openTestJournal,
} from '../../test/support/journal';
import { deleteAllData } from '../operations/deleteAllData';
import { deleteEntry } from '../operations/deleteEntry';
import { compactDatabase } from './compaction';
import { readSettings } from './settingsRepository';

const NOTE_COUNT = 150;
const SPELL_WORDS = [
  'wolfsbane',
  'quicksilver',
  'mandrake',
  'belladonna',
  'hellebore',
];

async function addSpell(context) {
  const [title, intent, name, tag, observations] = SPELL_WORDS;
  const { entry } = await addEntry(context, 'spell', {
    title,
    tags: [tag],
    details: { intent, ingredients: [{ name, qty: '' }] },
  });
  await addReview(context, entry.id, { observations });
  return entry.id;
}

/** Each save adds an FTS5 segment. Adjacent words differ only at the end, so page keys are whole words. */
async function addNotes(context, wordPrefix) {
  const notes = [];
  for (let noteIndex = 0; noteIndex < NOTE_COUNT; noteIndex++) {
    const words = [...'abcdefghijklmnopqrst'].map(
      letter => `${wordPrefix}${noteIndex}${letter}`,
    );
    const { entry } = await addEntry(context, 'note', {
      body: words.join(' '),
    });
    notes.push({ id: entry.id, words });
  }
  return notes;
}

async function openMergedJournal() {
  const context = await openTestJournal();
  const notes = await addNotes(context, 'earlier');
  const spellId = await addSpell(context);
  await addNotes(context, 'later');
  const [{ segmentCount }] = await context.database.execute(
    'SELECT count(DISTINCT segid) AS segmentCount FROM entry_search_idx',
  );
  expect(segmentCount).toBeLessThan(NOTE_COUNT / 4);
  expect(findWordsInFile(context.services, SPELL_WORDS)).toEqual(SPELL_WORDS);
  return { context, notes, spellId };
}

async function readDeletionCount({ database }) {
  return (await readSettings(database)).uncompactedDeletionCount;
}

describe('the bytes of the database file', () => {
  it('lack the words of the only entry once it is deleted', async () => {
    const context = await openTestJournal();
    await deleteEntry(context, await addSpell(context));
    expect(findWordsInFile(context.services, SPELL_WORDS)).toEqual([]);
  });

  it('lack the words of an entry deleted from a merged index', async () => {
    const { context, spellId } = await openMergedJournal();
    await deleteEntry(context, spellId);
    expect(findWordsInFile(context.services, SPELL_WORDS)).toEqual([]);
  });

  it('lack a deleted word that was an FTS5 page key after compaction', async () => {
    const { context, notes } = await openMergedJournal();
    const pageKeys = await context.database.execute(
      'SELECT CAST(substr(term, 2) AS TEXT) AS word FROM entry_search_idx',
    );
    const note = notes.find(({ words }) =>
      pageKeys.some(({ word }) => words.includes(word)),
    );
    await deleteEntry(context, note.id);
    await compactDatabase(context.database);
    expect(findWordsInFile(context.services, note.words)).toEqual([]);
  });

  it('lack every word after Delete all', async () => {
    const { context } = await openMergedJournal();
    await deleteAllData(context);
    expect(
      findWordsInFile(context.services, [...SPELL_WORDS, 'earlier', 'later']),
    ).toEqual([]);
  });
});

describe('compactDatabase', () => {
  it('keeps the remaining entries searchable', async () => {
    const { context, notes, spellId } = await openMergedJournal();
    await deleteEntry(context, notes[0].id);
    await compactDatabase(context.database);
    expect(
      await context.database.execute(
        `SELECT id FROM entry_search JOIN entries ON sort_key = entry_search.rowid
         WHERE entry_search MATCH 'mandrake'`,
      ),
    ).toEqual([{ id: spellId }]);
  });

  it('does not rewrite the file again without a new deletion', async () => {
    const context = await openTestJournal();
    await deleteEntry(context, await addSpell(context));
    await compactDatabase(context.database);
    failStatements(context.services, /^VACUUM/);
    await expect(compactDatabase(context.database)).resolves.toBeUndefined();
  });

  it('stays pending after a failed run', async () => {
    const context = await openTestJournal();
    await deleteEntry(context, await addSpell(context));
    failStatements(context.services, /^VACUUM/);
    await expect(compactDatabase(context.database)).rejects.toThrow();
    expect(await readDeletionCount(context)).toBeGreaterThan(0);
  });

  it('stays pending when an entry is deleted during the run', async () => {
    const context = await openTestJournal();
    await deleteEntry(context, await addSpell(context));
    const spellId = await addSpell(context);
    await Promise.all([
      compactDatabase(context.database),
      deleteEntry(context, spellId),
    ]);
    expect(await readDeletionCount(context)).toBeGreaterThan(0);
  });
});
