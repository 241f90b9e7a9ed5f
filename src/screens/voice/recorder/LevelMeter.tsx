import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Waveform } from '../Waveform';
import type { RecorderProps } from './useRecorder';

/** The only part of the recorder that renders on every progress event. */
export function LevelMeter({ recorder }: RecorderProps): ReactElement {
  const levels = useStore(recorder, state => state.levels);
  // Levels are logarithmic. Squaring separates speech from the noise of a room.
  return <Waveform levels={levels.map(level => level ** 2)} />;
}
