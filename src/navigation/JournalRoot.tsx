import type { ReactElement } from 'react';
import { HemisphereContext, ToastHost } from '../components';
import {
  AppRuntimeContext,
  useAppStore,
  useServices,
} from '../hooks/useAppRuntime';
import { useLifecycleChange } from '../hooks/useLifecycleChange';
import { useReminderSync } from '../hooks/useReminderSync';
import { RestartRuntimeContext, useStartup } from '../hooks/useStartup';
import { LockGate } from '../screens/lock/LockGate';
import { StartupScreen } from '../screens/startup/StartupScreen';
import type { Services } from '../services/Services';
import { RootNavigator } from './RootNavigator';

function OpenJournal(): ReactElement {
  const { diagnostics } = useServices();
  const hemisphere = useAppStore('settings', settings => settings.hemisphere);
  useReminderSync();
  useLifecycleChange(state => state === 'active' && diagnostics.flush());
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
