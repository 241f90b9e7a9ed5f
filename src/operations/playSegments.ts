import type { AudioSegment } from '../domain/audioNote';
import { getAudioPath } from '../services/FileStore';
import type {
  PlaybackEndReason,
  PlaybackOptions,
} from '../services/VoiceServices';
import type { OperationContext } from './OperationContext';

/** Plays `segments` as one recording. `offsetSec` and the reported positions count from the start of the first. */
export async function playSegments(
  { services }: OperationContext,
  segments: AudioSegment[],
  { offsetSec, signal, onProgress }: PlaybackOptions,
): Promise<PlaybackEndReason> {
  let endSec = 0;
  for (const { fileName, durationSec } of segments) {
    const startSec = endSec;
    endSec += durationSec;
    if (endSec <= offsetSec) {
      continue;
    }
    const endReason = await services.voice.player.playFile(
      getAudioPath(fileName),
      {
        offsetSec: Math.max(0, offsetSec - startSec),
        signal,
        onProgress: positionSec =>
          onProgress(startSec + Math.min(positionSec, durationSec)),
      },
    );
    if (endReason === 'stopped' || signal.aborted) {
      return 'stopped';
    }
  }
  return 'completed';
}
