import { createCriteria, listPageTitles } from '../../test/support/browse';
import {
  addEntry,
  addReview,
  countRows,
  loadEntryInput,
  openTestJournal,
  saveInput,
} from '../../test/support/journal';
import { setTimeZone } from '../../test/support/timeZone';
import { createOccurrence } from '../domain/localTime';
import { deleteEntry } from '../operations/deleteEntry';
import { setEntryArchived } from '../operations/setEntryArchived';
import {
  countEntriesByDate,
  loadBrowseCounts,
  loadBrowsePage,
} from './browseRepository';
import { listLinkCandidates } from './linkRepository';

const NEW_MOON_IN_CAPRICORN = '2027-01-07T20:00:00Z';
const FIRST_QUARTER_IN_ARIES = '2027-01-15T20:00:00Z';
const FULL_MOON_IN_CANCER = '2026-12-24T10:00:00Z';
const HOME_TAG = { key: 'home', label: 'Home' };
const WORK_TAG = { key: 'work', label: 'Work' };
const SALT = { key: 'salt', label: 'Salt' };

let context;
beforeEach(async () => {
  context = await openTestJournal();
});

async function addDream(title, occurredAt, fields) {
  return (await addEntry(context, 'dream', { title, occurredAt, ...fields }))
    .entry.id;
}

async function addSaltSpell(title, occurredAt, tags) {
  const details = { ingredients: [{ name: 'Salt', qty: '' }] };
  return (
    await addEntry(context, 'spell', { title, occurredAt, tags, details })
  ).entry.id;
}

async function addMixedEntries() {
  await addSaltSpell('Ward', NEW_MOON_IN_CAPRICORN, ['Home', 'Work']);
  await addDream('Sea', FIRST_QUARTER_IN_ARIES, { tags: ['salt', 'home'] });
  await addEntry(context, 'ritual', {
    title: 'Yule',
    occurredAt: FULL_MOON_IN_CANCER,
  });
  await setEntryArchived(
    context,
    await addSaltSpell('Old ward', FULL_MOON_IN_CANCER, ['home']),
    true,
  );
}

describe('filters', () => {
  beforeEach(addMixedEntries);

  it.each([
    [{}, ['Sea', 'Ward', 'Yule']],
    [{ status: 'archived' }, ['Old ward']],
    [{ types: ['spell', 'ritual'] }, ['Ward', 'Yule']],
    [{ phases: ['full', 'firstQuarter'] }, ['Sea', 'Yule']],
    [{ signs: ['capricorn'] }, ['Ward']],
    [{ tags: [HOME_TAG, WORK_TAG] }, ['Sea', 'Ward']],
    [{ ingredients: [SALT] }, ['Ward']],
    [{ startDate: '2027-01-07' }, ['Sea', 'Ward']],
    [{ endDate: '2027-01-07' }, ['Ward', 'Yule']],
    [{ types: ['dream'], phases: ['new'] }, []],
    [{ searchText: 'salt', tags: [HOME_TAG], endDate: '2027-01-14' }, ['Ward']],
    [
      { searchText: 'salt', status: 'archived', phases: ['full'] },
      ['Old ward'],
    ],
    [{ tags: [{ key: `') OR ("1`, label: '' }] }, []],
  ])('%j selects %j', async (criteriaFields, expected) => {
    expect(await listPageTitles(context, criteriaFields)).toEqual(expected);
  });
});

describe('paging', () => {
  function loadPage(cursor, searchText) {
    return loadBrowsePage(context.database, createCriteria({ searchText }), {
      limit: 2,
      cursor,
    });
  }

  function listTitles(page) {
    return page.summaries.map(({ entry }) => entry.title);
  }

  beforeEach(async () => {
    for (const number of [1, 2, 3, 4]) {
      await addDream(`Hare ${number}`, NEW_MOON_IN_CAPRICORN);
    }
  });

  it.each(['', 'hare'])(
    'returns each entry of one minute once for the search %j',
    async searchText => {
      const firstPage = await loadPage(null, searchText);
      const secondPage = await loadPage(firstPage.nextCursor, searchText);
      expect([firstPage, secondPage].map(listTitles)).toEqual([
        ['Hare 4', 'Hare 3'],
        ['Hare 2', 'Hare 1'],
      ]);
    },
  );

  it('has no cursor after a full last page', async () => {
    const { nextCursor } = await loadPage(null);
    expect((await loadPage(nextCursor)).nextCursor).toBeNull();
  });

  it('continues after the entry at the cursor is deleted', async () => {
    const { summaries, nextCursor } = await loadPage(null);
    await deleteEntry(context, summaries[1].entry.id);
    expect(listTitles(await loadPage(nextCursor))).toEqual([
      'Hare 2',
      'Hare 1',
    ]);
  });

  it.each(['', 'hare'])(
    'selects a page without sorting the matches of %j',
    async searchText => {
      const execute = jest.spyOn(context.database, 'execute');
      await loadPage(1e12, searchText);
      const [sql, parameters] = execute.mock.calls[0];
      const plan = context.services.databaseFile.selectRows(
        `EXPLAIN QUERY PLAN ${sql}`,
        parameters,
      );
      expect(plan.map(({ detail }) => detail).join()).not.toMatch(
        /TEMP B-TREE|SCAN entries/,
      );
    },
  );
});

