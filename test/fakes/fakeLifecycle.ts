import type { LifecycleState } from '../../src/services/AppLifecycle';
import { createEmitter } from '../../src/services/emitter';

export type FakeLifecycle = ReturnType<typeof createFakeLifecycle>;

export function createFakeLifecycle() {
  let currentState: LifecycleState = 'active';
  const changes = createEmitter<LifecycleState>();
  return {
    getState: () => currentState,
    onChange: changes.subscribe,
    setState(state: LifecycleState) {
      currentState = state;
      changes.emit(state);
    },
  };
}
