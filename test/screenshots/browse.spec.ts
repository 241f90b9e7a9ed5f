import { expect, test } from '../support/preview';

function typeSearchText(preview, text) {
  return preview.app.getByRole('searchbox').fill(text);
}

async function openFullBrowse(preview) {
  await preview.loadSampleYear();
  await preview.pressControl('tab', 'Browse');
}

function typeDate(preview, localDate) {
  return preview.app.getByLabel('Date', { exact: true }).fill(localDate);
}

test('captures Browse when empty and sparse', async ({ preview }) => {
  await preview.pressControl('tab', 'Browse');
  await preview.captureScreenshot('browse-empty');
  await preview.pressControl('radio', 'Calendar');
  await preview.captureScreenshot('browse-calendar-empty');
  await preview.pressControl('radio', 'Grid');
  await preview.openNewEditor('Spell');
  await preview.typeText(
    'Title',
    'A slow and patient working for the long road home, the orchard gate, the well, and all who will drink from it this year',
  );
  await preview.pressButton('Save spell');
  await preview.pressButton('Back');
  await preview.captureScreenshot('browse-grid-sparse');
  await preview.pressControl('radio', 'List');
  await preview.captureScreenshot('browse-list-sparse');
  await preview.pressControl('radio', 'Archived');
  await preview.captureScreenshot('browse-archive-empty');
});

test('captures the grid, the list and search', async ({ preview }) => {
  await openFullBrowse(preview);
  await preview.captureScreenshot('browse-grid');
  await typeSearchText(preview, 'ho');
  await preview.captureScreenshot('browse-grid-search');
  await preview.pressControl('radio', 'List');
  await preview.captureScreenshot('browse-list-search');
  await typeSearchText(preview, 'mandrake '.repeat(30));
  await expect(preview.getVisibleText('No entries match.')).toBeVisible();
  await preview.captureScreenshot('browse-no-match');
  await preview.pressButton('Show all entries');
  await preview.captureScreenshot('browse-list');
});

test('captures the filters', async ({ preview }) => {
  await openFullBrowse(preview);
  await preview.pressButton('Filters');
  for (const name of ['Spell', 'Ritual', 'Full Moon', 'Waxing Gibbous']) {
    await preview.pressControl('checkbox', name);
  }
  await preview.captureScreenshot('browse-filters');
  await preview.pressButton('From any date');
  await typeDate(preview, '2026-03-01');
  await preview.captureScreenshot('browse-filters-dates');
  await preview.pressButton('Done');
  await preview.captureScreenshot('browse-filtered');
});

test('captures the calendar', async ({ preview }) => {
  await openFullBrowse(preview);
  await preview.pressControl('radio', 'Calendar');
  await preview.captureScreenshot('browse-calendar-today');
  await preview.pressButton(/^Friday,? 22 January/);
  await preview.captureScreenshot('browse-calendar');
  await preview.pressButton(/Go to a date$/);
  await typeDate(preview, '2026-10-31');
  await preview.pressButton('Done');
  await preview.captureScreenshot('browse-calendar-sabbat');
  await preview.app
    .getByRole('button', { name: /1 entry$/ })
    .last()
    .click();
  await preview.app
    .getByRole('heading', { name: /October/ })
    .evaluate(heading => heading.scrollIntoView({ container: 'nearest' }));
  await preview.captureScreenshot('browse-calendar-day');
});

test('captures Browse while it fails and loads', async ({ preview }) => {
  await expect(preview.app.getByRole('tab', { name: 'Browse' })).toBeVisible();
  await preview.panel.getByLabel('Database fault').selectOption('fail reads');
  await preview.pressControl('tab', 'Browse');
  await preview.captureScreenshot('browse-error');
  await preview.panel.getByLabel('Database fault').selectOption('slow reads');
  await preview.pressButton('Try again');
  await preview.captureScreenshot('browse-loading');
});
