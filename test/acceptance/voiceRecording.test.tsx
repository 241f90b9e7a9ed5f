import { act, fireEvent, screen } from '@testing-library/react-native';
import { countRows, createTestServices } from '../support/journal';
import {
  actAndSettle,
  advanceClock,
  chooseEntryAction,
  openNewEditor,
  pressButton,
  renderApp,
  restartApp,
  setLifecycleState,
  typeText,
} from '../support/renderApp';
import {
  fillNewSpell,
  renderAppWithDueSpell,
  saveNewSpell,
  submitReview,
  tapFirstNotification,
} from './spellSteps';
import {
  DICTATED_TEXT,
  listAudioFiles,
  listNoteRows,
  renderAppWhileRecording,
  renderAppWithVoiceEntry,
  startRecording,
} from './voiceSteps';

const DICTATED_ROW = { transcript: DICTATED_TEXT, durationSec: 3 };

describe('acceptance check 9: a denied microphone', () => {
  async function refuseMicrophone() {
    const services = await renderApp();
    services.voice.microphone.promptAnswer = 'denied';
    await openNewEditor('Voice Note');
    await pressButton('Start recording');
    return services;
  }

  it('explains why the microphone is needed', async () => {
    await refuseMicrophone();
    expect(
      screen.getByText(/needs it to record a voice note/),
    ).toBeOnTheScreen();
  });

  it('opens the system settings', async () => {
    const { voice } = await refuseMicrophone();
    await pressButton('Open settings');
    expect(voice.microphone.openSettingsCount).toBe(1);
  });

  it('shows the explanation on opening after an earlier refusal', async () => {
    const { voice } = await renderApp();
    voice.microphone.permission = 'denied';
    await openNewEditor('Voice Note');
    expect(
      screen.getByRole('button', { name: 'Open settings' }),
    ).toBeOnTheScreen();
  });

  it('records after the permission is granted in the settings', async () => {
    const services = await refuseMicrophone();
    await setLifecycleState(services, 'background');
    services.voice.microphone.permission = 'granted';
    await setLifecycleState(services, 'active');
    await startRecording(services);
    expect(screen.getByText('0:03')).toBeOnTheScreen();
  });
});

describe('a voice entry', () => {
  it('shows the transcript while recording', async () => {
    await renderAppWhileRecording();
    expect(screen.getByText(`${DICTATED_TEXT}…`)).toBeOnTheScreen();
  });

  it('saves a paused and resumed recording as one note', async () => {
    const services = await renderAppWhileRecording();
    await pressButton('Pause recording');
    await advanceClock(services, 60_000);
    await pressButton('Resume recording');
    await advanceClock(services, 1_000);
    await pressButton('Stop recording');
    await pressButton('Save voice note');
    expect(listNoteRows(services)).toEqual([
      { transcript: `${DICTATED_TEXT} way down,`, durationSec: 4 },
    ]);
  });

  it('saves the corrected transcript', async () => {
    const services = await renderAppWhileRecording();
    await pressButton('Stop recording');
    await typeText('Transcript 1', 'The candle burned green.');
    await pressButton('Save voice note');
    expect(listNoteRows(services)[0].transcript).toBe(
      'The candle burned green.',
    );
  });

  it('shows the limit for a transcript that is too long', async () => {
    await renderAppWhileRecording();
    await pressButton('Stop recording');
    await typeText('Transcript 1', 'a'.repeat(20_001));
    expect(screen.getByText(/20,000 characters or fewer/)).toBeOnTheScreen();
  });

  it('cannot be saved after its recording is removed', async () => {
    await renderAppWhileRecording();
    await pressButton('Stop recording');
    await pressButton('Remove voice note 1');
    await pressButton('Remove');
    await pressButton('Save voice note');
    expect(
      screen.getByText('Record something before saving.'),
    ).toBeOnTheScreen();
  });

  it('keeps the audio with a blank transcript when transcription is unavailable', async () => {
    const services = createTestServices();
    services.voice.recognizer.hasInstalledLanguage = false;
    await renderAppWithVoiceEntry(services);
    expect(listNoteRows(services)).toEqual([
      { transcript: '', durationSec: 3 },
    ]);
    expect(screen.getByText('Transcription unavailable.')).toBeOnTheScreen();
  });
});

