import { fireEvent, screen } from '@testing-library/react-native';
import { AUDIO_DIRECTORY } from '../../src/services/FileStore';
import { failStatements } from '../support/journal';
import {
  actAndSettle,
  advanceClock,
  pressButton,
  setLifecycleState,
  typeText,
} from '../support/renderApp';
import {
  DICTATED_TEXT,
  listAudioFiles,
  listNoteRows,
  renderAppWhileRecording,
  renderAppWithVoiceEntry,
  startRecording,
} from './voiceSteps';

async function renderAppWhilePlaying() {
  const services = await renderAppWithVoiceEntry();
  await pressButton('Play voice note 1');
  await advanceClock(services, 2_000);
  return services;
}

describe('the player', () => {
  it('shows its progress', async () => {
    await renderAppWhilePlaying();
    expect(screen.getByRole('slider')).toHaveAccessibilityValue({
      text: '0:02 of 0:03',
    });
  });

  it('seeks by a screen reader action', async () => {
    await renderAppWhilePlaying();
    await actAndSettle(() =>
      fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
        nativeEvent: { actionName: 'decrement' },
      }),
    );
    expect(screen.getByRole('slider')).toHaveAccessibilityValue({
      text: '0:00 of 0:03',
    });
  });

  it.each([
    [
      'the app enters the background',
      services => setLifecycleState(services, 'background'),
    ],
    ['its screen is closed', () => pressButton('Back')],
    ['its screen is covered', () => pressButton('Add a voice note')],
  ])('stops when %s', async (_, hidePlayer) => {
    const services = await renderAppWhilePlaying();
    await hidePlayer(services);
    expect(services.voice.player.playingPaths).toEqual([]);
  });

  it('reports a missing file and keeps the transcript', async () => {
    const { files } = await renderAppWhileRecording();
    await pressButton('Stop recording');
    await files.deletePath(AUDIO_DIRECTORY);
    await pressButton('Save voice note');
    expect(screen.getByText(/audio file is missing/)).toBeOnTheScreen();
    expect(screen.getByText(DICTATED_TEXT)).toBeOnTheScreen();
  });

  it('reports a file that cannot be played', async () => {
    const { voice } = await renderAppWithVoiceEntry();
    voice.player.shouldFail = true;
    await pressButton('Play voice note 1');
    expect(screen.getByText(/couldn’t be played/)).toBeOnTheScreen();
  });
});

describe('a note whose first segment is missing', () => {
  async function renderAppWithMissingSegment() {
    const services = await renderAppWhileRecording();
    await pressButton('Pause recording');
    await services.files.deletePath(AUDIO_DIRECTORY);
    await pressButton('Resume recording');
    await advanceClock(services, 2_000);
    await pressButton('Stop recording');
    await pressButton('Save voice note');
    return services;
  }

  it('says that a part is missing', async () => {
    await renderAppWithMissingSegment();
    expect(screen.getByText(/^Part of this recording/)).toBeOnTheScreen();
  });

  it('plays the remaining segment', async () => {
    const services = await renderAppWithMissingSegment();
    await pressButton('Play voice note 1');
    await advanceClock(services, 1_000);
    expect(screen.getByRole('slider')).toHaveAccessibilityValue({
      text: '0:01 of 0:02',
    });
  });
});

describe('editing a transcript on Entry detail', () => {
  it('saves while typing', async () => {
    const services = await renderAppWithVoiceEntry();
    await pressButton('Edit transcript 1');
    await typeText('Transcript 1', 'Mórrígan’s candle');
    expect(listNoteRows(services)[0].transcript).toBe('Mórrígan’s candle');
  });

  it('shows the limit for a text that is too long', async () => {
    await renderAppWithVoiceEntry();
    await pressButton('Edit transcript 1');
    await typeText('Transcript 1', 'a'.repeat(20_001));
    await pressButton('Done');
    expect(screen.getByText(/20,000 characters or fewer/)).toBeOnTheScreen();
  });

  it('shows the text that the entry editor saved meanwhile', async () => {
    await renderAppWithVoiceEntry();
    await pressButton('Edit transcript 1');
    await pressButton('Edit entry');
    await typeText('Transcript 1', 'Newer words');
    await pressButton('Save voice note');
    expect(screen.getByText('Newer words')).toBeOnTheScreen();
  });

  it('keeps the text in the field when the write fails', async () => {
    const services = await renderAppWithVoiceEntry();
    await pressButton('Edit transcript 1');
    failStatements(services, /UPDATE audio_notes/);
    await typeText('Transcript 1', 'Unsaved words');
    await pressButton('Done');
    expect(screen.getByLabelText('Transcript 1')).toHaveDisplayValue(
      'Unsaved words',
    );
  });
});

describe('removing a note on Entry detail', () => {
  it('deletes its file', async () => {
    const services = await renderAppWithVoiceEntry();
    const firstFileNames = await listAudioFiles(services);
    await pressButton('Add a voice note');
    await startRecording(services);
    await pressButton('Stop recording');
    await pressButton('Attach voice note');
    await pressButton('Remove voice note 2');
    await pressButton('Remove');
    expect(await listAudioFiles(services)).toEqual(firstFileNames);
  });

  it('is not offered for the only note of a voice entry', async () => {
    await renderAppWithVoiceEntry();
    expect(
      screen.queryByRole('button', { name: 'Remove voice note 1' }),
    ).toBeNull();
  });
});
