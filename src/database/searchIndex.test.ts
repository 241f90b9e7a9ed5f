import { listPageTitles } from '../../test/support/browse';
import {
  addEntry,
  addReview,
  failStatements,
  loadEntryInput,
  openTestJournal,
  saveInput,
} from '../../test/support/journal';
import { createOccurrence } from '../domain/localTime';
import { deleteEntry } from '../operations/deleteEntry';

let context;
beforeEach(async () => {
  context = await openTestJournal();
});

async function hasMatch(searchText) {
  return (await listPageTitles(context, { searchText })).length > 0;
}

async function addDream(body) {
  return (await addEntry(context, 'dream', { body })).entry.id;
}

async function editEntry(entryId, changes) {
  await saveInput(context, {
    ...(await loadEntryInput(context, entryId)),
    ...changes,
  });
}

describe('matching', () => {
  it.each([
    ['morr', 'Mórrígan'],
    ['MÓRR', 'morrigan'],
    ["dragon's", 'dragon’s blood'],
    ['dragons blood', 'dragon’s blood'],
    ['dragon’s', "Dragon's blood"],
    ['eau', "de l'eau"],
    ["o'shea", 'OShea'],
    ['hawaii', 'Hawaiʻi'],
    ['salt,rose', 'rose and salt'],
    ['full-moon', 'full moon'],
    ['moon', 'full-moon'],
    ['and or not', 'not this and/or that'],
    ['11:11', 'Woke at 11:11'],
    ['sol', 'Sølv'],
    ['beifuss', 'BEIFUẞ'],
    ['isik', 'IŞIK ışık'],
    ['istanbul', 'İstanbul'],
    ['dem trang', 'Đêm trăng'],
    ['εκατης', 'ΕΚΆΤΗΣ'],
    ['πανσ', 'Πανσέλινος'],
    ['елка', 'Ёлка'],
    ['قمر', 'قَمَـــر'],
    ['ירח', 'יָרֵחַ'],
    ['पूर्णि', 'आज पूर्णिमा है'],
    ['보름달', '보름달이 떴다'],
    ['満月', '今夜は満月の儀式'],
    ['月', '今夜は満月の儀式'],
    ['儀式、満月', '今夜は満月の儀式'],
    ['ハーブ', 'ﾊｰﾌﾞティー'],
    ['tarot', '今日のTarot占い'],
    ['𠮷', '大𠮷です'],
    ['จันทร์', 'คืนพระจันทร์เต็มดวง'],
    ['จันทร์เต็ม', 'พระจันทร์\u200bเต็มดวง'],
    ['🕯', 'Lit a candle🕯️'],
  ])('finds %j in %j', async (searchText, body) => {
    await addDream(body);
    await addEntry(context, 'dream', { title: 'Unrelated' });
    expect(await listPageTitles(context, { searchText })).toEqual(['Untitled']);
  });

  it.each([
    ['rose', 'primrose'],
    ['rose salt', 'rose water'],
    ['rose OR salt', 'rose'],
    ['search_text:rose', 'rose'],
    ['r%e', 'rose'],
    ['満月', '月が満ちる'],
    ['満月', '不満。月曜日'],
    ['かき', 'かぎ'],
    ['कल', 'काल'],
    ['🌙', '🌞'],
  ])('does not find %j in %j', async (searchText, body) => {
    await addDream(body);
    expect(await hasMatch(searchText)).toBe(false);
  });

  it('matches no phrase across two fields', async () => {
    await addEntry(context, 'dream', { title: '不満', body: '月曜日' });
    expect(await hasMatch('満月')).toBe(false);
  });

  it('keeps matching at each keystroke', async () => {
    const text = 'O’Shea’s dragon-blood, l’été: 満月の夜 Ёлка';
    await addDream(text);
    const unmatchedPrefixes = [];
    for (let length = 1; length <= text.length; length++) {
      if (!(await hasMatch(text.slice(0, length)))) {
        unmatchedPrefixes.push(text.slice(0, length));
      }
    }
    expect(unmatchedPrefixes).toEqual([]);
  });

  it('finds the last word of a body at its length limit', async () => {
    await addDream(' mugwort'.padStart(20_000, 'salt and water '));
    expect(await hasMatch('mugwort')).toBe(true);
  });
});

