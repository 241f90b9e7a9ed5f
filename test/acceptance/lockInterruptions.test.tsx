import { screen } from '@testing-library/react-native';
import { updateSettings } from '../../src/operations/updateSettings';
import {
  exportArchive,
  openSampleJournal,
  PASSPHRASE,
} from '../support/backup';
import {
  openNewEditor,
  pressButton,
  renderApp,
  setLifecycleState,
  typeText,
} from '../support/renderApp';
import { answerPrompt, leaveAndReturn, renderUnlockedApp } from './lockSteps';
import { startRecording } from './voiceSteps';

// Reading the archive takes real time, during which the fake timers keep advancing.
const FAKE_TIMEOUT_MS = 3_600_000;

let archive;

beforeAll(async () => {
  archive = await exportArchive(await openSampleJournal(2));
});

it('stops playback when the journal locks', async () => {
  const services = await renderUnlockedApp();
  await openNewEditor('Voice Note');
  await startRecording(services);
  await pressButton('Stop recording');
  await pressButton('Save voice note');
  await pressButton('Play voice note 1');
  expect(services.voice.player.playingPaths).toHaveLength(1);
  await leaveAndReturn(services);
  expect(services.voice.player.playingPaths).toEqual([]);
});

it('keeps the file from a picker that outlasted its exemption', async () => {
  const services = await renderUnlockedApp();
  const { documentPicker } = services.backup;
  const importFile = documentPicker.importFile.bind(documentPicker);
  documentPicker.addDocument('Backup.zip', archive);
  documentPicker.importFile = path => {
    services.lifecycle.setState('background');
    services.clock.advanceTime(45_000);
    return importFile(path);
  };
  await pressButton('Settings');
  await pressButton('Back up or restore');
  await pressButton('Restore a backup');
  await pressButton('Choose backup file');
  await setLifecycleState(services, 'active');
  expect(screen.getByText('Your journal is locked.')).toBeVisible();
  await answerPrompt(services, 'succeeded');
  expect(
    await screen.findByText('Backup.zip', {}, { timeout: FAKE_TIMEOUT_MS }),
  ).toBeOnTheScreen();
});

describe('a backup that finishes under the lock', () => {
  async function lockDuringBackup() {
    const context = await openSampleJournal(2);
    await updateSettings(context, { lockEnabled: true });
    const services = await renderApp(context.services);
    await answerPrompt(services, 'succeeded');
    const { archiver } = services.backup;
    const createArchive = archiver.createArchive.bind(archiver);
    archiver.createArchive = (...parameters) => {
      services.lifecycle.setState('background');
      return createArchive(...parameters);
    };
    await pressButton('Settings');
    await pressButton('Back up or restore');
    await pressButton('Create a backup');
    await typeText('Passphrase', PASSPHRASE);
    await typeText('Repeat passphrase', PASSPHRASE);
    await pressButton('Seal and save');
    await screen.findByText(
      /\.zip$/,
      { includeHiddenElements: true },
      { timeout: FAKE_TIMEOUT_MS },
    );
    await setLifecycleState(services, 'active');
    return services;
  }

  it('opens no Save dialog over the lock screen', async () => {
    const { backup } = await lockDuringBackup();
    expect(backup.documentPicker.documents.size).toBe(0);
  });

  it('opens the Save dialog after the unlock', async () => {
    const services = await lockDuringBackup();
    await answerPrompt(services, 'succeeded');
    expect(services.backup.documentPicker.documents.size).toBe(1);
  });
});
