import type {
  AuthenticationMethod,
  AuthenticationResult,
} from '../../src/domain/lock';
import type { LifecycleState } from '../../src/services/AppLifecycle';
import type { Biometrics } from '../../src/services/Biometrics';
import type { FakeDevice } from './createFakeServices';
import type { FakeLifecycle } from './fakeLifecycle';

// Face ID makes an iOS app inactive, and Android's passcode screen is another activity.
const LIFECYCLE_STATES: Record<AuthenticationMethod, LifecycleState> = {
  biometric: 'inactive',
  passcode: 'background',
};

class FakeBiometrics implements Biometrics {
  isEnrolled = true;
  isPasscodeSet = true;
  shouldFailChecks = false;
  /** The method of each prompt so far. */
  readonly promptedMethods: AuthenticationMethod[] = [];
  /** Stays open until `answerPrompt`. */
  openPrompt: {
    method: AuthenticationMethod;
    message: string;
    resolve(result: AuthenticationResult): void;
  } | null = null;

  private readonly lifecycle: FakeLifecycle;

  constructor(lifecycle: FakeLifecycle) {
    this.lifecycle = lifecycle;
  }

  async isBiometricAvailable() {
    return (await this.hasDevicePasscode()) && this.isEnrolled;
  }

  async hasDevicePasscode() {
    if (this.shouldFailChecks) {
      throw new Error('shouldFailChecks is true');
    }
    return this.isPasscodeSet;
  }

  authenticate(method: AuthenticationMethod, message: string) {
    this.promptedMethods.push(method);
    this.lifecycle.setState(LIFECYCLE_STATES[method]);
    return new Promise<AuthenticationResult>(resolve => {
      this.openPrompt = { method, message, resolve };
    });
  }

  answerPrompt(result: AuthenticationResult) {
    if (!this.openPrompt) {
      throw new Error(`No prompt is open to receive the result ${result}`);
    }
    this.openPrompt.resolve(result);
    this.openPrompt = null;
    this.lifecycle.setState('active');
  }
}

export function createFakeBiometrics({ lifecycle }: FakeDevice) {
  return new FakeBiometrics(lifecycle);
}
