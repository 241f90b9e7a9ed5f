import ReactNativeBiometrics from 'react-native-biometrics';
import { isPinOrFingerprintSet } from 'react-native-device-info';
import type { AuthenticationResult } from '../../domain/lock';
import type { Biometrics } from '../Biometrics';

// Android's BiometricPrompt codes are positive, and iOS's LAError codes negative.
const RESULTS_BY_ERROR_CODE = new Map<number, AuthenticationResult>([
  [5, 'cancelled'], // ERROR_CANCELED
  [7, 'lockedOut'], // ERROR_LOCKOUT
  [9, 'lockedOut'], // ERROR_LOCKOUT_PERMANENT
  [-4, 'cancelled'], // LAErrorSystemCancel
  [-8, 'lockedOut'], // LAErrorBiometryLockout
]);

/** iOS puts the code in `message`. Android puts it in `code`, through patches/react-native-biometrics. */
function convertPromptError({
  code,
  message,
}: Error & { code?: string }): AuthenticationResult {
  const errorCode = Number(/ Code=(-\d+)/.exec(message)?.[1] ?? code);
  return RESULTS_BY_ERROR_CODE.get(errorCode) ?? 'failed';
}

export function createBiometrics(): Biometrics {
  const clients = {
    biometric: new ReactNativeBiometrics({ allowDeviceCredentials: false }),
    passcode: new ReactNativeBiometrics({ allowDeviceCredentials: true }),
  };
  return {
    isBiometricAvailable: async () =>
      (await clients.biometric.isSensorAvailable()).available,
    hasDevicePasscode: isPinOrFingerprintSet,
    authenticate: (method, promptMessage) =>
      clients[method]
        .simplePrompt({ promptMessage })
        .then(
          ({ success }) => (success ? 'succeeded' : 'cancelled'),
          convertPromptError,
        ),
  };
}
