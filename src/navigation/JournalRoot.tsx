import type { ReactElement } from 'react';
import {
  HemisphereContext,
  OverlaysAllowedContext,
  ToastHost,
} from '../components';
import { AppRuntimeContext, useAppStore } from '../hooks/useAppRuntime';
import { useIsLocked } from '../hooks/useIsLocked';
import { useReminderSync } from '../hooks/useReminderSync';
import { useStartup } from '../hooks/useStartup';
import { LockGate } from '../screens/lock/LockGate';
import { StartupScreen } from '../screens/startup/StartupScreen';
import type { Services } from '../services/Services';
import { RootNavigator } from './RootNavigator';

function OpenJournal(): ReactElement {
  const hemisphere = useAppStore('settings', settings => settings.hemisphere);
  const isLocked = useIsLocked();
  useReminderSync();
  return (
    <HemisphereContext value={hemisphere}>
      <OverlaysAllowedContext value={!isLocked}>
        <LockGate>
          <RootNavigator />
        </LockGate>
        <ToastHost />
      </OverlaysAllowedContext>
    </HemisphereContext>
  );
}

/** Opens the database, then shows the journal. */
export function JournalRoot({
  services,
}: {
  services: Services;
}): ReactElement {
  const { runtime, failure, retry } = useStartup(services);
  if (!runtime) {
    return <StartupScreen failure={failure} onRetry={retry} />;
  }
  return (
    <AppRuntimeContext value={runtime}>
      <OpenJournal />
    </AppRuntimeContext>
  );
}
