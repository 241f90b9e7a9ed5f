import { expect, test } from '../support/preview';

const LONG_TITLE =
  'A very long working for the quiet protection of the house, the garden, the road home and everyone who sleeps here now';

async function fillSpell(preview, title = 'Honey jar for the interview') {
  await preview.typeText('Title', title);
  await preview.typeText('Intent', 'That they remember me warmly, and call.');
  await preview.pressControl('checkbox', 'Luck');
  for (const [index, [name, quantity]] of [
    ['Honey', '3 spoons'],
    ['Bay leaf', '2'],
  ].entries()) {
    await preview.pressButton('Add ingredient');
    await preview.typeText(`Ingredient ${index + 1}`, name);
    await preview.typeText(`Quantity ${index + 1}`, quantity);
  }
  await preview.pressButton('Add step');
  await preview.typeText(
    'Step 1',
    'Write the name three times on brown paper, and fold it toward me.',
  );
  await preview.pressControl('radio', 'Mood 4');
  await preview.typeText('Mood in a word', 'Hopeful');
  await preview.typeText('Weather', 'clear and cold');
  await preview.pressControl('checkbox', '3 days');
  await preview.pressControl('checkbox', '30 days');
  await preview.typeText('Add a tag', 'work, candle,');
}

test('captures the follow-up loop', async ({ preview }) => {
  await preview.captureScreenshot('home-empty');
  await preview.pressButton('New entry');
  await preview.captureScreenshot('type-picker');
  await preview.pressButton(/^Spell:/);
  await preview.captureScreenshot('spell-editor-empty');
  await fillSpell(preview);
  await preview.scrollToHeading('Ingredients');
  await preview.captureScreenshot('spell-editor-recipe');
  await preview.scrollToHeading('Follow up after');
  await preview.captureScreenshot('spell-editor-follow-ups');
  await preview.pressButton('Save spell');
  await expect(preview.getVisibleText('How it unfolded')).toBeVisible();
  await preview.pressPanelButton('+3 days');
  await preview.captureScreenshot('spell-detail-due');
  await preview.pressButton('Postpone or skip');
  await preview.pressControl('checkbox', 'Next full moon');
  await preview.captureScreenshot('spell-postpone');
  await preview.pressButton('Close');
  await preview.pressButton('Back');
  await preview.captureScreenshot('home-due');
  await preview.pressPanelButton(/^Reminder/);
  await preview.pressButton('Save review');
  await preview.captureScreenshot('review-invalid');
  await preview.pressControl('radio', 'Too early');
  await preview.pressControl('checkbox', '3 days');
  await preview.captureScreenshot('review-too-early');
  await preview.pressControl('radio', 'Partial');
  await preview.pressControl('radio', 'Outcome 4');
  await preview.typeText(
    'Observations',
    'They rang this morning about a second interview.',
  );
  await preview.captureScreenshot('review-filled');
  await preview.pressButton('Save review');
  await preview.captureScreenshot('spell-detail');
  await preview.pressButton(/Partly manifested/);
  await preview.captureScreenshot('review-edit');
  await preview.pressButton('Delete review');
  await preview.captureScreenshot('review-delete');
  await preview.pressButton('Cancel');
  await preview.pressButton('Close');
  await preview.pressButton('Log review');
  await preview.scrollToHeading('Earlier observations');
  await preview.captureScreenshot('review-earlier');
  await preview.pressButton('Close');
  await preview.pressButton('More actions');
  await preview.captureScreenshot('spell-menu');
  await preview.pressButton('Delete entry');
  await expect(preview.getVisibleText('Delete this entry?')).toBeVisible();
  await preview.captureScreenshot('spell-delete');
});

test('captures editor errors and drafts', async ({ preview }) => {
  await preview.openNewEditor('Spell');
  await preview.typeText('Title', `${LONG_TITLE} and then some`);
  await preview.pressButton(/^Cast today/);
  await preview.app
    .getByLabel('Date', { exact: true })
    .fill('2027-01-10T21:00');
  await preview.captureScreenshot('editor-date');
  await preview.pressButton('Done');
  await preview.captureScreenshot('editor-title-limit');
  await preview.pressControl('checkbox', '1 hour');
  await preview.pressButton('Custom');
  await preview.typeText('Amount', '400');
  await preview.scrollToHeading('Follow up after');
  await preview.captureScreenshot('editor-follow-up-errors');
  await preview.typeText('Amount', '40');
  await preview.pressControl('checkbox', '1 hour');
  await preview.typeText('Title', LONG_TITLE);
  await preview.pressButton('Close');
  await preview.captureScreenshot('editor-close');
  await preview.pressButton('Keep draft');
  await preview.scrollToHeading('Unfinished');
  await preview.captureScreenshot('home-draft');
  await preview.openNewEditor('Spell');
  await preview.captureScreenshot('editor-resume');
  await preview.pressButton('Resume');
  await preview.panel.getByLabel('Database fault').selectOption('fail writes');
  await preview.pressButton('Save spell');
  await expect(preview.getVisibleText(/couldn’t be saved/)).toBeVisible();
  await preview.captureScreenshot('editor-save-failed');
  await preview.panel.getByLabel('Database fault').selectOption('none');
  await preview.pressButton('Try again');
  await preview.captureScreenshot('spell-detail-long-title');
  await preview.chooseEntryAction('Archive');
  await preview.captureScreenshot('spell-detail-archived');
});

test('captures Home with a full journal and its faults', async ({
  preview,
}) => {
  await preview.panel.getByLabel('Deny notifications').check();
  await preview.loadSampleYear();
  await preview.captureScreenshot('home-denied');
  await preview.panel.getByLabel('Fail scheduling').check();
  await preview.panel.getByLabel('Deny notifications').uncheck();
  await preview.captureScreenshot('home-scheduling-error');
  await preview.panel.getByLabel('Fail scheduling').uncheck();
  await preview.pressButton('Try again');
  await preview.captureScreenshot('home-full');
  await preview.panel.getByLabel('Deny exact alarms').check();
  await preview.scrollToHeading('Follow-ups');
  await preview.captureScreenshot('home-full-scrolled');
  await preview.openNewEditor('Spell');
  await preview.pressButton('Link an entry');
  await preview.captureScreenshot('editor-link-picker');
  await preview.pressPanelButton('Restart app');
  await expect(preview.getVisibleText('1 due')).toBeVisible();
  await preview.panel.getByLabel('Database fault').selectOption('fail reads');
  await preview.pressButton(/^Honey jar for the interview, Cast/);
  await preview.captureScreenshot('detail-error');
  await preview.panel.getByLabel('Database fault').selectOption('slow reads');
  await preview.pressButton('Try again');
  await preview.captureScreenshot('detail-loading');
  await preview.panel.getByLabel('Database fault').selectOption('fail reads');
  await preview.pressPanelButton('Restart app');
  await expect(preview.getVisibleText('Your journal won’t open')).toBeVisible();
  await preview.captureScreenshot('startup-error');
});