describe('summaries', () => {
  async function loadFirstSummary(searchText) {
    return (
      await loadBrowsePage(context.database, createCriteria({ searchText }))
    ).summaries[0];
  }

  it('gives the latest rated outcome', async () => {
    const entryId = await addSaltSpell('Ward', NEW_MOON_IN_CAPRICORN, []);
    await addReview(context, entryId, { outcome: 5 });
    await addReview(context, entryId, { outcome: 0 });
    await addReview(context, entryId, {
      outcome: null,
      manifested: 'too_early',
    });
    expect((await loadFirstSummary()).outcome).toBe(0);
  });

  it('quotes the review that matched', async () => {
    const entryId = await addSaltSpell('Ward', NEW_MOON_IN_CAPRICORN, []);
    await addReview(context, entryId, { observations: 'A quiet week.' });
    expect((await loadFirstSummary('quiet')).excerpt).toEqual({
      text: 'A quiet week.',
      matches: [{ start: 2, end: 7 }],
    });
  });
});

describe('loadBrowseCounts', () => {
  function loadCounts(criteriaFields) {
    return loadBrowseCounts(context.database, createCriteria(criteriaFields));
  }

  it('counts active and archived entries', async () => {
    await addMixedEntries();
    expect(await loadCounts()).toEqual({
      total: { active: 3, archived: 1 },
      matching: null,
    });
  });

  it('counts the matches of both statuses', async () => {
    await addMixedEntries();
    expect((await loadCounts({ searchText: 'salt' })).matching).toEqual({
      active: 2,
      archived: 1,
    });
  });

  it('counts an unarchived entry as active', async () => {
    const entryId = await addDream('Sea');
    await setEntryArchived(context, entryId, true);
    await setEntryArchived(context, entryId, false);
    expect((await loadCounts()).total).toEqual({ active: 1, archived: 0 });
  });

  it('counts an entry once after its time is edited', async () => {
    const input = await loadEntryInput(context, await addDream('Sea'));
    await saveInput(context, {
      ...input,
      occurrence: createOccurrence(new Date(0)),
    });
    expect((await loadCounts()).total).toEqual({ active: 1, archived: 0 });
  });
});

it.each(['entry_counts', 'term_counts', 'entry_terms', 'entry_search'])(
  'empties %s when all entries are deleted',
  async table => {
    await addMixedEntries();
    await context.database.execute('DELETE FROM entries');
    expect(countRows(context.services, table)).toBe(0);
  },
);

describe('countEntriesByDate', () => {
  async function countByDate(month, criteriaFields) {
    return Object.fromEntries(
      await countEntriesByDate(
        context.database,
        createCriteria(criteriaFields),
        month,
      ),
    );
  }

  it('applies the search and the date range', async () => {
    await addMixedEntries();
    expect(
      await countByDate('2027-01', {
        searchText: 'salt',
        startDate: '2027-01-08',
      }),
    ).toEqual({ '2027-01-15': 1 });
  });

  it.each(['Pacific/Auckland', 'America/Los_Angeles'])(
    'bounds the month at local midnight in %s',
    async timeZone => {
      setTimeZone(timeZone);
      for (const localTime of [
        '2026-11-30T23:59',
        '2026-12-01T00:00',
        '2026-12-31T23:59',
        '2027-01-01T00:00',
      ]) {
        await addDream('Sea', localTime);
      }
      expect(await countByDate('2026-12')).toEqual({
        '2026-12-01': 1,
        '2026-12-31': 1,
      });
    },
  );

  it('keeps an entry on its own day after travel', async () => {
    setTimeZone('Pacific/Auckland');
    await addDream('Sea', '2027-01-01T08:00');
    setTimeZone('Europe/London');
    expect(await countByDate('2027-01')).toEqual({ '2027-01-01': 1 });
  });

  it('separates the months on each side of sort key 0', async () => {
    await addDream('Before', '1969-12-31T23:59');
    await addDream('After', '1970-01-01T00:00');
    expect(await countByDate('1970-01')).toEqual({ '1970-01-01': 1 });
  });
});

it.each([
  ['America/New_York', '2026-03-07', '2026-03-08', '2026-03-09'],
  ['America/New_York', '2026-10-31', '2026-11-01', '2026-11-02'],
  ['Australia/Sydney', '2026-04-04', '2026-04-05', '2026-04-06'],
])(
  'selects exactly the daylight-saving day in %s that follows %s',
  async (timeZone, previousDate, localDate, nextDate) => {
    setTimeZone(timeZone);
    await addDream('Before', `${previousDate}T23:59`);
    await addDream('First', `${localDate}T00:00`);
    await addDream('Last', `${localDate}T23:59`);
    await addDream('After', `${nextDate}T00:00`);
    expect(
      await listPageTitles(context, {
        startDate: localDate,
        endDate: localDate,
      }),
    ).toEqual(['Last', 'First']);
  },
);

describe('listLinkCandidates', () => {
  async function listCandidateTitles(query) {
    const entries = await listLinkCandidates(context.database, {
      searchText: '',
      type: null,
      excludedIds: [],
      limit: 10,
      ...query,
    });
    return entries.map(({ title }) => title);
  }

  beforeEach(addMixedEntries);

  it.each([
    [{ limit: 2 }, ['Sea', 'Ward']],
    [{ searchText: 'salt' }, ['Sea', 'Ward']],
    [{ searchText: 'salt', type: 'spell' }, ['Ward']],
  ])('%j selects the active entries %j', async (query, expected) => {
    expect(await listCandidateTitles(query)).toEqual(expected);
  });

  it('omits excludedIds', async () => {
    const excludedIds = [await addDream('Hare')];
    expect(await listCandidateTitles({ type: 'dream', excludedIds })).toEqual([
      'Sea',
    ]);
  });
});
