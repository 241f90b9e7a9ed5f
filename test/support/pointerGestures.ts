import type { Preview } from './preview';

// Longer than the delay after which a held handle starts a drag.
const HOLD_DURATION_MS = 500;

export function getSigilDrawing({ app }: Preview) {
  return app.getByRole('img', { name: /^Sigil drawing/ });
}

/** Draws one stroke through `points`, given as fractions of the canvas. One point is a tap. */
export async function drawStroke(
  preview: Preview,
  points: number[][],
  stepCount = 1,
) {
  const { mouse } = preview.page;
  const canvas = getSigilDrawing(preview);
  await canvas.scrollIntoViewIfNeeded();
  const box = await canvas.boundingBox();
  const [start, ...positions] = points.map(([x, y]) => ({
    x: box.x + x * box.width,
    y: box.y + y * box.height,
  }));
  await mouse.move(start.x, start.y);
  await mouse.down();
  for (const { x, y } of positions) {
    await mouse.move(x, y, { steps: stepCount });
  }
  await mouse.up();
}

/** Drags a ritual step by its handle. Steps are numbered from 1. */
export async function dragStep(
  { app, page }: Preview,
  fromNumber: number,
  toNumber: number,
) {
  const getHandle = number =>
    app.getByRole('button', {
      name: `Move or remove step ${number}`,
      exact: true,
    });
  await getHandle(fromNumber).hover();
  const { x, y, width, height } = await getHandle(toNumber).boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(HOLD_DURATION_MS);
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 20 });
  await page.waitForTimeout(HOLD_DURATION_MS);
  await page.mouse.up();
}
