import type { VoiceServices } from '../VoiceServices';
import { audioPlayer } from './audioPlayer';
import { audioRecorder } from './audioRecorder';
import { microphone } from './microphone';
import { speechRecognizer } from './speechRecognizer';

export function createVoiceServices(): VoiceServices {
  return {
    microphone,
    player: audioPlayer,
    recognizer: speechRecognizer,
    recorder: audioRecorder,
  };
}
