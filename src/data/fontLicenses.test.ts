import { readFileSync } from 'node:fs';
import { FONT_CREDITS, OPEN_FONT_LICENSE } from './fontLicenses';

function splitWords(text) {
  return text.trim().split(/\s+/);
}

describe.each(FONT_CREDITS)('the licence of $name', ({ name, copyright }) => {
  const [notice, title, body] = readFileSync(
    `${__dirname}/../../licenses/${name.replace(' ', '')}-OFL.txt`,
    'utf8',
  ).split(/-{20,}/);

  it('has the copyright line of its file', () => {
    expect(notice).toContain(copyright);
  });

  it('has every word of its file', () => {
    const shownText = [
      OPEN_FONT_LICENSE.title,
      ...OPEN_FONT_LICENSE.sections.flatMap(({ heading, paragraphs }) => [
        heading,
        ...paragraphs,
      ]),
    ].join(' ');
    expect(splitWords(shownText)).toEqual(splitWords(title + body));
  });
});
