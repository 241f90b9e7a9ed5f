import { unlink } from '@dr.pogodin/react-native-fs';
import { ExpoSpeechRecognitionModule as nativeModule } from 'expo-speech-recognition';
import { AppState } from 'react-native';
import { speechRecognizer } from './speechRecognizer';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/cache',
  readdir: async () => ['temp_1.pcm', 'image.png'],
  unlink: jest.fn(),
}));

jest.mock('expo', () => {
  const { EventEmitter } = require('node:events');
  const events = new EventEmitter();
  const calls = [];
  return {
    requireNativeModule: () => ({
      events,
      calls,
      start: options => calls.push(['start', options]),
      stop: () => calls.push(['stop']),
      abort: () => calls.push(['abort']),
      addListener(name, listener) {
        events.on(name, listener);
        return { remove: () => events.off(name, listener) };
      },
    }),
  };
});

const { events, calls } = nativeModule;
const URI = 'file:///documents/journal/audio/a.wav';
const PHRASE = 'Salt on the sill';

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  AppState.currentState = 'active';
  events.removeAllListeners();
  calls.length = 0;
});

function requestCapture() {
  const controller = new AbortController();
  const onProgress = jest.fn();
  const onResult = jest.fn();
  const result = speechRecognizer.recordFile('audio/a.wav', {
    languageTag: 'en-GB',
    signal: controller.signal,
    onProgress,
    onResult,
  });
  return { controller, onProgress, onResult, result };
}

function startCapture() {
  const capture = requestCapture();
  events.emit('audiostart', { uri: URI, timestamp: 0 });
  return capture;
}

function emitEnd(uri = URI) {
  events.emit('audioend', { uri, timestamp: 4_500 });
  events.emit('end');
}

function listCallNames() {
  return calls.map(([name]) => name);
}

it('requires on-device recognition', () => {
  startCapture();
  expect(calls[0][1].requiresOnDeviceRecognition).toBe(true);
});

it('persists the audio in the private directory', () => {
  startCapture();
  expect(calls[0][1].recordingOptions).toMatchObject({
    persist: true,
    outputDirectory: '/documents/journal/audio',
    outputFileName: 'a.wav',
  });
});

it('reports the duration and the scaled level', () => {
  const { onProgress } = startCapture();
  events.emit('volumechange', { value: 4 });
  jest.advanceTimersByTime(500);
  expect(onProgress).toHaveBeenLastCalledWith({ durationSec: 0.5, level: 0.5 });
});

it('skips the empty final result of iOS 18', () => {
  const { onResult } = startCapture();
  events.emit('result', { isFinal: false, results: [{ transcript: 'Salt' }] });
  events.emit('result', { isFinal: true, results: [] });
  expect(onResult.mock.calls).toEqual([[{ text: 'Salt', isFinal: false }]]);
});

it.each([
  ['completes a phrase when the next result restarts', 'Then', [PHRASE]],
  ['leaves a phrase open when the next result revises it', 'Salt the sill', []],
])('%s', (_, nextText, expectedFinalTexts) => {
  const { onResult } = startCapture();
  for (const transcript of [PHRASE, nextText]) {
    events.emit('result', { isFinal: false, results: [{ transcript }] });
  }
  const finalResults = onResult.mock.calls
    .flat()
    .filter(({ isFinal }) => isFinal);
  expect(finalResults.map(({ text }) => text)).toEqual(expectedFinalTexts);
});

it('ignores the error that can follow a requested stop', async () => {
  const { controller, result } = startCapture();
  controller.abort();
  events.emit('error', { error: 'no-speech' });
  emitEnd();
  expect(await result).toEqual({ endReason: 'stopped', durationSec: 4.5 });
});

it.each([
  ['interrupted', 'interrupted'],
  ['network', 'failed'],
])(
  'keeps the file after the error %s and reports %s',
  async (error, endReason) => {
    const { result } = startCapture();
    events.emit('error', { error });
    emitEnd();
    expect(await result).toEqual({ endReason, durationSec: 4.5 });
  },
);

it('reports a failure when no file was written', async () => {
  const { controller, result } = startCapture();
  controller.abort();
  emitEnd(null);
  expect(await result).toEqual({ endReason: 'failed', durationSec: 0 });
});

it('aborts when no end event follows the stop', () => {
  startCapture().controller.abort();
  jest.advanceTimersByTime(2_000);
  expect(listCallNames()).toEqual(['start', 'stop', 'abort']);
});

it('aborts at once in the background', () => {
  const { controller } = startCapture();
  AppState.currentState = 'background';
  controller.abort();
  expect(listCallNames()).toEqual(['start', 'abort']);
});

it('defers a stop until the microphone has opened', () => {
  requestCapture().controller.abort();
  expect(listCallNames()).toEqual(['start']);
  events.emit('audiostart', { uri: URI, timestamp: 0 });
  expect(listCallNames()).toEqual(['start', 'stop']);
});

it('leaves no listener or timer after the end', async () => {
  const { controller, result } = startCapture();
  controller.abort();
  emitEnd();
  await result;
  expect([events.eventNames(), jest.getTimerCount()]).toEqual([[], 0]);
});

it('deletes only its own temporary files', async () => {
  await speechRecognizer.deleteTemporaryFiles();
  expect(unlink.mock.calls).toEqual([['/cache/temp_1.pcm']]);
});
