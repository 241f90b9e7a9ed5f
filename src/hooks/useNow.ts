import { useFocusEffect } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback, useState } from 'react';
import { useServices } from './useAppRuntime';
import { useLifecycleChange } from './useLifecycleChange';

/** Returns the current time. It updates on focus, on foreground, and at each minute while the screen is focused. */
export function useNow(): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useLifecycleChange(state => state === 'active' && setNow(clock.getNow()));
  useFocusEffect(
    useCallback(() => {
      let cancelTimer: () => void;
      function updateNow(): void {
        const time = clock.getNow();
        setNow(time);
        cancelTimer = clock.startTimer(
          updateNow,
          millisecondsInMinute - (time.getTime() % millisecondsInMinute),
        );
      }
      updateNow();
      return () => cancelTimer();
    }, [clock]),
  );

  return now;
}
