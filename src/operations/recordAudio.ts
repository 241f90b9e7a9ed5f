import type { AudioSegment } from '../domain/audioNote';
import { findRecognitionLanguage } from '../domain/transcription';
import { AUDIO_DIRECTORY, getAudioPath } from '../services/FileStore';
import type {
  CaptureOptions,
  CaptureResult,
  RecognitionResult,
} from '../services/VoiceServices';
import { deleteAudioFiles } from './deleteAudioFiles';
import type { OperationContext } from './OperationContext';

/** Android copies a segment of up to 19.2 MB when it ends, and the entry must still be saved. */
export const MIN_FREE_BYTES = 30_000_000;
const STORAGE_CHECK_INTERVAL_SEC = 2;
const MIN_SEGMENT_SEC = 0.25;
// The recognizer also ends by itself after a silence. Only an end this soon after its start counts as an error.
const EARLY_FAILURE_SEC = 3;
const MAX_EARLY_FAILURE_COUNT = 3;

export type RecordingEndReason =
  CaptureResult['endReason'] | 'limitReached' | 'storageFull';

/** `onProgress` reports the duration of the current segment. */
interface RecordAudioOptions extends CaptureOptions {
  maxDurationSec: number;
  onSegmentStart(isTranscribing: boolean): void;
  onResult(result: RecognitionResult): void;
  /** `segment` is null when the capture left no usable audio. */
  onSegmentEnd(segment: AudioSegment | null): void;
}

interface SegmentResult {
  endReason: RecordingEndReason;
  durationSec: number;
}

// Neither query may prevent a recording, so each has a default.

function checkStorageFull({ services }: OperationContext): Promise<boolean> {
  return services.files.getFreeBytes().then(
    freeBytes => freeBytes < MIN_FREE_BYTES,
    () => false,
  );
}

function findLanguageTag({
  services,
}: OperationContext): Promise<string | null> {
  return services.voice.recognizer.listLanguageTags().then(
    tags => findRecognitionLanguage(tags, services.locale.languageTag),
    () => null,
  );
}

/** Records one file, without transcription when `languageTag` is null. */
async function recordSegment(
  context: OperationContext,
  languageTag: string | null,
  options: RecordAudioOptions,
): Promise<SegmentResult> {
  const { random, voice } = context.services;
  const controller = new AbortController();
  let stopReason: RecordingEndReason | undefined;
  let nextStorageCheckSec = STORAGE_CHECK_INTERVAL_SEC;

  function stopCapture(reason: RecordingEndReason): void {
    stopReason ??= reason;
    controller.abort();
  }

  const captureOptions: CaptureOptions = {
    signal: controller.signal,
    onProgress(progress) {
      options.onProgress(progress);
      if (progress.durationSec >= options.maxDurationSec) {
        stopCapture('limitReached');
      } else if (progress.durationSec >= nextStorageCheckSec) {
        nextStorageCheckSec = progress.durationSec + STORAGE_CHECK_INTERVAL_SEC;
        checkStorageFull(context).then(
          isFull => isFull && stopCapture('storageFull'),
        );
      }
    },
  };

  const fileName = `${random.createId()}.${languageTag ? 'wav' : 'm4a'}`;
  options.signal.addEventListener('abort', () => stopCapture('stopped'));
  options.onSegmentStart(languageTag !== null);
  const capture = await (languageTag
    ? voice.recognizer.recordFile(getAudioPath(fileName), {
        ...captureOptions,
        languageTag,
        onResult: options.onResult,
      })
    : voice.recorder.recordFile(getAudioPath(fileName), captureOptions));
  const endReason =
    capture.endReason === 'stopped' && stopReason
      ? stopReason
      : capture.endReason;

  if (capture.durationSec < MIN_SEGMENT_SEC) {
    await deleteAudioFiles(context, [fileName]);
    options.onSegmentEnd(null);
    return { endReason, durationSec: 0 };
  }
  const durationSec = Math.min(capture.durationSec, options.maxDurationSec);
  options.onSegmentEnd({ fileName, durationSec });
  return { endReason, durationSec };
}

/**
 * Records segments until `signal` aborts or the recording cannot go on.
 * A recognizer that fails is restarted, and after repeated errors the plain recorder takes over.
 */
export async function recordAudio(
  context: OperationContext,
  options: RecordAudioOptions,
): Promise<RecordingEndReason> {
  if (await checkStorageFull(context)) {
    return 'storageFull';
  }
  await context.services.files.createDirectory(AUDIO_DIRECTORY);
  const languageTag = await findLanguageTag(context);
  let remainingSec = options.maxDurationSec;
  let earlyFailureCount = 0;

  while (!options.signal.aborted && remainingSec > 0) {
    const segmentLanguageTag =
      earlyFailureCount < MAX_EARLY_FAILURE_COUNT ? languageTag : null;
    const { endReason, durationSec }: SegmentResult = await recordSegment(
      context,
      segmentLanguageTag,
      { ...options, maxDurationSec: remainingSec },
    );
    if (endReason !== 'failed' || segmentLanguageTag === null) {
      return endReason;
    }
    if (options.signal.aborted) {
      return 'failed';
    }
    remainingSec -= durationSec;
    earlyFailureCount =
      durationSec < EARLY_FAILURE_SEC ? earlyFailureCount + 1 : 0;
  }
  return remainingSec > 0 ? 'stopped' : 'limitReached';
}
