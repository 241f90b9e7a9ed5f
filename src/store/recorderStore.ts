import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  MAX_RECORDING_SEC,
  sumDurationSec,
  type AudioNoteInput,
  type AudioSegment,
} from '../domain/audioNote';
import { joinPhrases } from '../domain/transcription';
import {
  recordFailure,
  type OperationContext,
} from '../operations/OperationContext';
import {
  recordAudio,
  type RecordingEndReason,
} from '../operations/recordAudio';
import type {
  CaptureProgress,
  RecognitionResult,
} from '../services/VoiceServices';

const LEVEL_HISTORY_LENGTH = 52;

type RecorderStatus = 'idle' | 'starting' | 'recording' | 'pausing' | 'paused';

/** Why a recording paused without the user's asking. */
export type RecorderNotice = Exclude<RecordingEndReason, 'stopped'>;

interface RecorderValues {
  status: RecorderStatus;
  notice: RecorderNotice | null;
  /** The completed segments. */
  note: AudioNoteInput | null;
  elapsedSec: number;
  /** Recent input levels, oldest first. */
  levels: number[];
  /** Null until the first segment starts. */
  isTranscribing: boolean | null;
  finalText: string;
  interimText: string;
}

interface RecorderState extends RecorderValues {
  /** Starts or resumes. The microphone permission must be granted. */
  startRecording(): void;
  /** Resolves once the current segment has been passed to `onNoteChange`. */
  pauseRecording(notice?: RecorderNotice): Promise<void>;
  /** Resets the recorder, unless the last segment failed and its notice must be read first. */
  finishRecording(): Promise<'recorded' | 'empty' | 'failed'>;
  discardRecording(): Promise<void>;
}

export type RecorderStore = StoreApi<RecorderState>;

/** The receiver owns the note's files from the first `onNoteChange`. */
interface RecorderListener {
  onNoteChange(note: AudioNoteInput): void;
  onNoteDiscard(note: AudioNoteInput): void;
}

const INITIAL_VALUES: RecorderValues = {
  status: 'idle',
  notice: null,
  note: null,
  elapsedSec: 0,
  levels: Array(LEVEL_HISTORY_LENGTH).fill(0),
  isTranscribing: null,
  finalText: '',
  interimText: '',
};

export function isCapturing({ status }: RecorderValues): boolean {
  return status !== 'idle' && status !== 'paused';
}

/** One store exists for each form that can record. */
export function createRecorderStore(
  context: OperationContext,
  listener: RecorderListener,
): RecorderStore {
  const { clock, keepAwake, random } = context.services;
  let activeRun: { controller: AbortController; done: Promise<void> } | null =
    null;

  return createStore<RecorderState>((set, get) => {
    function getCompletedSec(): number {
      return sumDurationSec(get().note?.segments ?? []);
    }

    function handleProgress({ durationSec, level }: CaptureProgress): void {
      set(({ status, levels }) => ({
        status: status === 'starting' ? 'recording' : status,
        elapsedSec: getCompletedSec() + durationSec,
        levels: [...levels.slice(1), Math.min(Math.max(level, 0), 1)],
      }));
    }

    function handleResult({ text, isFinal }: RecognitionResult): void {
      set(({ finalText }) =>
        isFinal
          ? { finalText: joinPhrases(finalText, text), interimText: '' }
          : { interimText: text.trim() },
      );
    }

    function handleSegmentEnd(segment: AudioSegment | null): void {
      handleResult({ text: get().interimText, isFinal: true });
      if (segment) {
        const { note: previousNote, finalText } = get();
        // The segments of a saved note never change, so each longer version has a new id.
        const note: AudioNoteInput = {
          id: random.createId(),
          segments: [...(previousNote?.segments ?? []), segment],
          transcript: finalText,
          createdAt: previousNote?.createdAt ?? clock.getNow().toISOString(),
        };
        set({ note });
        listener.onNoteChange(note);
      }
      set({ elapsedSec: getCompletedSec() });
    }

    async function runRecording(signal: AbortSignal): Promise<void> {
      const allowScreenOff = keepAwake.keepScreenOn('recording');
      const endReason = await recordAudio(context, {
        signal,
        maxDurationSec: MAX_RECORDING_SEC - getCompletedSec(),
        onSegmentStart: isTranscribing => set({ isTranscribing }),
        onProgress: handleProgress,
        onResult: handleResult,
        onSegmentEnd: handleSegmentEnd,
      }).catch((): RecordingEndReason => 'failed');
      allowScreenOff();
      if (endReason === 'failed') {
        recordFailure(context, 'record');
      }
      activeRun = null;
      set(({ note, notice }) => ({
        status: note ? 'paused' : 'idle',
        notice: endReason === 'stopped' ? notice : endReason,
      }));
    }

    return {
      ...INITIAL_VALUES,
      startRecording() {
        if (!activeRun) {
          set({ status: 'starting', notice: null });
          const controller = new AbortController();
          activeRun = { controller, done: runRecording(controller.signal) };
        }
      },
      async pauseRecording(notice) {
        if (activeRun) {
          set({ status: 'pausing', notice: notice ?? null });
          activeRun.controller.abort();
          await activeRun.done;
        }
      },
      async finishRecording() {
        const wasCapturing = isCapturing(get());
        await get().pauseRecording();
        const { note, notice } = get();
        if (wasCapturing && notice === 'failed') {
          return 'failed';
        }
        set(INITIAL_VALUES);
        return note ? 'recorded' : 'empty';
      },
      async discardRecording() {
        await get().pauseRecording();
        const { note } = get();
        set(INITIAL_VALUES);
        if (note) {
          listener.onNoteDiscard(note);
        }
      },
    };
  });
}
