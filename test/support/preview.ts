import { test as baseTest, expect, type Page } from '@playwright/test';

/** A Monday, with a waxing gibbous moon in Gemini. */
const START_TIME = '2027-01-18T09:12:00Z';
// The first load also bundles the dependencies.
const STARTUP_TIMEOUT_MS = 150_000;
const ANIMATION_DURATION_MS = 700;

/** Drives the browser preview: `app` is the phone, and `panel` the device controls beside it. */
function createPreview(page: Page, screenshotDirectory: string) {
  const app = page.frameLocator('#phone');
  const panel = page.locator('#panel');

  function pressControl(role, name: string | RegExp) {
    return app.getByRole(role, { name, exact: true }).click();
  }

  function pressButton(name: string | RegExp) {
    return pressControl('button', name);
  }

  function pressPanelButton(name: string | RegExp) {
    return panel.getByRole('button', { name, exact: true }).click();
  }

  return {
    page,
    app,
    panel,
    pressControl,
    pressButton,
    pressPanelButton,
    getVisibleText: (text: string | RegExp) =>
      app.getByText(text).filter({ visible: true }),
    typeText: (name: string, text: string) =>
      app.getByRole('textbox', { name, exact: true }).fill(text),
    async openNewEditor(typeName: string) {
      await pressButton('New entry');
      await pressButton(new RegExp(`^${typeName}:`));
    },
    async chooseEntryAction(name: string) {
      await pressButton('More actions');
      await pressButton(name);
    },
    async loadSampleYear() {
      await pressPanelButton('Load a sample year');
      await panel
        .getByText('Sample loaded')
        .waitFor({ timeout: STARTUP_TIMEOUT_MS });
    },
    /** Scrolls the section with the heading `name` to the top. */
    scrollToHeading: (name: string) =>
      app
        .getByRole('heading', { name, exact: true })
        .evaluate(heading => heading.scrollIntoView({ container: 'nearest' })),
    async captureScreenshot(name: string) {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page
        .locator('#phone')
        .screenshot({ path: `${screenshotDirectory}/${name}.png` });
    },
  };
}

export type Preview = ReturnType<typeof createPreview>;

/** Supplies `preview` on an empty journal, and fails the test on an uncaught error in the page. */
export const test = baseTest.extend<{ preview: Preview; previewQuery: string }>(
  {
    previewQuery: ['', { option: true }],
    preview: async ({ page, previewQuery }, runTest, testInfo) => {
      const pageErrors: Error[] = [];
      page.on('pageerror', error => pageErrors.push(error));
      const preview = createPreview(
        page,
        `screenshots/${testInfo.project.name}`,
      );
      await page.goto(`/?now=${START_TIME}&${previewQuery}`);
      await expect
        .poll(
          async () =>
            pageErrors.length +
            (await preview.panel.getByRole('group').count()),
          { timeout: STARTUP_TIMEOUT_MS },
        )
        .toBeGreaterThan(0);
      expect(pageErrors).toEqual([]);
      await runTest(preview);
      expect(pageErrors).toEqual([]);
    },
  },
);

export { expect };
