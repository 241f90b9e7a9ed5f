import { SPREADS } from '../../src/data/spreads';
import { expect, test } from '../support/preview';

const QUESTION = 'What should I know about the new role?';

async function drawSpread(preview, spreadName) {
  await preview.pressControl('radio', spreadName);
  await preview.typeText('Question', QUESTION);
  await preview.pressButton('Draw');
  await expect(preview.getVisibleText(/^(Upright|Reversed) · /)).toBeVisible();
}

function searchCards(preview, searchText) {
  return preview.app
    .getByRole('searchbox', { name: 'Search all 78 cards' })
    .fill(searchText);
}

for (const { id, name } of Object.values(SPREADS)) {
  test(`captures the ${name} spread`, async ({ preview }) => {
    await preview.openNewEditor('Tarot');
    await drawSpread(preview, name);
    await preview.captureScreenshot(`tarot-spread-${id}`);
  });
}

test('captures a reading from the draw to its entry', async ({ preview }) => {
  await preview.openNewEditor('Tarot');
  await preview.captureScreenshot('tarot-setup');
  await drawSpread(preview, 'Celtic Cross');
  await preview.pressButton('Start over');
  await preview.captureScreenshot('tarot-restart');
  await preview.pressButton('Clear cards');
  await expect(
    preview.getVisibleText('Hold your question in mind'),
  ).toBeVisible();
  await preview.captureScreenshot('tarot-setup-filled');
  await drawSpread(preview, 'Celtic Cross');
  await preview.pressButton('Read as a list');
  await preview.captureScreenshot('tarot-list');
  await preview.pressButton('Save as entry');
  await preview.captureScreenshot('tarot-details');
  await preview.typeText('Title', 'About the new role');
  await preview.typeText('Notes', 'The crown says what I already suspected.');
  await preview.pressButton('Save reading');
  await expect(preview.getVisibleText('Edit entry')).toBeVisible();
  await preview.captureScreenshot('tarot-entry');
  await preview.pressButton(/^Outcome:/);
  await preview.captureScreenshot('tarot-entry-meaning');
  await preview.page.keyboard.press('Escape');
  await expect(preview.getVisibleText('Previous')).toBeHidden();
  await preview.scrollToHeading('Notes');
  await preview.captureScreenshot('tarot-entry-end');
});

test('captures a reading from a physical deck', async ({ preview }) => {
  await preview.openNewEditor('Tarot');
  await preview.pressControl('radio', 'Celtic Cross');
  await preview.pressButton('Record a reading from my own deck');
  await preview.captureScreenshot('tarot-manual-empty');
  await preview.pressButton('Choose card 1');
  await preview.pressButton('The Magician');
  await preview.pressButton(/^Crown:/);
  await preview.pressControl('radio', 'Reversed');
  await preview.captureScreenshot('tarot-picker');
  await searchCards(preview, 'dragon');
  await preview.captureScreenshot('tarot-picker-no-match');
  await searchCards(preview, '3 cups');
  await preview.pressButton('Three of Cups');
  await expect(preview.getVisibleText('2 of 10')).toBeVisible();
  await preview.captureScreenshot('tarot-manual-partial');
  await preview.scrollToHeading('Your cards');
  await preview.captureScreenshot('tarot-manual-rows');
});

test('captures a locked spread', async ({ preview }) => {
  await preview.panel.getByLabel('Billing status').selectOption('notOwned');
  await preview.openNewEditor('Tarot');
  await preview.pressControl('radio', /^Horseshoe/);
  await preview.pressButton('Back');
  await preview.captureScreenshot('tarot-setup-locked');
});
