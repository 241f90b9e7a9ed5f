import type { ReactElement } from 'react';
import { MIN_FREE_BYTES } from '../../src/operations/recordAudio';
import { AUDIO_DIRECTORY } from '../../src/services/FileStore';
import { Checkbox, type ControlsProps } from './controls';

const LOW_FREE_BYTES = 1_000_000;
const AMPLE_FREE_BYTES = 10_000_000_000;

export function VoiceControls({
  services: { clock, files, lifecycle, voice },
}: ControlsProps): ReactElement {
  const { microphone, player, recognizer } = voice;

  function denyMicrophone(isDenied: boolean): void {
    microphone.endCapture?.('interrupted');
    microphone.permission = isDenied ? 'denied' : 'granted';
    // The app reads the permission again on each lifecycle event, as on a return from the system settings.
    lifecycle.setState(lifecycle.getState());
  }

  function failRecognition(shouldFail: boolean): void {
    recognizer.shouldFailAtStart = shouldFail;
    if (shouldFail) {
      microphone.endCapture?.('failed');
    }
  }

  function interruptAudio(): void {
    microphone.endCapture?.('interrupted');
    player.playbacks.forEach(playback => playback.interrupt());
  }

  return (
    <fieldset>
      <legend>Voice</legend>
      <p>
        Microphone {microphone.isCapturing ? 'open' : 'closed'}. The preview
        dictates a fixed script and plays no sound.
      </p>
      <button onClick={() => clock.advanceTime(14_000)}>+14 seconds</button>
      <button onClick={interruptAudio}>Incoming call</button>
      <button onClick={() => files.deletePath(AUDIO_DIRECTORY)}>
        Delete audio files
      </button>
      <Checkbox
        label="Deny microphone"
        value={microphone.permission === 'denied'}
        onChange={denyMicrophone}
      />
      <Checkbox
        label="Microphone busy"
        value={microphone.isBusy}
        onChange={isBusy => (microphone.isBusy = isBusy)}
      />
      <Checkbox
        label="No speech model"
        value={!recognizer.hasInstalledLanguage}
        onChange={isMissing => (recognizer.hasInstalledLanguage = !isMissing)}
      />
      <Checkbox
        label="Fail recognition"
        value={recognizer.shouldFailAtStart}
        onChange={failRecognition}
      />
      <Checkbox
        label="Fail playback"
        value={player.shouldFail}
        onChange={shouldFail => (player.shouldFail = shouldFail)}
      />
      <Checkbox
        label="No space for audio"
        value={files.freeBytes < MIN_FREE_BYTES}
        onChange={isLow =>
          (files.freeBytes = isLow ? LOW_FREE_BYTES : AMPLE_FREE_BYTES)
        }
      />
      {microphone.openSettingsCount > 0 && (
        <p>Opened system settings: microphone</p>
      )}
    </fieldset>
  );
}
