import type { ReactNode } from 'react';
import type { ControlsProps } from './controls';

export function ShareControls(_props: ControlsProps): ReactNode {
  return null;
}
