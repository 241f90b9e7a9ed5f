import { FakeBilling } from '../../dev/fakeBilling';
import type { Services } from '../../src/services/Services';
import { createFakeBackupServices } from './fakeBackupServices';
import { createFakeBiometrics } from './fakeBiometrics';
import { createFakeClock, type FakeClock } from './fakeClock';
import type { FakeDatabaseFile } from './fakeDatabaseFile';
import { FakeDatePicker } from './fakeDatePicker';
import { FakeDiagnostics } from './fakeDiagnostics';
import { FakeFileStore } from './fakeFileStore';
import { FakeKeepAwake } from './fakeKeepAwake';
import { createFakeLifecycle, type FakeLifecycle } from './fakeLifecycle';
import { FakeScheduler } from './fakeScheduler';
import { createFakeShareSheet } from './fakeShareSheet';
import { createFakeVoiceServices } from './fakeVoiceServices';
import { createSeededRandomSource } from './seededRandomSource';

/** The fakes that other fakes depend on. */
export interface FakeDevice {
  clock: FakeClock;
  files: FakeFileStore;
  lifecycle: FakeLifecycle;
}

interface FakeServicesOptions {
  databaseFile: FakeDatabaseFile;
  now: Date;
  /** Two devices with the same seed create the same ids. */
  seed?: number;
  /** Needed to render the app. This module does not import React Native, so that Node scripts can use it. */
  SafeAreaProvider?: Services['SafeAreaProvider'];
}

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices({
  databaseFile,
  now,
  seed = 1,
  SafeAreaProvider = () => null,
}: FakeServicesOptions) {
  const device: FakeDevice = {
    clock: createFakeClock(now),
    files: new FakeFileStore(),
    lifecycle: createFakeLifecycle(),
  };
  const hapticEffects: string[] = [];
  const services = {
    ...device,
    appVersion: '1.0.0',
    backup: createFakeBackupServices(device),
    billing: new FakeBilling(),
    biometrics: createFakeBiometrics(device),
    datePicker: new FakeDatePicker(),
    diagnostics: new FakeDiagnostics(),
    haptics: { trigger: effect => hapticEffects.push(effect) },
    keepAwake: new FakeKeepAwake(),
    locale: { languageTag: 'en-GB', countryCode: 'GB', uses24HourClock: false },
    openSqlDriver: async () => databaseFile.openDriver(),
    random: createSeededRandomSource(seed),
    SafeAreaProvider,
    scheduler: new FakeScheduler(device.clock),
    shareSheet: createFakeShareSheet(device),
    voice: createFakeVoiceServices(device),
  } satisfies Services;
  return { ...services, databaseFile, hapticEffects };
}
