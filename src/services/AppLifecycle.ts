import type { Unsubscribe } from './emitter';

export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  onChange(handler: (state: LifecycleState) => void): Unsubscribe;
}
