import type { ReactElement } from 'react';
import { HemisphereContext, ToastHost } from '../components';
import { AppRuntimeContext, useAppStore } from '../hooks/useAppRuntime';
import { useMaintenance } from '../hooks/useMaintenance';
import { useReminderSync } from '../hooks/useReminderSync';
import { RestartRuntimeContext, useStartup } from '../hooks/useStartup';
import { LockGate } from '../screens/lock/LockGate';
import { StartupScreen } from '../screens/startup/StartupScreen';
import type { Services } from '../services/Services';
import { RootNavigator } from './RootNavigator';

function OpenJournal(): ReactElement {
  const hemisphere = useAppStore('settings', settings => settings.hemisphere);
  useReminderSync();
  useMaintenance();
  return (
    <HemisphereContext value={hemisphere}>
      <LockGate>
        <RootNavigator />
        <ToastHost />
      </LockGate>
    </HemisphereContext>
  );
}

/** Opens the database, then shows the journal. */
export function JournalRoot({
  services,
}: {
  services: Services;
}): ReactElement {
  const { runtime, failure, restartRuntime } = useStartup(services);
  if (!runtime) {
    return <StartupScreen failure={failure} onRetry={restartRuntime} />;
  }
  return (
    <AppRuntimeContext value={runtime}>
      <RestartRuntimeContext value={restartRuntime}>
        <OpenJournal />
      </RestartRuntimeContext>
    </AppRuntimeContext>
  );
}
