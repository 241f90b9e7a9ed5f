import type {
  AudioRecorder,
  CaptureOptions,
  CaptureResult,
  Microphone,
  MicrophonePermission,
} from '../../src/services/VoiceServices';
import type { FakeDevice } from './createFakeServices';
import { startProgressTicks } from './fakeProgress';

export const FAILED_CAPTURE: CaptureResult = {
  endReason: 'failed',
  durationSec: 0,
};

/** A repeatable level that rises and falls like syllables within phrases. */
function computeLevel(timeSec: number) {
  const phrase = Math.abs(Math.sin(timeSec * 2.4));
  const syllable = Math.abs(Math.sin(timeSec * 19));
  return 0.25 + Math.sqrt(phrase) * (0.35 + 0.4 * syllable);
}

/** The permission and the one capture that a phone allows at a time. A file holds its duration as text. */
export class FakeMicrophone implements Microphone, AudioRecorder {
  permission: MicrophonePermission = 'undetermined';
  promptAnswer: MicrophonePermission = 'granted';
  promptCount = 0;
  openSettingsCount = 0;
  /** Makes every capture fail at its start, as when another app holds the microphone. */
  isBusy = false;
  /** Ends the current capture. Null while none runs. */
  endCapture: ((endReason: CaptureResult['endReason']) => void) | null = null;

  constructor(private readonly device: FakeDevice) {}

  get isCapturing() {
    return this.endCapture !== null;
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') {
      this.promptCount += 1;
      // Android reports the prompt as `background`.
      this.device.lifecycle.setState('background');
      this.permission = this.promptAnswer;
      this.device.lifecycle.setState('active');
    }
    return this.permission === 'granted';
  }

  async openSettings() {
    this.openSettingsCount += 1;
  }

  async recordFile(path: string, { signal, onProgress }: CaptureOptions) {
    if (this.isBusy || this.isCapturing || this.permission !== 'granted') {
      return FAILED_CAPTURE;
    }
    let durationSec = 0;
    const endReason = await new Promise<CaptureResult['endReason']>(resolve => {
      const stopTicks = startProgressTicks(this.device.clock, elapsedSec => {
        durationSec = elapsedSec;
        onProgress({ durationSec, level: computeLevel(durationSec) });
      });
      const endCapture = (reason: CaptureResult['endReason']) => {
        stopTicks();
        resolve(reason);
      };
      this.endCapture = endCapture;
      signal.addEventListener('abort', () => endCapture('stopped'));
      onProgress({ durationSec, level: 0 });
    });
    this.endCapture = null;
    await this.device.files.writeText(path, String(durationSec));
    return { endReason, durationSec };
  }
}
