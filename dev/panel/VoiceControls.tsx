import type { ReactNode } from 'react';
import type { ControlsProps } from './controls';

export function VoiceControls(_props: ControlsProps): ReactNode {
  return null;
}
