import { expect, test } from '../support/preview';

test('a reminder opens the pre-filled review, which then appears on the spell', async ({
  preview,
}) => {
  await preview.openNewEditor('Spell');
  await preview.typeText('Title', 'Honey jar');
  await preview.typeText('Intent', 'That they call.');
  await preview.pressControl('checkbox', '1 hour');
  await preview.pressButton('Save spell');
  await preview.pressButton('Back');

  await preview.pressPanelButton('+1 hour');
  await preview.pressPanelButton('Reminder You have a note to revisit.');
  await expect(preview.getVisibleText('“That they call.”')).toBeVisible();
  await preview.pressControl('radio', 'Yes');
  await preview.pressControl('radio', 'Outcome 4');
  await preview.typeText('Observations', 'They rang.');
  await preview.pressButton('Save review');

  await expect(preview.getVisibleText('18 Jan · They rang.')).toBeVisible();
});

test('a draft survives a page reload', async ({ preview }) => {
  await preview.openNewEditor('Spell');
  await preview.typeText('Title', 'Half a thought');
  await expect(preview.getVisibleText('Draft saved')).toBeVisible();

  await preview.page.reload();
  await preview.pressButton('Half a thought, Spell draft');

  await expect(preview.app.getByRole('textbox', { name: 'Title' })).toHaveValue(
    'Half a thought',
  );
});

test('a refused save scrolls to the invalid field', async ({ preview }) => {
  await preview.openNewEditor('Spell');
  await preview.typeText('Title', 'a'.repeat(121));
  await preview.scrollToHeading('Tags');

  await preview.pressButton('Save spell');

  await expect(
    preview.getVisibleText('Keep this to 120 characters or fewer.'),
  ).toBeInViewport();
});
