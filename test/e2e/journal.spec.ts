import {
  dragHandle,
  drawStroke,
  getSigilDrawing,
  getStepHandle,
} from '../support/pointerGestures';
import { expect, test } from '../support/preview';

const ZIGZAG = [
  [0.2, 0.8],
  [0.4, 0.2],
  [0.6, 0.8],
  [0.8, 0.2],
];

async function fillNewRitual(preview, stepTexts: string[]) {
  await preview.openNewEditor('Ritual');
  for (const [index, text] of stepTexts.entries()) {
    await preview.pressButton('Add step');
    await preview.typeText(`Step ${index + 1}`, text);
  }
}

test('a sigil drawn with the pointer is found after a reload', async ({
  preview,
}) => {
  await preview.openNewEditor('Sigil');
  await drawStroke(preview, ZIGZAG, 10);
  await preview.typeText('Title', 'Zigzag');
  await preview.pressButton('Save sigil');
  await expect(preview.getVisibleText('Edit entry')).toBeVisible();

  await preview.page.reload();
  await preview.pressControl('tab', 'Browse');
  await preview.pressButton(/^Zigzag/);

  await expect(getSigilDrawing(preview).locator('path')).toHaveAttribute(
    'd',
    /^M200 800(Q[\d. ]+){20,}L800 200$/,
  );
});

test('a tap on the canvas makes a dot', async ({ preview }) => {
  await preview.openNewEditor('Sigil');
  await drawStroke(preview, [[0.4, 0.6]]);
  await expect(getSigilDrawing(preview).locator('path').last()).toHaveAttribute(
    'd',
    'M400 600h0.1',
  );
});

test('a ritual step can be dragged into order', async ({ preview }) => {
  await fillNewRitual(preview, ['Sweep', 'Weave', 'Light']);

  await dragHandle(
    preview,
    getStepHandle(preview, 3),
    getStepHandle(preview, 1),
  );
  await preview.page.mouse.up();
  await preview.pressButton('Save ritual');

  await expect(preview.app.getByRole('checkbox')).toContainText([
    'Light',
    'Sweep',
    'Weave',
  ]);
});

test('a ritual step held at the bottom edge scrolls the page', async ({
  preview,
}) => {
  await fillNewRitual(preview, Array(8).fill('Breathe'));
  await preview.pressControl('radio', 'Yule');
  await expect(preview.getVisibleText('Add step')).not.toBeInViewport();

  await dragHandle(
    preview,
    getStepHandle(preview, 1),
    preview.getVisibleText('Save ritual'),
  );

  await expect(preview.getVisibleText('Add step')).toBeInViewport();
});

test('a quick note takes typing as soon as it opens', async ({ preview }) => {
  await preview.openNewEditor('Quick Note');
  await expect(
    preview.app.getByRole('textbox', { name: 'Note', exact: true }),
  ).toBeFocused();
});

test('the panel shows the text of a shared entry', async ({ preview }) => {
  await preview.openNewEditor('Quick Note');
  await preview.typeText('Note', 'Three crows on the gate.');
  await preview.pressButton('Done');
  await preview.chooseEntryAction('Share as text');
  await expect(
    preview.panel.getByRole('group', { name: 'Share sheet' }),
  ).toContainText('Three crows on the gate.');
});
