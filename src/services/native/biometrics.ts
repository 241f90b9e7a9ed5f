import type { Biometrics } from '../Biometrics';

export function createBiometrics(): Biometrics {
  return {};
}
