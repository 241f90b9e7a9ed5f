import { getPassphraseIssue, normalizePassphrase } from './passphrase';

describe('normalizePassphrase', () => {
  it.each([
    ['decomposed accents', 'Mo\u0301rri\u0301gan', 'Mórrígan'],
    ['full-width characters', 'ｍｏｏｎ　１３', 'moon 13'],
    ['smart quotes', '“dragon’s blood”', '"dragon\'s blood"'],
    ['smart dashes', 'salt—sage', 'salt--sage'],
    ['outer and repeated spaces', ' salt \u00a0 sage\r\n', 'salt sage'],
  ])('folds %s', (_name, passphrase, expected) => {
    expect(normalizePassphrase(passphrase)).toBe(expected);
  });

  it('keeps case and accents', () => {
    expect(normalizePassphrase('Mórrígan')).toBe('Mórrígan');
  });
});

describe('getPassphraseIssue', () => {
  it.each([
    ['only spaces', '   ', 'required'],
    ['11 characters', 'a'.repeat(11), 'tooShort'],
    ['6 emoji', '🌙'.repeat(6), 'tooShort'],
    ['12 characters', 'a'.repeat(12), null],
    ['128 bytes', 'é'.repeat(64), null],
    ['129 bytes', '満'.repeat(43), 'tooLong'],
    ['a NUL', 'rowan salt\0lantern', 'invalidCharacter'],
    ['a lone surrogate', 'rowan salt lantern\ud83c', 'invalidCharacter'],
  ])('classifies %s', (_name, passphrase, expected) => {
    expect(getPassphraseIssue(passphrase)).toBe(expected);
  });
});
