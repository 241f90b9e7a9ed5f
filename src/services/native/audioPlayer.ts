import { createSound } from 'react-native-nitro-sound';
import {
  PROGRESS_INTERVAL_MS,
  type AudioPlayer,
  type PlaybackEndReason,
} from '../VoiceServices';
import { getAbsolutePath } from './privateDirectory';

const COMPLETION_TOLERANCE_MS = 1_000;

export const audioPlayer: AudioPlayer = {
  async playFile(path, { offsetSec, signal, onProgress }) {
    const sound = createSound();
    let positionMs = offsetSec * 1000;

    const ending = new Promise<PlaybackEndReason>(resolve => {
      signal.addEventListener('abort', () => resolve('stopped'));
      // Skips the events before the seek, and the one at `duration` that precedes every end event.
      sound.addPlayBackListener(({ currentPosition, duration }) => {
        if (currentPosition > positionMs && currentPosition < duration) {
          positionMs = currentPosition;
          onProgress(positionMs / 1000);
        }
      });
      // iOS also reports a call or unplugged headphones as the end of the file.
      sound.addPlaybackEndListener(({ duration }) =>
        resolve(
          duration - positionMs <= COMPLETION_TOLERANCE_MS
            ? 'completed'
            : 'stopped',
        ),
      );
    });

    try {
      sound.setSubscriptionDuration(PROGRESS_INTERVAL_MS / 1000);
      await sound.startPlayer(getAbsolutePath(path));
      if (offsetSec > 0) {
        await sound.seekToPlayer(offsetSec * 1000);
      }
      return await ending;
    } finally {
      sound.removePlayBackListener();
      sound.removePlaybackEndListener();
      await sound.stopPlayer();
    }
  },
};