describe('any input', () => {
  it('finds every run of 100 code points by its own text', async () => {
    const entryId = await addDream('');
    const unmatchedStarts = [];
    for (let start = 0; start < 0x20100; start += 100) {
      const body = String.fromCodePoint(
        ...Array.from({ length: 100 }, (_, index) => start + index).filter(
          Boolean,
        ),
      );
      await editEntry(entryId, { body });
      if (!(await hasMatch(body))) {
        unmatchedStarts.push(start.toString(16));
      }
    }
    expect(unmatchedStarts).toEqual([]);
  });

  it.each([
    '"',
    "'",
    '*',
    '-',
    '^',
    '(',
    ')',
    '{',
    ':',
    '+',
    '\\',
    '%',
    '_',
    ';--',
    '\0',
    '\ud83c',
    '¶',
  ])('ignores %j around a word', async punctuation => {
    await addDream('salt');
    expect(
      await hasMatch(`${punctuation}salt${punctuation} ${punctuation}`),
    ).toBe(true);
  });

  it.each([
    ['one word', 'a'.repeat(1_000_000)],
    [
      'distinct words',
      Array.from({ length: 100_000 }, (_, index) => index).join(' '),
    ],
    ['unspaced script', '月'.repeat(1_000_000)],
    ['emoji', `a${'🌙'.repeat(500_000)}`],
  ])(
    'searches the start of a very long query of %s',
    async (_name, searchText) => {
      await addDream(searchText.slice(0, 19_999));
      expect(await hasMatch(searchText)).toBe(true);
    },
  );
});

describe('fields', () => {
  const strokes = [
    {
      points: [
        [0, 0],
        [1, 1],
      ],
      width: 0.01,
    },
  ];
  const reading = {
    spreadId: 'single',
    cards: [{ cardId: 16, position: 0, reversed: false }],
  };

  it.each([
    ['title', 'spell', { title: 'Tower' }],
    ['body', 'note', { body: 'Tower' }],
    ['tags', 'spell', { tags: ['Tower'] }],
    ['intent', 'spell', { details: { intent: 'Tower' } }],
    [
      'ingredients',
      'spell',
      { details: { ingredients: [{ name: 'Tower', qty: '' }] } },
    ],
    ['steps', 'spell', { details: { steps: ['Tower'] } }],
    [
      'steps',
      'ritual',
      { details: { steps: [{ id: 'step', text: 'Tower', done: false }] } },
    ],
    ['symbols', 'dream', { details: { symbols: ['Tower'] } }],
    ['emotions', 'dream', { details: { emotions: ['Tower'] } }],
    ['interpretation', 'dream', { details: { interpretation: 'Tower' } }],
    ['intent', 'sigil', { details: { strokes, intent: 'Tower' } }],
    [
      'activation notes',
      'sigil',
      { details: { strokes, activationNotes: 'Tower' } },
    ],
    ['card names', 'tarot', { details: reading }],
  ])('covers the %s of a %s', async (_field, type, fields) => {
    await addEntry(context, type, fields);
    expect(await hasMatch('tower')).toBe(true);
  });

  it('covers the question of a reading', async () => {
    await addEntry(context, 'tarot', {
      details: { ...reading, question: 'Shall I move?' },
    });
    expect(await hasMatch('move')).toBe(true);
  });

  it('covers the categories of a spell', async () => {
    await addEntry(context, 'spell', { details: { categories: ['love'] } });
    expect(await hasMatch('love')).toBe(true);
  });

  it('covers transcripts', async () => {
    const { random, clock } = context.services;
    const audioNote = {
      id: random.createId(),
      segments: [{ fileName: `${random.createId()}.m4a`, durationSec: 3 }],
      transcript: 'Rowan berries',
      createdAt: clock.getNow().toISOString(),
    };
    await addEntry(context, 'voice', { audioNotes: [audioNote] });
    expect(await hasMatch('rowan')).toBe(true);
  });

  it('covers review observations', async () => {
    const { entry } = await addEntry(context, 'spell');
    await addReview(context, entry.id, { observations: 'They rang.' });
    expect(await hasMatch('rang')).toBe(true);
  });
});

describe('updates', () => {
  it('drops a word that an edit removed', async () => {
    await editEntry(await addDream('mugwort'), { body: 'yarrow' });
    expect(await hasMatch('mugwort')).toBe(false);
  });

  it.each(['2020-05-01T10:00:00Z', '1965-05-01T10:00:00Z'])(
    'follows an entry that moves to %s',
    async time => {
      await editEntry(await addDream('mugwort'), {
        occurrence: createOccurrence(new Date(time)),
      });
      expect(await hasMatch('mugwort')).toBe(true);
    },
  );

  it('rolls the entry back when indexing fails', async () => {
    const stopFailing = failStatements(context.services, /INTO entry_search/);
    await expect(addDream('mugwort')).rejects.toThrow('SQLITE_IOERR');
    stopFailing();
    expect(await listPageTitles(context)).toEqual([]);
  });

  it('leaves no word of a deleted entry in the database file', async () => {
    const entryId = await addDream('Quillwort');
    await addDream('yarrow');
    await editEntry(entryId, { occurrence: createOccurrence(new Date(0)) });
    await deleteEntry(context, entryId);
    expect(
      Buffer.from(context.services.databaseFile.exportBytes()).includes(
        'uillwort',
      ),
    ).toBe(false);
  });
});
