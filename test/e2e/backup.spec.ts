import {
  openBackupScreen,
  saveSampleBackup,
  submitPassphrase,
} from '../support/backupPreview';
import { expect, test } from '../support/preview';

test('restores a journal after Delete all', async ({ preview }) => {
  await saveSampleBackup(preview);
  await preview.pressButton('Back');
  await preview.pressButton('Delete all data');
  await preview.typeText('Type DELETE to confirm', 'DELETE');
  await preview.pressButton('Delete');
  await expect(preview.getVisibleText(/grimoire is empty/)).toBeVisible();

  await openBackupScreen(preview);
  await preview.pressButton('Restore a backup');
  await preview.pressButton('Choose backup file');
  await submitPassphrase(preview);
  await preview.pressButton('Open my journal');
  await expect(preview.getVisibleText('1 due')).toBeVisible();
});
