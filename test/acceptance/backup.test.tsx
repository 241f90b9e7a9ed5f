import { screen } from '@testing-library/react-native';
import {
  dumpJournal,
  exportArchive,
  listTemporaryPaths,
  openSampleJournal,
  PASSPHRASE,
} from '../support/backup';
import { countRows, failStatements } from '../support/journal';
import {
  actAndSettle,
  pressButton,
  renderApp,
  typeText,
} from '../support/renderApp';

// Encryption takes real time, during which the fake timers race ahead.
const FAKE_TIMEOUT_MS = 3_600_000;

let archive;

beforeAll(async () => {
  archive = await exportArchive(await openSampleJournal(9));
});

function findText(text) {
  return screen.findByText(text, {}, { timeout: FAKE_TIMEOUT_MS });
}

async function openBackupScreen(existingServices) {
  const services = await renderApp(existingServices);
  await pressButton('Settings');
  await pressButton(/Back up or restore/);
  return services;
}

async function openNewBackup() {
  const { services } = await openSampleJournal(9);
  await openBackupScreen(services);
  await pressButton('Create a backup');
  return services;
}

async function submitNewPassphrase(passphrase, confirmation = passphrase) {
  await typeText('Passphrase', passphrase);
  await typeText('Repeat passphrase', confirmation);
  await pressButton('Seal and save');
}

/** Opens an empty app and chooses a file with the content `base64`. */
async function chooseBackupFile(base64) {
  const services = await openBackupScreen();
  services.backup.documentPicker.addDocument('Backup.zip', base64);
  await pressButton('Restore a backup');
  await pressButton('Choose backup file');
  return services;
}

async function submitPassphrase(passphrase) {
  await findText('Backup.zip');
  await typeText('Passphrase', passphrase);
  await pressButton('Restore journal');
}

it('moves a journal to a new phone', async () => {
  const oldPhone = await openNewBackup();
  await submitNewPassphrase(PASSPHRASE);
  await findText('Backup saved');
  await actAndSettle(() => screen.unmount());

  const newPhone = await chooseBackupFile(
    oldPhone.backup.documentPicker.documents.get('Evenfall-2027-01-15.zip'),
  );
  await submitPassphrase(PASSPHRASE);
  await findText('Journal restored');
  expect(dumpJournal({ services: newPhone })).toEqual(
    dumpJournal({ services: oldPhone }),
  );
});

describe('backing up', () => {
  it('warns that a lost passphrase cannot be recovered', async () => {
    await openNewBackup();
    expect(screen.getByText(/can’t be recovered/)).toBeOnTheScreen();
  });

  it('refuses a short passphrase', async () => {
    await openNewBackup();
    await submitNewPassphrase('moon');
    expect(screen.getByText('Use at least 12 characters.')).toBeOnTheScreen();
  });

  it('refuses a confirmation that differs', async () => {
    await openNewBackup();
    await submitNewPassphrase(PASSPHRASE, `${PASSPHRASE}s`);
    expect(screen.getByText(/don’t match/)).toBeOnTheScreen();
  });

  it('shows the time of the last backup', async () => {
    await openNewBackup();
    await submitNewPassphrase(PASSPHRASE);
    await findText('Backup saved');
    await pressButton('Done');
    expect(screen.getByText(/^today, 9:00/)).toBeOnTheScreen();
  });

  it('offers the Save dialog again after a cancellation', async () => {
    const { documentPicker } = (await openNewBackup()).backup;
    documentPicker.outcome = 'cancel';
    await submitNewPassphrase(PASSPHRASE);
    await findText('Not saved yet');
    documentPicker.outcome = 'succeed';
    await pressButton('Choose where to save');
    expect(documentPicker.documents.size).toBe(1);
  });
});

describe('restoring', () => {
  it('says beforehand that deleted entries return', async () => {
    await chooseBackupFile(archive);
    await findText('Backup.zip');
    expect(screen.getByText('Deleted entries return')).toBeOnTheScreen();
  });

  it('names the cause for a file that is not a backup', async () => {
    await chooseBackupFile(btoa('a holiday photograph, not an archive'));
    expect(await findText(/isn’t a complete backup/)).toBeOnTheScreen();
  });

  it('accepts the right passphrase after a wrong one', async () => {
    await chooseBackupFile(archive);
    await submitPassphrase('another passphrase');
    await findText(/doesn’t open this backup/);
    await submitPassphrase(PASSPHRASE);
    expect(await findText('Journal restored')).toBeOnTheScreen();
  });

  it('retries a failed write without asking for the passphrase again', async () => {
    const services = await chooseBackupFile(archive);
    const stopFailing = failStatements(services, /^COMMIT/);
    await submitPassphrase(PASSPHRASE);
    await findText('Nothing was restored');
    stopFailing();
    await pressButton('Try again');
    expect(await findText('Journal restored')).toBeOnTheScreen();
  });

  it('changes nothing when stopped during the merge', async () => {
    const services = await chooseBackupFile(archive);
    let resumeMerge;
    services.databaseFile.beforeStatement = sql =>
      sql.startsWith('BEGIN') &&
      new Promise(resolve => (resumeMerge = resolve));
    await submitPassphrase(PASSPHRASE);
    await findText('67%');
    await pressButton('Back');
    await pressButton('Stop');
    await actAndSettle(resumeMerge);
    await findText('Restore journal');
    expect(countRows(services, 'entries')).toBe(0);
  });

  it('deletes its copy of the file on leaving', async () => {
    const services = await chooseBackupFile(archive);
    await findText('Backup.zip');
    await pressButton('Back');
    expect(listTemporaryPaths(services)).toEqual([]);
  });
});
