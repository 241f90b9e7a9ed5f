import { expect, test } from '../support/preview';

const ENTRY_LABEL = /, \d+ \w+ \d{4}, /;

async function openList(preview) {
  await preview.loadSampleYear();
  await preview.pressControl('tab', 'Browse');
  await preview.pressControl('radio', 'List');
  await preview.app.getByRole('button', { name: ENTRY_LABEL }).first().hover();
}

async function scrollUntilRendered(preview, locator) {
  await expect(async () => {
    await preview.page.mouse.wheel(0, 600);
    await expect(locator).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

test('pages through the list to the oldest month', async ({ preview }) => {
  await openList(preview);
  await scrollUntilRendered(
    preview,
    preview.app.getByRole('heading', { name: 'January 2026' }),
  );
  // The sample year has over 120 entries, of which only those near the viewport are mounted.
  expect(
    await preview.app.getByRole('button', { name: ENTRY_LABEL }).count(),
  ).toBeLessThan(60);
});

test('keeps the scroll position after an entry changes', async ({
  preview,
}) => {
  await openList(preview);
  const heading = preview.app.getByRole('heading', { name: 'May 2026' });
  await scrollUntilRendered(preview, heading);
  await preview.scrollToHeading('May 2026');
  await heading.hover();
  const headingBox = await heading.boundingBox();

  await preview.page.mouse.click(headingBox.x + 100, headingBox.y + 70);
  await preview.chooseEntryAction('Archive');
  await preview.pressButton('Back');

  await expect(preview.getVisibleText('Moved to the archive.')).toBeHidden();
  expect(await heading.boundingBox()).toEqual(headingBox);
});
