import { readFileSync } from 'node:fs';
import {
  openBackupScreen,
  PASSPHRASE,
  saveSampleBackup,
  submitNewPassphrase,
  submitPassphrase,
} from '../support/backupPreview';
import { expect, test } from '../support/preview';

const LONG_FILE_NAME =
  'Evenfall-2027-01-18 (copy from the old phone before the repair shop wiped it) (2).zip';

function selectPanelOption(preview, label, option) {
  return preview.panel.getByLabel(label).selectOption(option);
}

async function captureState(preview, text, name) {
  await expect(preview.getVisibleText(text)).toBeVisible();
  await preview.captureScreenshot(name);
}

async function copySelectedFile(preview, name) {
  const download = preview.page.waitForEvent('download');
  await preview.pressPanelButton('Download');
  await preview.panel.getByLabel('Add a file').setInputFiles({
    name,
    mimeType: 'application/zip',
    buffer: readFileSync(await (await download).path()),
  });
  await expect(preview.panel.getByLabel('File to open')).toHaveValue(name);
}

test('captures making a backup', async ({ preview }) => {
  await preview.loadSampleYear();
  await preview.pressButton('Settings');
  await selectPanelOption(preview, 'Database fault', 'fail reads');
  await preview.pressButton(/^Back up or restore/);
  await captureState(preview, 'This page won’t open', 'backup-load-error');
  await selectPanelOption(preview, 'Database fault', 'slow reads');
  await preview.pressButton('Try again');
  await preview.captureScreenshot('backup-loading');
  await selectPanelOption(preview, 'Database fault', 'none');
  await captureState(preview, 'No backup yet', 'backup-never');

  await preview.pressButton('Create a backup');
  await preview.captureScreenshot('backup-passphrase');
  await preview.typeText('Passphrase', PASSPHRASE);
  await preview.typeText('Repeat passphrase', 'rowan salt');
  await preview.pressButton('Show Passphrase');
  await preview.pressButton('Seal and save');
  await captureState(preview, /don’t match/, 'backup-passphrase-mismatch');

  await selectPanelOption(preview, 'Free space', '100 KB');
  await submitNewPassphrase(preview);
  await captureState(preview, /enough room/, 'backup-no-space');
  await selectPanelOption(preview, 'Free space', '10 GB');
  await selectPanelOption(preview, 'File dialog', 'cancel');
  await selectPanelOption(preview, 'Backup speed', 'slow');
  await preview.pressButton('Try again');
  await captureState(preview, /^[3-6]\d%$/, 'backup-progress');
  await selectPanelOption(preview, 'Backup speed', 'normal');
  await captureState(preview, 'Not saved yet', 'backup-not-saved');

  await selectPanelOption(preview, 'File dialog', 'fail');
  await preview.pressButton('Choose where to save');
  await captureState(preview, /may be full/, 'backup-save-failed');
  await selectPanelOption(preview, 'File dialog', 'succeed');
  await preview.pressButton('Choose where to save');
  await captureState(preview, 'Backup saved', 'backup-saved');
  await preview.pressButton('Done');
  await captureState(preview, 'Last backup', 'backup-last');
});

test('captures a restore on an erased phone', async ({ preview }) => {
  await saveSampleBackup(preview);
  await preview.pressPanelButton('Erase phone');
  await expect(preview.getVisibleText(/grimoire is empty/)).toBeVisible();

  await openBackupScreen(preview);
  await captureState(preview, 'Nothing here yet', 'backup-empty');
  await preview.pressButton('Restore a backup');
  await preview.captureScreenshot('restore-choose');
  await preview.pressPanelButton('Add a damaged copy');
  await preview.pressButton('Choose backup file');
  await submitPassphrase(preview);
  await captureState(preview, /is damaged/, 'restore-damaged');

  await selectPanelOption(preview, 'File to open', 'Evenfall-2027-01-18.zip');
  await copySelectedFile(preview, LONG_FILE_NAME);
  await preview.pressButton('Choose another file');
  await submitPassphrase(preview, 'Rowan salt lantern moth');
  await captureState(preview, /doesn’t open/, 'restore-wrong-passphrase');

  await selectPanelOption(preview, 'Backup speed', 'slow');
  await submitPassphrase(preview);
  await preview.pressButton('Stop');
  await captureState(preview, /Stop now/, 'restore-confirm-stop');
  await selectPanelOption(preview, 'Backup speed', 'normal');
  await captureState(preview, 'Journal restored', 'restore-done');
  await preview.pressButton('Open my journal');
  await expect(preview.getVisibleText('1 due')).toBeVisible();
});
