import { createSound, type AudioSet } from 'react-native-nitro-sound';
import {
  PROGRESS_INTERVAL_MS,
  type AudioRecorder,
  type CaptureResult,
} from '../VoiceServices';
import { getAbsolutePath } from './privateDirectory';

// Both platforms default to AAC in an MPEG-4 container.
const AUDIO_SETTINGS: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 44_100,
  AudioEncodingBitRate: 64_000,
};
const SILENCE_DB = -60;
// iOS reports no interruption, as by a call: the progress events just stop.
const PROGRESS_TIMEOUT_MS = 2_000;

export const audioRecorder: AudioRecorder = {
  async recordFile(path, { signal, onProgress }) {
    const sound = createSound();
    let durationSec = 0;
    let progressTimer: ReturnType<typeof setTimeout> | undefined;

    const ending = new Promise<CaptureResult['endReason']>(resolve => {
      signal.addEventListener('abort', () => resolve('stopped'));
      sound.addRecordBackListener(
        ({ currentPosition, currentMetering = SILENCE_DB }) => {
          clearTimeout(progressTimer);
          progressTimer = setTimeout(
            () => resolve('interrupted'),
            PROGRESS_TIMEOUT_MS,
          );
          durationSec = currentPosition / 1000;
          onProgress({ durationSec, level: 1 - currentMetering / SILENCE_DB });
        },
      );
    });

    try {
      sound.setSubscriptionDuration(PROGRESS_INTERVAL_MS / 1000);
      await sound.startRecorder(getAbsolutePath(path), AUDIO_SETTINGS, true);
      const endReason = await ending;
      await sound.stopRecorder();
      return { endReason, durationSec };
    } catch {
      // An MPEG-4 file has no index until stopRecorder succeeds.
      return { endReason: 'failed', durationSec: 0 };
    } finally {
      sound.removeRecordBackListener();
      clearTimeout(progressTimer);
    }
  },
};
