import type { ShareSheet } from '../../src/services/ShareSheet';
import type { FakeDevice } from './createFakeServices';

export function createFakeShareSheet(_device: FakeDevice): ShareSheet {
  return {};
}