describe('a recording that is cut short', () => {
  it('says what was kept after an interruption', async () => {
    const { voice } = await renderAppWhileRecording();
    await actAndSettle(() => voice.microphone.endCapture('interrupted'));
    expect(
      screen.getByText(
        'The recording was interrupted. The 0:03 you recorded is kept.',
      ),
    ).toBeOnTheScreen();
  });

  it('says what was kept when the storage fills', async () => {
    const services = await renderAppWhileRecording();
    services.files.freeBytes = 1_000;
    await advanceClock(services, 2_000);
    expect(
      screen.getByText(/out of storage.* 0:05 you recorded is kept/),
    ).toBeOnTheScreen();
  });

  it('is kept as a draft when the recorder is closed', async () => {
    const services = await renderAppWhileRecording();
    await pressButton('Close');
    await pressButton('Keep draft');
    await restartApp(services);
    await openNewEditor('Voice Note');
    await pressButton('Resume');
    await pressButton('Save voice note');
    expect(listNoteRows(services)).toEqual([DICTATED_ROW]);
  });

  it('survives a process kill in the background, where no timer runs', async () => {
    const services = await renderAppWhileRecording();
    await act(async () => services.lifecycle.setState('background'));
    await restartApp(services);
    expect(await listAudioFiles(services)).toHaveLength(1);
  });

  it('is kept when a notification tap covers the editor', async () => {
    const services = await renderAppWithDueSpell();
    await chooseEntryAction('Edit');
    await pressButton('Add a voice note');
    await startRecording(services);
    await tapFirstNotification(services);
    await advanceClock(services, 60_000);
    await submitReview();
    await pressButton('Back');
    await pressButton('Finish recording');
    await pressButton('Save spell');
    expect(listNoteRows(services)).toEqual([DICTATED_ROW]);
  });
});

describe('attaching', () => {
  it('keeps a running recording when Android Back closes the sheet', async () => {
    const services = await renderApp();
    await fillNewSpell();
    await pressButton('Add a voice note');
    await startRecording(services);
    await actAndSettle(() =>
      fireEvent(screen.getByText('0:03'), 'requestClose'),
    );
    await pressButton('Save spell');
    expect(listNoteRows(services)).toEqual([DICTATED_ROW]);
  });

  it('saves every segment in a quick note, which saves between them', async () => {
    const services = await renderApp();
    services.voice.recognizer.hasInstalledLanguage = false;
    await openNewEditor('Quick Note');
    await pressButton('Add a voice note');
    await startRecording(services);
    await pressButton('Pause recording');
    await pressButton('Resume recording');
    await advanceClock(services, 2_000);
    await pressButton('Stop recording');
    await pressButton('Done');
    expect(listNoteRows(services)).toEqual([
      { transcript: '', durationSec: 5 },
    ]);
    expect(await listAudioFiles(services)).toHaveLength(2);
  });

  it('adds a note to a saved entry from Entry detail', async () => {
    const services = await renderApp();
    await saveNewSpell();
    await pressButton('Add a voice note');
    await startRecording(services);
    await pressButton('Stop recording');
    await pressButton('Attach voice note');
    expect(screen.getByText(DICTATED_TEXT)).toBeOnTheScreen();
    expect(countRows(services, 'drafts')).toBe(0);
  });
});

describe('audio files', () => {
  it('are deleted with a discarded recording', async () => {
    const services = await renderAppWhileRecording();
    await pressButton('Discard recording');
    await pressButton('Discard');
    expect(await listAudioFiles(services)).toEqual([]);
  });

  it('are deleted when the recorder is closed without a draft', async () => {
    const services = await renderAppWhileRecording();
    await pressButton('Close');
    await pressButton('Discard');
    expect(await listAudioFiles(services)).toEqual([]);
  });

  it('are deleted with their entry', async () => {
    const services = await renderAppWithVoiceEntry();
    await chooseEntryAction('Delete entry');
    await pressButton('Delete');
    expect(await listAudioFiles(services)).toEqual([]);
  });

  it('stay when an edit that removed a saved note is discarded', async () => {
    const services = await renderAppWithVoiceEntry();
    await chooseEntryAction('Edit');
    await pressButton('Remove voice note 1');
    await pressButton('Remove');
    await pressButton('Close');
    await pressButton('Discard');
    expect(await listAudioFiles(services)).toHaveLength(1);
  });
});
