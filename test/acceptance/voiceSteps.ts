import { AUDIO_DIRECTORY } from '../../src/services/FileStore';
import {
  advanceClock,
  openNewEditor,
  pressButton,
  renderApp,
} from '../support/renderApp';

/** What the fake recognizer dictates in its first three seconds. */
export const DICTATED_TEXT = 'The candle burned clean all the';

/** Leaves the recorder running after three seconds. */
export async function startRecording(services) {
  await pressButton('Start recording');
  await advanceClock(services, 3_000);
}

export async function renderAppWhileRecording(initialServices?) {
  const services = await renderApp(initialServices);
  await openNewEditor('Voice Note');
  await startRecording(services);
  return services;
}

/** Leaves the app on the page of a three-second voice entry. */
export async function renderAppWithVoiceEntry(initialServices?) {
  const services = await renderAppWhileRecording(initialServices);
  await pressButton('Stop recording');
  await pressButton('Save voice note');
  return services;
}

export function listNoteRows({ databaseFile }) {
  return databaseFile.selectRows(
    `SELECT transcript, sum(duration_sec) AS durationSec
     FROM audio_notes JOIN audio_segments ON audio_note_id = id GROUP BY id ORDER BY created_at`,
  );
}

export function listAudioFiles({ files }) {
  return files.listFileNames(AUDIO_DIRECTORY);
}
