import { openTestJournal } from '../../test/support/journal';
import { AUDIO_DIRECTORY } from '../services/FileStore';
import { createRecorderStore } from './recorderStore';

const flushPromises = () => new Promise(setImmediate);

async function startRecorder(configureServices = _services => {}) {
  const context = await openTestJournal();
  const { services } = context;
  services.voice.microphone.permission = 'granted';
  configureServices(services);
  const notes = [];
  const { getState } = createRecorderStore(context, {
    onNoteChange: note => notes.push(note),
    onNoteDiscard: () => {},
  });
  getState().startRecording();
  await flushPromises();
  return {
    ...services,
    notes,
    getState,
    async advanceSeconds(durationSec) {
      await flushPromises();
      services.clock.advanceTime(durationSec * 1000);
      await flushPromises();
    },
    async endCapture(endReason) {
      services.voice.microphone.endCapture(endReason);
      await flushPromises();
    },
    /** Returns the extension and duration of each segment. */
    listSegments: () =>
      notes
        .at(-1)
        .segments.map(({ fileName, durationSec }) => [
          fileName.split('.')[1],
          durationSec,
        ]),
  };
}

describe('segments', () => {
  it('keeps the segment and restarts after the recognizer fails', async () => {
    const recorder = await startRecorder();
    await recorder.advanceSeconds(5);
    await recorder.endCapture('failed');
    await recorder.advanceSeconds(2);
    await recorder.getState().finishRecording();
    expect(recorder.listSegments()).toEqual([
      ['wav', 5],
      ['wav', 2],
    ]);
  });

  it('continues with the plain recorder after repeated errors', async () => {
    const recorder = await startRecorder();
    await recorder.advanceSeconds(5);
    recorder.voice.recognizer.shouldFailAtStart = true;
    await recorder.endCapture('failed');
    await recorder.advanceSeconds(2);
    await recorder.getState().finishRecording();
    expect(recorder.listSegments()).toEqual([
      ['wav', 5],
      ['m4a', 2],
    ]);
  });

  it('keeps transcribing through any number of silence timeouts', async () => {
    const recorder = await startRecorder();
    for (let index = 0; index < 5; index++) {
      await recorder.advanceSeconds(8);
      await recorder.endCapture('failed');
    }
    expect(recorder.getState().isTranscribing).toBe(true);
  });

  it('uses the plain recorder when the language query rejects', async () => {
    const recorder = await startRecorder(({ voice }) => {
      voice.recognizer.listLanguageTags = () => Promise.reject(new Error());
    });
    expect(recorder.getState()).toMatchObject({
      status: 'recording',
      isTranscribing: false,
    });
  });

  it('gives each longer version a new id, so that a save writes its segments', async () => {
    const recorder = await startRecorder();
    await recorder.advanceSeconds(1);
    await recorder.getState().pauseRecording();
    recorder.getState().startRecording();
    await recorder.advanceSeconds(1);
    await recorder.getState().pauseRecording();
    expect(recorder.notes[1].id).not.toBe(recorder.notes[0].id);
  });

  it('leaves no file when stopped at once', async () => {
    const { getState, files } = await startRecorder();
    expect(await getState().finishRecording()).toBe('empty');
    expect(await files.listFileNames(AUDIO_DIRECTORY)).toEqual([]);
  });

  it('ignores a second start', async () => {
    const { getState, voice } = await startRecorder();
    getState().startRecording();
    await flushPromises();
    expect(voice.recognizer.startCount).toBe(1);
  });

  it('does not open the microphone when paused while starting', async () => {
    const { getState, voice } = await startRecorder();
    await getState().pauseRecording();
    getState().startRecording();
    await getState().pauseRecording();
    expect(voice.recognizer.startCount).toBe(1);
  });
});

describe('limits and faults', () => {
  it('caps the sum of the segments at ten minutes', async () => {
    const recorder = await startRecorder();
    await recorder.advanceSeconds(400);
    await recorder.getState().pauseRecording();
    recorder.getState().startRecording();
    await recorder.advanceSeconds(400);
    expect(recorder.getState()).toMatchObject({
      status: 'paused',
      notice: 'limitReached',
      elapsedSec: 600,
    });
  });

  it('does not start on full storage', async () => {
    const { getState } = await startRecorder(({ files }) => {
      files.freeBytes = 0;
    });
    expect(getState()).toMatchObject({ status: 'idle', notice: 'storageFull' });
  });

  it('reports a microphone that another app holds', async () => {
    const { getState } = await startRecorder(({ voice }) => {
      voice.microphone.isBusy = true;
    });
    expect(getState()).toMatchObject({ status: 'idle', notice: 'failed' });
  });

  it('reports a last segment that could not be written', async () => {
    const recorder = await startRecorder();
    await recorder.advanceSeconds(1);
    recorder.files.freeBytes = 0;
    expect(await recorder.getState().finishRecording()).toBe('failed');
  });

  it('keeps the screen on only while recording', async () => {
    const { getState, keepAwake } = await startRecorder();
    expect(keepAwake.activeReasons.size).toBe(1);
    await getState().pauseRecording();
    expect(keepAwake.activeReasons.size).toBe(0);
  });
});
