import type {
  RecognitionOptions,
  SpeechRecognizer,
} from '../../src/services/VoiceServices';
import { FAILED_CAPTURE, type FakeMicrophone } from './fakeMicrophone';

const WORDS_PER_SECOND = 2;
const SCRIPT_WORDS = (
  'The candle burned clean all the way down, and the wax pooled toward the door. ' +
  'I want to remember how quiet the house felt afterwards, as though it were listening. ' +
  'Next time I will open the window first.'
).split(' ');

/** Dictates a fixed script at two words a second. Each capture continues where the previous one ended. */
export class FakeSpeechRecognizer implements SpeechRecognizer {
  hasInstalledLanguage = true;
  shouldFailAtStart = false;
  hasTemporaryFiles = false;
  startCount = 0;

  private wordIndex = 0;

  constructor(private readonly microphone: FakeMicrophone) {}

  async listLanguageTags() {
    return this.hasInstalledLanguage ? ['en-GB', 'en-US'] : [];
  }

  async recordFile(
    path: string,
    { signal, onProgress, onResult }: RecognitionOptions,
  ) {
    this.startCount += 1;
    if (this.shouldFailAtStart) {
      return FAILED_CAPTURE;
    }
    let wordCount = 0;
    let phraseWords: string[] = [];
    return this.microphone.recordFile(path, {
      signal,
      onProgress: progress => {
        if (progress.durationSec * WORDS_PER_SECOND >= wordCount + 1) {
          const word = SCRIPT_WORDS[this.wordIndex % SCRIPT_WORDS.length];
          const isFinal = word.endsWith('.');
          this.wordIndex += 1;
          wordCount += 1;
          onResult({ text: [...phraseWords, word].join(' '), isFinal });
          phraseWords = isFinal ? [] : [...phraseWords, word];
        }
        onProgress(progress);
      },
    });
  }

  async deleteTemporaryFiles() {
    this.hasTemporaryFiles = false;
  }
}
