import { getVersion } from 'react-native-device-info';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from '../Services';
import { appLifecycle } from './appLifecycle';
import { createBackupServices } from './backupServices';
import { unavailableBilling } from './billing';
import { createBiometrics } from './biometrics';
import { systemClock } from './clock';
import { createDatePicker } from './datePicker';
import { getDeviceLocale } from './deviceLocale';
import { createDiagnostics } from './diagnostics';
import { fileStore } from './fileStore';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { createNotifeeScheduler } from './notifeeScheduler';
import { randomSource } from './randomSource';
import { createShareSheet } from './shareSheet';
import { openSqlDriver } from './sqlDriver';
import { createVoiceServices } from './voiceServices';

export function createNativeServices(): Services {
  return {
    appVersion: getVersion(),
    backup: createBackupServices(),
    billing: unavailableBilling,
    biometrics: createBiometrics(),
    clock: systemClock,
    datePicker: createDatePicker(),
    diagnostics: createDiagnostics(),
    files: fileStore,
    haptics,
    keepAwake,
    lifecycle: appLifecycle,
    locale: getDeviceLocale(),
    openSqlDriver,
    random: randomSource,
    SafeAreaProvider,
    scheduler: createNotifeeScheduler(),
    shareSheet: createShareSheet(),
    voice: createVoiceServices(),
  };
}
