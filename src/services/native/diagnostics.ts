import { getVersion } from 'react-native-device-info';
import type { Diagnostics } from '../Diagnostics';
import { createDiagnosticsQueue } from '../diagnosticsQueue';
import { systemClock } from './clock';
import { fileStore } from './fileStore';

// babel-preset-expo inlines EXPO_PUBLIC_ variables when it bundles.
declare const process: { env: { EXPO_PUBLIC_DIAGNOSTICS_ENDPOINT?: string } };

export function createDiagnostics(): Diagnostics {
  return createDiagnosticsQueue({
    appVersion: getVersion(),
    clock: systemClock,
    files: fileStore,
    endpoint: process.env.EXPO_PUBLIC_DIAGNOSTICS_ENDPOINT,
  });
}
