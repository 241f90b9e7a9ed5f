import {
  addEntry,
  addReview,
  openTestJournal,
} from '../../../../test/support/journal';
import { TAROT_CARDS } from '../../../data/tarotCards';
import { createDateFormatter } from '../../../i18n/dateFormatter';
import { formatEntryText } from './formatEntryText';

const dateFormatter = createDateFormatter('en-GB', true);

function listParagraphs(record) {
  return formatEntryText(record, dateFormatter).split('\n\n');
}

function createAudioNote(id, transcript) {
  const segments = [{ fileName: `${id}.wav`, durationSec: 3 }];
  return { id, segments, transcript, createdAt: '2027-01-15T21:00:00.000Z' };
}

describe('formatEntryText', () => {
  it('gives only the title, date and moon for an entry without content', async () => {
    const record = await addEntry(await openTestJournal(), 'spell', {
      title: 'Honey jar',
    });
    expect(formatEntryText(record, dateFormatter)).toBe(
      'Honey jar\nSpell · 15 January 2027, 21:00\nFirst Quarter in Aries · 50% lit',
    );
  });

  it.each([
    [
      'spell',
      {
        details: {
          intent: 'That they call.',
          categories: ['love', 'luck'],
          ingredients: [
            { name: 'Honey', qty: '3 spoons' },
            { name: 'Bay', qty: '' },
          ],
          steps: ['Write', 'Seal'],
          mood: 4,
          moodWord: 'Hopeful',
          weather: 'Clear',
        },
      },
      [
        'INTENT\nThat they call.',
        'CATEGORY\nLove, Luck',
        'INGREDIENTS\n- Honey · 3 spoons\n- Bay',
        'RITUAL STEPS\n1. Write\n2. Seal',
        'MOOD\nHopeful · Mood 4 of 5',
        'WEATHER\nClear',
      ],
    ],
    [
      'ritual',
      {
        body: 'A still night.',
        details: {
          sabbat: 'samhain',
          steps: [
            { id: 'a', text: 'Sweep', done: true },
            { id: 'b', text: 'Cook', done: false },
          ],
        },
      },
      [
        'SABBAT\nSamhain',
        'STEPS\n[x] Sweep\n[ ] Cook',
        'NOTES\nA still night.',
      ],
    ],
    [
      'dream',
      {
        body: 'A library.',
        details: {
          symbols: ['heron', 'door'],
          emotions: ['calm'],
          lucid: true,
          interpretation: 'Knock.',
        },
      },
      [
        'Lucid dream',
        'THE DREAM\nA library.',
        'SYMBOLS\nheron, door',
        'EMOTIONS\ncalm',
        'INTERPRETATION\nKnock.',
      ],
    ],
    [
      'sigil',
      {
        details: {
          strokes: [{ points: [[0.5, 0.5]], width: 0.01 }],
          intent: 'I finish.',
          activationMethod: 'Breath',
          activationNotes: 'In my wallet.',
          activatedAt: '2027-01-16T10:00:00.000Z',
        },
      },
      [
        'INTENT\nI finish.',
        'ACTIVATION\nActivated 16 January 2027\nBreath\nIn my wallet.',
      ],
    ],
    [
      'tarot',
      {
        body: 'Wait a week.',
        details: {
          spreadId: 'single',
          question: 'Now?',
          cards: [{ cardId: 16, position: 0, reversed: true }],
        },
      },
      [
        'QUESTION\nNow?',
        `SINGLE\n1. Focus: The Tower (reversed)\n${TAROT_CARDS[16].reversed}`,
        'NOTES\nWait a week.',
      ],
    ],
    [
      'note',
      { body: 'Three crows.', tags: ['omens', 'birds'] },
      ['Three crows.', 'TAGS\nomens, birds'],
    ],
    [
      'voice',
      {
        audioNotes: [
          createAudioNote('a', 'It burned clean.'),
          createAudioNote('b', ''),
        ],
      },
      [
        'VOICE NOTE\nIt burned clean.',
        'VOICE NOTE\n(A recording with no transcript.)',
      ],
    ],
  ])(
    'lists every field of a %s entry',
    async (type, fields, expectedParagraphs) => {
      const record = await addEntry(await openTestJournal(), type, fields);
      expect(listParagraphs(record).slice(1)).toEqual(expectedParagraphs);
    },
  );

  it('includes a review with an outcome of 0', async () => {
    const context = await openTestJournal();
    const { entry } = await addEntry(context, 'spell');
    const record = await addReview(context, entry.id, {
      manifested: 'no',
      outcome: 0,
      observations: 'Silence.',
    });
    expect(listParagraphs(record).at(-1)).toBe(
      'REVIEW\n15 January 2027 · Did not manifest · Outcome 0 of 5\nSilence.',
    );
  });

  it('omits the titles of linked entries', async () => {
    const context = await openTestJournal();
    const { entry } = await addEntry(context, 'spell', { title: 'Honey jar' });
    const record = await addEntry(context, 'note', { linkedIds: [entry.id] });
    expect(formatEntryText(record, dateFormatter)).not.toContain('Honey jar');
  });

  it('leaves template syntax in user text as written', async () => {
    const body = '{{name}} $t(common.appName) <b>& 満月';
    const record = await addEntry(await openTestJournal(), 'note', { body });
    expect(listParagraphs(record).at(-1)).toBe(body);
  });
});
