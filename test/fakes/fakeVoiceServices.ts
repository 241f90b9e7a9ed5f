import type { VoiceServices } from '../../src/services/VoiceServices';
import type { FakeDevice } from './createFakeServices';

export function createFakeVoiceServices(_device: FakeDevice): VoiceServices {
  return {};
}
