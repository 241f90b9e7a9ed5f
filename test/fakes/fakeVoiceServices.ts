import type { VoiceServices } from '../../src/services/VoiceServices';
import type { FakeDevice } from './createFakeServices';
import { FakeAudioPlayer } from './fakeAudioPlayer';
import { FakeMicrophone } from './fakeMicrophone';
import { FakeSpeechRecognizer } from './fakeSpeechRecognizer';

export function createFakeVoiceServices(device: FakeDevice) {
  const microphone = new FakeMicrophone(device);
  return {
    microphone,
    player: new FakeAudioPlayer(device),
    recognizer: new FakeSpeechRecognizer(microphone),
    recorder: microphone,
  } satisfies VoiceServices;
}
