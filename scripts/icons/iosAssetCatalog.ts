import type { Page } from '@playwright/test';
import { colors } from '../../src/theme/colors';
import { writeProjectFile } from '../projectFiles';
import { APP_ICON, LAUNCH_EMBLEM, LAUNCH_EMBLEM_SIZE } from './artwork';
import { renderPng } from './renderPng';

const CATALOG_DIRECTORY = 'ios/Evenfall/Images.xcassets';
const APP_ICON_PIXEL_SIZE = 1024;
const SCREEN_SCALES = [2, 3];

function writeContentsFile(directory: string, contents: object): void {
  const info = { author: 'xcode', version: 1 };
  writeProjectFile(
    `${directory}/Contents.json`,
    `${JSON.stringify({ ...contents, info }, null, 2)}\n`,
  );
}

function writeColorSet(name: string, hexColor: string): void {
  const components = {
    red: `0x${hexColor.slice(1, 3)}`,
    green: `0x${hexColor.slice(3, 5)}`,
    blue: `0x${hexColor.slice(5, 7)}`,
    alpha: '1.000',
  };
  writeContentsFile(`${CATALOG_DIRECTORY}/${name}.colorset`, {
    colors: [
      { idiom: 'universal', color: { 'color-space': 'srgb', components } },
    ],
  });
}

async function writeAppIconSet(page: Page): Promise<void> {
  const directory = `${CATALOG_DIRECTORY}/AppIcon.appiconset`;
  const filename = 'AppIcon.png';
  const size = `${APP_ICON_PIXEL_SIZE}x${APP_ICON_PIXEL_SIZE}`;
  writeProjectFile(
    `${directory}/${filename}`,
    await renderPng(
      page,
      { ...APP_ICON, background: 'square' },
      APP_ICON_PIXEL_SIZE,
    ),
  );
  writeContentsFile(directory, {
    images: [{ filename, idiom: 'universal', platform: 'ios', size }],
  });
}

async function writeEmblemImageSet(page: Page): Promise<void> {
  const directory = `${CATALOG_DIRECTORY}/Emblem.imageset`;
  const images = [];
  for (const scale of SCREEN_SCALES) {
    const filename = `Emblem@${scale}x.png`;
    writeProjectFile(
      `${directory}/${filename}`,
      await renderPng(page, LAUNCH_EMBLEM, LAUNCH_EMBLEM_SIZE * scale),
    );
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  writeContentsFile(directory, { images });
}

export async function writeAssetCatalog(page: Page): Promise<void> {
  writeContentsFile(CATALOG_DIRECTORY, {});
  writeColorSet('Midnight', colors.backgroundTop);
  writeColorSet('Gold', colors.accent);
  await writeAppIconSet(page);
  await writeEmblemImageSet(page);
}
