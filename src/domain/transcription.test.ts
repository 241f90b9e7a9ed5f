import { findRecognitionLanguage, joinPhrases } from './transcription';

describe('findRecognitionLanguage', () => {
  const availableTags = [
    'en-AU',
    'en-GB',
    'en-US',
    'fr-CA',
    'fr-FR',
    'zh-CN',
    'zh-TW',
  ];

  it.each([
    ['en-GB', 'en-GB'],
    ['en_gb', 'en-GB'],
    ['en-DE', 'en-US'],
    ['fr-LU', 'fr-FR'],
    ['zh-Hant-TW', 'zh-TW'],
    ['zh', 'zh-CN'],
    ['cy-GB', null],
  ])('maps the device tag %s to %s', (deviceTag, expectedTag) => {
    expect(findRecognitionLanguage(availableTags, deviceTag)).toBe(expectedTag);
  });
});

describe('joinPhrases', () => {
  it('puts one space between phrases, whatever surrounds them', () => {
    expect(joinPhrases('', 'It is done.', ' So be it. ')).toBe(
      'It is done. So be it.',
    );
  });
});
