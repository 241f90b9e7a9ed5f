import type { ComponentType, PropsWithChildren } from 'react';
import type { AppLifecycle } from './AppLifecycle';
import type { BackupServices } from './BackupServices';
import type { Billing } from './Billing';
import type { Biometrics } from './Biometrics';
import type { Clock } from './Clock';
import type { DatePicker } from './DatePicker';
import type { DeviceLocale } from './DeviceLocale';
import type { Diagnostics } from './Diagnostics';
import type { FileStore } from './FileStore';
import type { Haptics } from './Haptics';
import type { KeepAwake } from './KeepAwake';
import type { RandomSource } from './RandomSource';
import type { Scheduler } from './Scheduler';
import type { ShareSheet } from './ShareSheet';
import type { SqlDriver } from './SqlDriver';
import type { VoiceServices } from './VoiceServices';

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface Services {
  appVersion: string;
  backup: BackupServices;
  billing: Billing;
  biometrics: Biometrics;
  clock: Clock;
  datePicker: DatePicker;
  diagnostics: Diagnostics;
  files: FileStore;
  haptics: Haptics;
  keepAwake: KeepAwake;
  lifecycle: AppLifecycle;
  locale: DeviceLocale;
  openSqlDriver(): Promise<SqlDriver>;
  random: RandomSource;
  /** Supplies the screen's insets to react-native-safe-area-context. */
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  scheduler: Scheduler;
  shareSheet: ShareSheet;
  voice: VoiceServices;
}
