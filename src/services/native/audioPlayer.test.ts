import { audioPlayer } from './audioPlayer';

const mockSound = {
  addPlayBackListener: jest.fn(),
  addPlaybackEndListener: jest.fn(),
  removePlayBackListener: jest.fn(),
  removePlaybackEndListener: jest.fn(),
  seekToPlayer: jest.fn(),
  setSubscriptionDuration: jest.fn(),
  startPlayer: jest.fn(),
  stopPlayer: jest.fn(),
};

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
}));

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockSound },
}));

const DURATION_MS = 10_000;

beforeEach(() => {
  Object.values(mockSound).forEach(method => method.mockReset());
});

function startPlayback(offsetSec = 0) {
  const controller = new AbortController();
  const onProgress = jest.fn();
  const result = audioPlayer.playFile('audio/a.wav', {
    offsetSec,
    signal: controller.signal,
    onProgress,
  });
  return { controller, onProgress, result };
}

function emitProgress(positionMs) {
  const [listener] = mockSound.addPlayBackListener.mock.lastCall;
  listener({ currentPosition: positionMs, duration: DURATION_MS });
}

function emitEnd() {
  emitProgress(DURATION_MS);
  const [listener] = mockSound.addPlaybackEndListener.mock.lastCall;
  listener({ currentPosition: DURATION_MS, duration: DURATION_MS });
}

it('seeks to the offset in milliseconds', async () => {
  const { result } = startPlayback(4);
  emitEnd();
  await result;
  expect(mockSound.seekToPlayer).toHaveBeenCalledWith(4_000);
});

it('skips the progress events that precede the seek', () => {
  const { onProgress } = startPlayback(4);
  emitProgress(100);
  emitProgress(4_100);
  expect(onProgress.mock.calls).toEqual([[4.1]]);
});

it.each([
  [9_900, 'completed'],
  [5_000, 'stopped'],
])('reports an end event at %i ms as %s', async (positionMs, endReason) => {
  const { result } = startPlayback();
  emitProgress(positionMs);
  emitEnd();
  expect(await result).toBe(endReason);
});

it('stops the native player when the signal aborts', async () => {
  const { controller, result } = startPlayback();
  controller.abort();
  await result;
  expect(mockSound.stopPlayer).toHaveBeenCalledTimes(1);
});

it('rejects when the file cannot be played', async () => {
  mockSound.startPlayer.mockRejectedValue(new Error('Playback error'));
  await expect(startPlayback().result).rejects.toThrow('Playback error');
});
