import type { Preview } from './preview';

export const PASSPHRASE = 'rowan salt lantern moth';

export async function openBackupScreen(preview: Preview) {
  await preview.pressButton('Settings');
  await preview.pressButton(/^Back up or restore/);
}

export async function submitNewPassphrase(preview: Preview) {
  await preview.typeText('Passphrase', PASSPHRASE);
  await preview.typeText('Repeat passphrase', PASSPHRASE);
  await preview.pressButton('Seal and save');
}

export async function submitPassphrase(preview: Preview, text = PASSPHRASE) {
  await preview.typeText('Passphrase', text);
  await preview.pressButton('Restore journal');
}

/** Loads the sample year and saves a backup of it. Ends on the Backup screen. */
export async function saveSampleBackup(preview: Preview) {
  await preview.loadSampleYear();
  await openBackupScreen(preview);
  await preview.pressButton('Create a backup');
  await submitNewPassphrase(preview);
  await preview.pressButton('Done');
}
