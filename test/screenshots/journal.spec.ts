import { SIGILS } from '../../dev/sampleJournal/sampleContent';
import { drawStroke } from '../support/pointerGestures';
import { test } from '../support/preview';

const LONG_TITLE =
  'The long dream of the flooded library, the heron on the stairs and the door at the top that I did not dare to open again';
const RITUAL_STEPS = [
  'Sweep the hearth',
  'Weave a rush cross',
  'Light a candle in each window',
  'Leave milk on the sill',
];

test('captures a ritual', async ({ preview }) => {
  await preview.openNewEditor('Ritual');
  await preview.captureScreenshot('ritual-editor-empty');
  await preview.pressControl('radio', 'Lughnasadh');
  await preview.captureScreenshot('ritual-editor-longest-sabbat');
  await preview.pressControl('radio', 'Imbolc');
  for (const [index, text] of RITUAL_STEPS.entries()) {
    await preview.pressButton('Add step');
    await preview.typeText(`Step ${index + 1}`, text);
  }
  await preview.pressControl('checkbox', 'Step 1 done');
  await preview.pressControl('checkbox', 'Step 2 done');
  await preview.captureScreenshot('ritual-editor');
  await preview.pressButton('Move or remove step 2');
  await preview.captureScreenshot('ritual-step-menu');
  await preview.pressButton('Move up');
  await preview.typeText('Title', 'Welcoming Brigid');
  await preview.typeText(
    'Notes',
    'Snow on the sill, and every flame stood straight.',
  );
  await preview.captureScreenshot('ritual-editor-notes');
  await preview.pressButton('Save ritual');
  await preview.captureScreenshot('ritual-detail');
});

test('captures a dream', async ({ preview }) => {
  await preview.openNewEditor('Dream');
  await preview.captureScreenshot('dream-editor-empty');
  await preview.typeText('Title', LONG_TITLE);
  await preview.typeText(
    'The dream',
    'The library was knee-deep in clear water. A heron climbed the stairs ahead of me and waited at a green door.',
  );
  await preview.pressControl('switch', 'Lucid dream');
  await preview.pressButton('Add water');
  await preview.typeText('Add a symbol', 'heron, green door,');
  await preview.pressButton('Add wonder');
  await preview.typeText(
    'Interpretation',
    'I already know the way. I am only slow to knock.',
  );
  await preview.scrollToHeading('Symbols');
  await preview.captureScreenshot('dream-editor');
  await preview.pressButton('Save dream');
  await preview.captureScreenshot('dream-detail');
  await preview.scrollToHeading('Symbols');
  await preview.captureScreenshot('dream-detail-end');
});

test('captures a sigil', async ({ preview }) => {
  const [{ title, intent, paths }] = SIGILS;
  await preview.openNewEditor('Sigil');
  await preview.captureScreenshot('sigil-editor-empty');
  await preview.pressButton('Save sigil');
  await preview.captureScreenshot('sigil-editor-error');
  await preview.pressButton('Add a shape');
  await preview.pressButton('Pentagram');
  await preview.pressButton('Add a shape');
  await preview.captureScreenshot('sigil-shapes');
  await preview.pressButton('Circle');
  await preview.captureScreenshot('sigil-editor-shapes');
  await preview.pressButton('Clear drawing');
  for (const points of paths) {
    await drawStroke(preview, points);
  }
  await preview.pressControl('radio', 'Bold line');
  await drawStroke(preview, [[0.26, 0.32]]);
  await drawStroke(preview, [[0.74, 0.32]]);
  await preview.typeText('Intent', intent);
  await preview.captureScreenshot('sigil-editor');
  await preview.pressControl('switch', 'Activated');
  await preview.scrollToHeading('Intent');
  await preview.captureScreenshot('sigil-editor-activation');
  await preview.pressButton('Candle flame');
  await preview.typeText('Activation notes', 'Kept above the front door.');
  await preview.typeText('Title', title);
  await preview.pressButton('Save sigil');
  await preview.captureScreenshot('sigil-detail');
  await preview.scrollToHeading('Activation');
  await preview.captureScreenshot('sigil-detail-end');
});

test('captures a quick note', async ({ preview }) => {
  const text =
    'Three crows on the gate again, the third morning running.\n\nRead more about the Mórrígan.';
  const faultSelect = preview.panel.getByLabel('Database fault');
  await preview.openNewEditor('Quick Note');
  await preview.captureScreenshot('note-editor-empty');
  await preview.typeText('Note', 'Crows again. '.repeat(1600));
  await preview.pressButton('Done');
  await preview.page.waitForTimeout(1000);
  await preview.captureScreenshot('note-editor-over-limit');
  await faultSelect.selectOption('fail writes');
  await preview.typeText('Note', text);
  await preview.captureScreenshot('note-editor-failed');
  await preview.pressButton('Close');
  await preview.captureScreenshot('note-leave-dialog');
  await preview.pressButton('Cancel');
  await faultSelect.selectOption('none');
  await preview.pressButton('Try again');
  await preview.captureScreenshot('note-detail');
});
