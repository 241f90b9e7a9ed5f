import { audioPlayer } from './audioPlayer';
import { audioRecorder } from './audioRecorder';

let mockSound;

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
}));
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockSound },
}));

beforeEach(() => {
  jest.useFakeTimers();
  mockSound = {
    setSubscriptionDuration: jest.fn(),
    startRecorder: jest.fn(),
    stopRecorder: jest.fn(),
    startPlayer: jest.fn(),
    seekToPlayer: jest.fn(),
    stopPlayer: jest.fn(),
  };
  for (const eventName of ['RecordBack', 'PlayBack', 'PlaybackEnd']) {
    mockSound[`add${eventName}Listener`] = listener => {
      mockSound[`emit${eventName}`] = listener;
    };
    mockSound[`remove${eventName}Listener`] = jest.fn();
  }
});

describe('audioRecorder', () => {
  function startCapture() {
    const controller = new AbortController();
    const onProgress = jest.fn();
    const result = audioRecorder.recordFile('audio/a.m4a', {
      signal: controller.signal,
      onProgress,
    });
    mockSound.emitRecordBack({ currentPosition: 1_500, currentMetering: -15 });
    return { controller, onProgress, result };
  }

  it('passes a plain absolute path', () => {
    startCapture();
    expect(mockSound.startRecorder.mock.calls[0][0]).toBe(
      '/documents/journal/audio/a.m4a',
    );
  });

  it('converts milliseconds and decibels', () => {
    expect(startCapture().onProgress).toHaveBeenCalledWith({
      durationSec: 1.5,
      level: 0.75,
    });
  });

  it('treats missing progress events as an interruption', async () => {
    const { result } = startCapture();
    jest.advanceTimersByTime(2_000);
    expect(await result).toEqual({
      endReason: 'interrupted',
      durationSec: 1.5,
    });
  });

  it('reports no audio when the file cannot be finalized', async () => {
    mockSound.stopRecorder.mockRejectedValue(new Error('stop failed'));
    const { controller, result } = startCapture();
    controller.abort();
    expect(await result).toEqual({ endReason: 'failed', durationSec: 0 });
  });
});

describe('audioPlayer', () => {
  const duration = 10_000;

  function startPlayback(offsetSec = 0) {
    const controller = new AbortController();
    const result = audioPlayer.playFile('audio/a.wav', {
      offsetSec,
      signal: controller.signal,
      onProgress: () => {},
    });
    return { controller, result };
  }

  it.each([
    [9_900, 'completed'],
    [3_000, 'stopped'],
  ])(
    'reads an end event after position %d ms as %s',
    async (currentPosition, expectedReason) => {
      const { result } = startPlayback();
      mockSound.emitPlayBack({ currentPosition, duration });
      mockSound.emitPlayBack({ currentPosition: duration, duration });
      mockSound.emitPlaybackEnd({ currentPosition: duration, duration });
      expect(await result).toBe(expectedReason);
    },
  );

  it('seeks in milliseconds', async () => {
    const { controller, result } = startPlayback(2.5);
    controller.abort();
    await result;
    expect(mockSound.seekToPlayer).toHaveBeenCalledWith(2_500);
  });

  it('releases a player that was stopped while it started', async () => {
    const { controller, result } = startPlayback();
    controller.abort();
    await result;
    expect(mockSound.stopPlayer).toHaveBeenCalledTimes(1);
  });
});
