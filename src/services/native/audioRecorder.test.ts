import { audioRecorder } from './audioRecorder';

const mockSound = {
  addRecordBackListener: jest.fn(),
  removeRecordBackListener: jest.fn(),
  setSubscriptionDuration: jest.fn(),
  startRecorder: jest.fn(),
  stopRecorder: jest.fn(),
};

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
}));

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockSound },
}));

beforeEach(() => {
  jest.useFakeTimers();
  Object.values(mockSound).forEach(method => method.mockReset());
});

function recordForThreeSeconds() {
  const controller = new AbortController();
  const onProgress = jest.fn();
  const result = audioRecorder.recordFile('audio/a.m4a', {
    signal: controller.signal,
    onProgress,
  });
  const [emitProgress] = mockSound.addRecordBackListener.mock.lastCall;
  emitProgress({ currentPosition: 3_000, currentMetering: -30 });
  return { controller, onProgress, result };
}

it('records to a plain path in the private directory', () => {
  recordForThreeSeconds();
  const [path] = mockSound.startRecorder.mock.lastCall;
  expect(path).toBe('/documents/journal/audio/a.m4a');
});

it('converts milliseconds and decibels', () => {
  const { onProgress } = recordForThreeSeconds();
  expect(onProgress).toHaveBeenCalledWith({ durationSec: 3, level: 0.5 });
});

it('reports the duration after a requested stop', async () => {
  const { controller, result } = recordForThreeSeconds();
  controller.abort();
  expect(await result).toEqual({ endReason: 'stopped', durationSec: 3 });
});

it('reports an interruption when the progress events stop', async () => {
  const { result } = recordForThreeSeconds();
  jest.advanceTimersByTime(2_000);
  expect(await result).toEqual({ endReason: 'interrupted', durationSec: 3 });
});

it('reports no audio when the file cannot be closed', async () => {
  mockSound.stopRecorder.mockRejectedValue(new Error('stop failed'));
  const { controller, result } = recordForThreeSeconds();
  controller.abort();
  expect(await result).toEqual({ endReason: 'failed', durationSec: 0 });
});
