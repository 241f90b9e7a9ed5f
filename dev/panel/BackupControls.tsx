import type { ReactNode } from 'react';
import type { ControlsProps } from './controls';

export function BackupControls(_props: ControlsProps): ReactNode {
  return null;
}
