import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from '../KeepAwake';

// Android rejects both calls when the activity is gone, and there is then no screen to keep on.
function ignoreMissingActivity(): void {}

export const keepAwake: KeepAwake = {
  keepScreenOn(reason) {
    activateKeepAwakeAsync(reason).catch(ignoreMissingActivity);
    return () => {
      deactivateKeepAwake(reason).catch(ignoreMissingActivity);
    };
  },
};
