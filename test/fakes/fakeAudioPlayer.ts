import type {
  AudioPlayer,
  PlaybackEndReason,
  PlaybackOptions,
} from '../../src/services/VoiceServices';
import type { FakeDevice } from './createFakeServices';
import { startProgressTicks } from './fakeProgress';

/** The length of a file that FakeMicrophone did not write. */
const DEFAULT_DURATION_SEC = 60;

/** Plays in silence as the clock advances. */
export class FakeAudioPlayer implements AudioPlayer {
  shouldFail = false;
  /** The files that are playing. `interrupt` acts as a phone call would. */
  readonly playbacks = new Set<{ path: string; interrupt(): void }>();

  constructor(private readonly device: FakeDevice) {}

  get playingPaths() {
    return [...this.playbacks].map(({ path }) => path);
  }

  async playFile(
    path: string,
    { offsetSec, signal, onProgress }: PlaybackOptions,
  ) {
    const content = this.device.files.contents.get(path);
    if (this.shouldFail || content === undefined) {
      throw new Error(`Cannot play ${path}`);
    }
    const durationSec = Number(content) || DEFAULT_DURATION_SEC;
    return new Promise<PlaybackEndReason>(resolve => {
      const playback = { path, interrupt: () => endPlayback('stopped') };
      const stopTicks = startProgressTicks(this.device.clock, elapsedSec =>
        offsetSec + elapsedSec < durationSec
          ? onProgress(offsetSec + elapsedSec)
          : endPlayback('completed'),
      );
      const endPlayback = (endReason: PlaybackEndReason) => {
        stopTicks();
        this.playbacks.delete(playback);
        resolve(endReason);
      };
      this.playbacks.add(playback);
      signal.addEventListener('abort', playback.interrupt);
    });
  }
}
