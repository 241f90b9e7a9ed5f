import initializeSqlite from '@sqlite.org/sqlite-wasm';
import {
  createFakeServices,
  type FakeServices,
} from '../test/fakes/createFakeServices';
import { FakeDatabaseFile } from '../test/fakes/fakeDatabaseFile';
import { createFakeSafeAreaProvider } from '../test/fakes/fakeSafeArea';
import { PHONE_INSETS, previewOptions } from './previewOptions';

const DEVICE_STATE_KEY = 'deviceState';

/** Keeps the clock offset, the notification permission and the files across a reload, as a phone would. */
async function persistDeviceState(
  { clock, scheduler, files }: FakeServices,
  getBaseTimeMs: () => number,
): Promise<void> {
  const storedState = localStorage.getItem(DEVICE_STATE_KEY);
  if (storedState) {
    const { clockOffsetMs, permission, fileContents } = JSON.parse(storedState);
    clock.advanceTime(clockOffsetMs);
    scheduler.permission = permission;
    for (const [path, text] of fileContents as [string, string][]) {
      await files.createDirectory(path.split('/').slice(0, -1).join('/'));
      await files.writeText(path, text);
    }
  }
  window.onpagehide = () =>
    localStorage.setItem(
      DEVICE_STATE_KEY,
      JSON.stringify({
        clockOffsetMs: clock.getNow().getTime() - getBaseTimeMs(),
        permission: scheduler.permission,
        fileContents: [...files.contents],
      }),
    );
}

export function eraseDevice(): void {
  window.onpagehide = null;
  localStorage.clear();
  window.parent.location.reload();
}

export async function createPreviewServices(): Promise<FakeServices> {
  const { size, storage, now, locale } = previewOptions;
  const sqlite3 = await initializeSqlite();
  let baseTimeMs = now ? Date.parse(now) : Date.now();
  const services = createFakeServices({
    databaseFile: new FakeDatabaseFile(
      sqlite3,
      storage === 'local' ? new sqlite3.oo1.JsStorageDb('local') : undefined,
    ),
    now: new Date(baseTimeMs),
    seed: Math.random(),
    SafeAreaProvider: createFakeSafeAreaProvider(
      PHONE_INSETS[size].top,
      PHONE_INSETS[size].bottom,
    ),
  });
  services.locale.languageTag = locale;
  services.locale.countryCode =
    new Intl.Locale(locale).maximize().region ?? 'US';

  if (storage === 'local') {
    await persistDeviceState(services, () => baseTimeMs);
  }
  if (!now) {
    setInterval(() => {
      const elapsedMs = Date.now() - baseTimeMs;
      baseTimeMs += elapsedMs;
      services.clock.advanceTime(elapsedMs);
    }, 100);
  }
  return services;
}
