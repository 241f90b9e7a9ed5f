import { expect, test } from '../support/preview';

const LOCK_SWITCH = 'Fingerprint or face lock';

/** Waits for prompt number `promptCount` in the panel, then presses `answer`. */
async function answerPrompt(preview, promptCount, answer) {
  await preview.panel.getByText(`System prompt ${promptCount} `).waitFor();
  await preview.pressPanelButton(answer);
}

test('captures the lock', async ({ preview }) => {
  await preview.pressButton('Settings');
  await preview.panel.getByLabel('Fingerprint enrolled').uncheck();
  await preview.pressControl('switch', LOCK_SWITCH);
  await preview.captureScreenshot('lock-unavailable');
  await preview.pressButton('Got it');
  await preview.panel.getByLabel('Fingerprint enrolled').check();
  await preview.pressControl('switch', LOCK_SWITCH);
  await answerPrompt(preview, 1, 'Accept');
  await preview.captureScreenshot('settings');
  await preview.pressButton('Lock after');
  await preview.captureScreenshot('settings-timeout');
  await preview.panel.getByLabel('In background').check();
  await preview.panel.getByLabel('In background').uncheck();
  await answerPrompt(preview, 2, 'Cancel prompt');
  await expect(preview.app.getByRole('button')).toHaveCount(2);
  await preview.captureScreenshot('lock');
  await preview.pressButton('Unlock');
  await answerPrompt(preview, 3, 'Reject');
  await preview.captureScreenshot('lock-failed');
  await preview.pressButton('Unlock');
  await answerPrompt(preview, 4, 'Lock out');
  await answerPrompt(preview, 5, 'Cancel prompt');
  await preview.captureScreenshot('lock-passcode');
  await preview.panel.getByLabel('Passcode set').uncheck();
  await preview.pressButton('Unlock');
  await expect(preview.getVisibleText('The lock is off')).toBeVisible();
  await preview.captureScreenshot('lock-passcode-removed');
});

test('captures Settings and Delete all', async ({ preview }) => {
  await preview.loadSampleYear();
  await preview.panel.getByLabel('Deny notifications').check();
  await preview.panel.getByLabel('Deny exact alarms').check();
  await preview.pressButton('Settings');
  await preview.pressButton('Notifications');
  await preview.scrollToHeading('Reminders');
  await preview.captureScreenshot('settings-denied');
  await preview.pressButton('Wording');
  await preview.captureScreenshot('settings-wording');
  await preview.pressControl('radio', /^Direct/);
  await preview.pressButton('Hemisphere');
  await preview.captureScreenshot('settings-hemisphere');
  await preview.pressControl('radio', /^Southern/);
  await preview.pressButton('Delete all data');
  await preview.captureScreenshot('delete-all');
  await preview.typeText('Type DELETE to confirm', 'DELETE');
  await preview.panel.getByLabel('Database fault').selectOption('fail writes');
  await preview.pressButton('Delete');
  await preview.captureScreenshot('delete-all-failed');
  await preview.panel.getByLabel('Database fault').selectOption('none');
  await preview.pressButton('Delete');
  await expect(preview.getVisibleText(/Your grimoire is empty/)).toBeVisible();
});

test('captures Privacy and Credits', async ({ preview }) => {
  await preview.pressButton('Settings');
  await preview.pressButton('Your privacy');
  await preview.captureScreenshot('privacy');
  await preview.getVisibleText(/^There is no bin/).scrollIntoViewIfNeeded();
  await preview.captureScreenshot('privacy-end');
  await preview.pressButton('Back');
  await preview.pressButton('Credits');
  await preview.captureScreenshot('credits');
  await preview.scrollToHeading('Made with');
  await preview.captureScreenshot('credits-end');
  await preview.pressButton(/^Cormorant SC/);
  await expect(preview.getVisibleText('PREAMBLE')).toBeVisible();
  await preview.captureScreenshot('credits-license');
});
