import { expect, test } from '../support/preview';

test('seeks by dragging the progress bar', async ({ preview }) => {
  await preview.openNewEditor('Voice Note');
  await preview.pressButton('Start recording');
  await expect(preview.getVisibleText(/^Recording/)).toBeVisible();
  await preview.pressPanelButton('+14 seconds');
  await preview.pressButton('Stop recording');

  const slider = preview.app.getByRole('slider');
  await slider.hover();
  const { x, y, width, height } = await slider.boundingBox();
  await preview.page.mouse.down();
  await preview.page.mouse.move(x + width * 0.75, y + height / 2, { steps: 8 });
  await preview.page.mouse.up();

  await expect(slider).toHaveAttribute('aria-valuetext', '0:10 of 0:14');
});
