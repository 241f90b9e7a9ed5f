import { screen } from '@testing-library/react-native';
import { exportArchive, openSampleJournal } from '../support/backup';
import {
  openNewEditor,
  pressButton,
  setLifecycleState,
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
