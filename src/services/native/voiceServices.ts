import type { VoiceServices } from '../VoiceServices';

export function createVoiceServices(): VoiceServices {
  return {};
}
