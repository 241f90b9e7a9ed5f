import type { Page } from '@playwright/test';
import type { EmblemShape } from '../../src/components/emblemGeometry';
import { gradients } from '../../src/theme/colors';
import type { Artwork } from './artwork';

function formatPath(
  { path, strokeWidth, strokeOpacity = 1 }: EmblemShape,
  color: string,
): string {
  return strokeWidth
    ? `<path d="${path}" fill="none" stroke="${color}" stroke-width="${strokeWidth}" stroke-opacity="${strokeOpacity}"/>`
    : `<path d="${path}" fill="${color}"/>`;
}

function formatBackground(outline: Artwork['background']): string {
  const stops = gradients.background.map(
    ({ offset, color }) => `<stop offset="${offset}" stop-color="${color}"/>`,
  );
  return `
    <linearGradient id="background" x2="0" y2="1">${stops.join('')}</linearGradient>
    <rect width="100%" height="100%" rx="${outline === 'circle' ? '50%' : 0}" fill="url(#background)"/>`;
}

function formatSvg({ shapes, color, canvasSize, background }: Artwork): string {
  return `
    <svg viewBox="0 0 ${canvasSize} ${canvasSize}" style="position: fixed; inset: 0">
      ${background ? formatBackground(background) : ''}
      <g transform="translate(${canvasSize / 2} ${canvasSize / 2})">
        ${shapes.map(shape => formatPath(shape, color)).join('')}
      </g>
    </svg>`;
}

/** A square background gives a PNG without an alpha channel, which the App Store requires of the icon. */
export async function renderPng(
  page: Page,
  artwork: Artwork,
  pixelSize: number,
): Promise<Buffer> {
  await page.setViewportSize({ width: pixelSize, height: pixelSize });
  await page.setContent(formatSvg(artwork));
  return page.screenshot({ omitBackground: artwork.background !== 'square' });
}
