import type { ReactNode } from 'react';
import { useIsLocked } from '../../hooks/useIsLocked';

export function LockGate({ children }: { children: ReactNode }): ReactNode {
  return useIsLocked() ? null : children;
}
