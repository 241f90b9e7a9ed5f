import { chromium } from '@playwright/test';
import playwrightConfig from '../playwright.config';
import { writeAndroidResources } from './icons/androidResources';
import { writeAssetCatalog } from './icons/iosAssetCatalog';

/** Writes the icons, launch emblems and colours of both native projects. */
async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  try {
    const page = await browser.newPage();
    await writeAndroidResources(page);
    await writeAssetCatalog(page);
  } finally {
    await browser.close();
  }
}

generateIcons();
