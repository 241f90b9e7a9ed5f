import { expect, test } from '../support/preview';

const SECTION_HEADINGS = {
  timeline: 'Outcomes over time',
  mood: 'Mood by phase',
  ingredients: 'Most-used ingredients',
};

/** A card clips its content, so scrolling its heading would move only the card. */
function scrollToCard(preview, name) {
  return preview.app
    .getByRole('heading', { name })
    .locator('../../..')
    .evaluate(card => card.scrollIntoView({ container: 'nearest' }));
}

function advanceMonths(preview, monthCount) {
  return preview.panel
    .getByRole('button', { name: '+30 days' })
    .click({ clickCount: monthCount });
}

async function captureSections(preview, name) {
  await expect(preview.getVisibleText('Best phases')).toBeVisible();
  await preview.captureScreenshot(name);
  for (const [section, heading] of Object.entries(SECTION_HEADINGS)) {
    await scrollToCard(preview, heading);
    await preview.captureScreenshot(`${name}-${section}`);
  }
  await scrollToCard(preview, 'Best phases');
}

/** Starts on any tab and ends on Insights. A null outcome is "Too early". */
async function recordSpell(preview, outcomes, { mood, ingredientName } = {}) {
  await preview.pressControl('tab', 'Home');
  await preview.openNewEditor('Spell');
  await preview.typeText('Title', 'Honey jar');
  if (mood) {
    await preview.pressControl('radio', `Mood ${mood}`);
  }
  if (ingredientName) {
    await preview.pressButton('Add ingredient');
    await preview.typeText('Ingredient 1', ingredientName);
  }
  await preview.pressButton('Save spell');
  for (const outcome of outcomes) {
    await preview.pressButton('Log review');
    await preview.pressControl('radio', outcome === null ? 'Too early' : 'Yes');
    if (outcome !== null) {
      await preview.pressControl('radio', `Outcome ${outcome}`);
    }
    await preview.pressButton('Save review');
  }
  await preview.pressButton('Back');
  await preview.pressControl('tab', 'Insights');
  await expect(preview.app.getByRole('alert')).toBeHidden();
}

test('captures a journal from empty to sparse', async ({ preview }) => {
  await preview.pressControl('tab', 'Insights');
  await preview.captureScreenshot('insights-empty');
  await recordSpell(preview, [null, null]);
  await preview.captureScreenshot('insights-progress');
  await recordSpell(preview, [null]);
  await preview.captureScreenshot('insights-too-early');
  await recordSpell(preview, [5], {
    mood: 4,
    ingredientName: 'Rainwater gathered under the first full moon of autumn',
  });
  await captureSections(preview, 'insights-one-point');
  await preview.pressPanelButton('+3 days');
  await recordSpell(preview, [0], { mood: 1, ingredientName: 'Salt' });
  await captureSections(preview, 'insights-sparse');
});

test('captures the sample year', async ({ preview }) => {
  await preview.loadSampleYear();
  await preview.pressControl('tab', 'Insights');
  await captureSections(preview, 'insights-year');
  await preview.app
    .getByRole('img', { name: /^January 2026/ })
    .click({ position: { x: 20, y: 60 } });
  await expect(preview.getVisibleText('January 2026')).toBeVisible();
  await preview.captureScreenshot('insights-year-selected');
});

test('captures the 90-day limit', async ({ preview }) => {
  await preview.panel.getByLabel('Billing status').selectOption('notOwned');
  await preview.loadSampleYear();
  await preview.pressControl('tab', 'Insights');
  await captureSections(preview, 'insights-limited');
  await advanceMonths(preview, 3);
  await expect(preview.getVisibleText(/^Log at least/)).toBeVisible();
  await preview.getVisibleText(/^Insights covers/).scrollIntoViewIfNeeded();
  await preview.captureScreenshot('insights-only-older');
});

test('captures the error and loading states', async ({ preview }) => {
  const faultSelect = preview.panel.getByLabel('Database fault');
  await expect(preview.getVisibleText('Record a spell')).toBeVisible();
  await faultSelect.selectOption('fail reads');
  await preview.pressControl('tab', 'Insights');
  await preview.captureScreenshot('insights-error');
  await faultSelect.selectOption('slow reads');
  await preview.pressButton('Try again');
  await preview.captureScreenshot('insights-loading');
});

test('captures ten years', async ({ preview }) => {
  for (const outcome of [1, 2, 2, 4, 3, 3, 5, 4, 3, 5]) {
    await advanceMonths(preview, 13);
    await recordSpell(preview, [outcome]);
  }
  await scrollToCard(preview, SECTION_HEADINGS.timeline);
  await preview.captureScreenshot('insights-decade-timeline');
});
