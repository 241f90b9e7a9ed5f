import type { ReactNode } from 'react';
import type { ControlsProps } from './controls';

export function LockControls(_props: ControlsProps): ReactNode {
  return null;
}
