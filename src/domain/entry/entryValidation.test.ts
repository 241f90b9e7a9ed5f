import { createEntryInput } from './entryInput';
import { listEntryIssues } from './entryValidation';

const NOW = new Date('2027-01-15T21:00:00Z');

function listSpellIssues({ castAt = NOW, details, ...fields }) {
  const input = createEntryInput('spell', 'spell-id', castAt);
  return listEntryIssues(
    { ...input, ...fields, details: { ...input.details, ...details } },
    NOW,
  );
}

function createLabels(count) {
  return Array.from({ length: count }, (_, index) => `label ${index}`);
}

describe.each([
  ['title', 120, 'tooLong', size => ({ title: 'a'.repeat(size) })],
  ['body', 20_000, 'tooLong', size => ({ body: 'a'.repeat(size) })],
  ['tags', 20, 'tooMany', size => ({ tags: createLabels(size) })],
  [
    'details.steps',
    50,
    'tooMany',
    size => ({ details: { steps: createLabels(size) } }),
  ],
  [
    'details.ingredients',
    50,
    'tooMany',
    size => ({
      details: {
        ingredients: createLabels(size).map(name => ({ name, qty: '' })),
      },
    }),
  ],
])('%s', (path, limit, code, createFields) => {
  it(`accepts a size of ${limit}`, () => {
    expect(listSpellIssues(createFields(limit))).toEqual([]);
  });

  it(`rejects a size of ${limit + 1}`, () => {
    expect(listSpellIssues(createFields(limit + 1))).toEqual([
      { path, code, limit },
    ]);
  });
});

it.each(['🌙', 'e\u0301'])('counts %s as one character', character => {
  expect(listSpellIssues({ title: character.repeat(120) })).toEqual([]);
});

it('rejects a follow-up that is due exactly now', () => {
  const followUps = [
    { id: 'a', timing: { kind: 'offset', offsetMinutes: 60 }, stored: null },
  ];
  expect(
    listSpellIssues({ castAt: new Date('2027-01-15T20:00:00Z'), followUps }),
  ).toEqual([{ path: 'followUps[0]', code: 'dueInPast' }]);
});

it('rejects a moon follow-up more than 365 days ahead', () => {
  const followUps = [{ id: 'a', timing: { kind: 'fullMoon' }, stored: null }];
  expect(
    listSpellIssues({ castAt: new Date('2028-02-01T00:00:00Z'), followUps }),
  ).toEqual([{ path: 'followUps[0]', code: 'dueTooFarAhead' }]);
});
