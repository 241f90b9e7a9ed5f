import { defineConfig } from '@playwright/test';
import which from 'which';

const port = Number(process.env.PREVIEW_PORT ?? 5173);
const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium');

function createScreenshotProject(name: string, previewQuery: string) {
  return {
    name,
    testDir: 'test/screenshots',
    use: { previewQuery, deviceScaleFactor: 2 },
  };
}

export default defineConfig<{ previewQuery: string }>({
  fullyParallel: true,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    actionTimeout: 30_000,
    viewport: { width: 1200, height: 980 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    createScreenshotProject('small-phone', 'size=320x568'),
    createScreenshotProject('regular-phone', 'size=390x844'),
    createScreenshotProject('large-phone', 'size=430x932'),
    createScreenshotProject('large-text', 'size=390x844&textScale=2'),
  ],
  webServer: {
    command: 'npm run dev -- --strictPort',
    port,
    reuseExistingServer: !process.env.CI,
  },
});
