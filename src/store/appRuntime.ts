import { openDatabase } from '../database/openDatabase';
import { readSettings } from '../database/settingsRepository';
import {
  createOperationContext,
  type OperationContext,
} from '../operations/OperationContext';
import { runStartupTasks } from '../operations/runStartupTasks';
import type { Services } from '../services/Services';
import { createBrowseStore } from './browseStore';
import { createJournalStore } from './journalStore';
import { createLockStore } from './lockStore';
import { createPlaybackStore } from './playbackStore';
import { createPremiumStore } from './premiumStore';
import { createReminderStore } from './reminderStore';
import { createSettingsStore } from './settingsStore';

export interface Stores {
  browse: ReturnType<typeof createBrowseStore>;
  journal: ReturnType<typeof createJournalStore>;
  lock: ReturnType<typeof createLockStore>;
  playback: ReturnType<typeof createPlaybackStore>;
  premium: ReturnType<typeof createPremiumStore>;
  reminders: ReturnType<typeof createReminderStore>;
  settings: ReturnType<typeof createSettingsStore>;
}

/** The open database with the stores that mirror it. */
export interface AppRuntime {
  context: OperationContext;
  stores: Stores;
}

export async function createAppRuntime(
  services: Services,
): Promise<AppRuntime> {
  const database = await openDatabase(await services.openSqlDriver());
  const context = createOperationContext(database, services);
  const settings = await readSettings(database);
  const stores: Stores = {
    browse: createBrowseStore(),
    journal: createJournalStore(context),
    lock: createLockStore(context, settings),
    playback: createPlaybackStore(context),
    premium: createPremiumStore(context),
    reminders: createReminderStore(context),
    settings: createSettingsStore(context, settings),
  };
  // Not awaited: cleanup must not delay the first screen.
  runStartupTasks(context);
  return { context, stores };
}
