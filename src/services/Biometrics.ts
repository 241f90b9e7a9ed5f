import type {
  AuthenticationMethod,
  AuthenticationResult,
} from '../domain/lock';

export interface Biometrics {
  /** False without a sensor, an enrolment or permission, and on iOS during a lockout. */
  isBiometricAvailable(): Promise<boolean>;
  hasDevicePasscode(): Promise<boolean>;
  /** Shows the system prompt. It never rejects, and reports no single mismatch inside a prompt. */
  authenticate(
    method: AuthenticationMethod,
    promptMessage: string,
  ): Promise<AuthenticationResult>;
}
