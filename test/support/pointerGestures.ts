import type { Locator } from '@playwright/test';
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

/** Steps are numbered from 1. */
export function getStepHandle({ app }: Preview, stepNumber: number) {
  return app.getByRole('button', {
    name: `Move or remove step ${stepNumber}`,
    exact: true,
  });
}

/** Drags `handle` to the vertical centre of `target`, and leaves the mouse button pressed. */
export async function dragHandle(
  { page }: Preview,
  handle: Locator,
  target: Locator,
) {
  await handle.hover();
  const { x, width } = await handle.boundingBox();
  const { y, height } = await target.boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(HOLD_DURATION_MS);
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 20 });
  await page.waitForTimeout(HOLD_DURATION_MS);
}
