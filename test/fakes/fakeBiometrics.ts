import type { Biometrics } from '../../src/services/Biometrics';
import type { FakeDevice } from './createFakeServices';

export function createFakeBiometrics(_device: FakeDevice): Biometrics {
  return {};
}
