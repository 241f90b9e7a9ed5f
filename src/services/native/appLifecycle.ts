import { AppState, type AppStateStatus } from 'react-native';
import type { AppLifecycle, LifecycleState } from '../AppLifecycle';

function convertStatus(status: AppStateStatus): LifecycleState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const appLifecycle: AppLifecycle = {
  getState: () => convertStatus(AppState.currentState),
  onChange(handler) {
    const subscription = AppState.addEventListener('change', status =>
      handler(convertStatus(status)),
    );
    return () => subscription.remove();
  },
};
