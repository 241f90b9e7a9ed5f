import { createStore, type StoreApi } from 'zustand/vanilla';
import { sumDurationSec, type AudioNoteInput } from '../domain/audioNote';
import {
  recordFailure,
  type OperationContext,
} from '../operations/OperationContext';
import { playSegments } from '../operations/playSegments';

export type PlayableNote = Pick<AudioNoteInput, 'id' | 'segments'>;

/** At most one note plays. The other values describe the note with `audioNoteId`. */
interface PlaybackState {
  audioNoteId: string | null;
  status: 'paused' | 'playing' | 'failed';
  positionSec: number;
  playNote(note: PlayableNote): void;
  /** Moves the position, and keeps playing if `note` was playing. */
  seekNote(note: PlayableNote, positionSec: number): void;
  pausePlayback(): void;
}

export function createPlaybackStore(
  context: OperationContext,
): StoreApi<PlaybackState> {
  let controller: AbortController | undefined;

  return createStore<PlaybackState>((set, get) => {
    async function runPlayback(
      note: PlayableNote,
      offsetSec: number,
    ): Promise<void> {
      controller?.abort();
      controller = new AbortController();
      const { signal } = controller;
      // The phone's auto-lock would stop a long note. Playback and capture never overlap.
      const allowScreenOff =
        context.services.keepAwake.keepScreenOn('recording');
      signal.addEventListener('abort', allowScreenOff);
      set({ audioNoteId: note.id, status: 'playing', positionSec: offsetSec });

      const endReason = await playSegments(context, note.segments, {
        offsetSec,
        signal,
        onProgress: positionSec => !signal.aborted && set({ positionSec }),
      }).catch(() => 'failed' as const);
      if (signal.aborted) {
        return;
      }
      get().pausePlayback();
      if (endReason === 'completed') {
        set({ positionSec: 0 });
      } else if (endReason === 'failed') {
        recordFailure(context, 'playback');
        set({ status: 'failed' });
      }
    }

    return {
      audioNoteId: null,
      status: 'paused',
      positionSec: 0,
      playNote(note) {
        const { audioNoteId, positionSec } = get();
        const canResume =
          audioNoteId === note.id &&
          positionSec < sumDurationSec(note.segments);
        runPlayback(note, canResume ? positionSec : 0);
      },
      seekNote(note, positionSec) {
        const { audioNoteId, status, pausePlayback } = get();
        if (audioNoteId === note.id && status === 'playing') {
          runPlayback(note, positionSec);
        } else {
          pausePlayback();
          set({ audioNoteId: note.id, positionSec });
        }
      },
      pausePlayback() {
        controller?.abort();
        set({ status: 'paused' });
      },
    };
  });
}
