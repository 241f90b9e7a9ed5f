import {
  CachesDirectoryPath,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {
  ExpoSpeechRecognitionModule as speechModule,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import {
  PROGRESS_INTERVAL_MS,
  type CaptureResult,
  type RecognitionOptions,
  type RecognitionResult,
  type SpeechRecognizer,
} from '../VoiceServices';
import { appLifecycle } from './appLifecycle';
import { getAbsolutePath } from './privateDirectory';

// The `end` event can fail to follow stop() on Android, and a setup error on iOS. abort() forces it.
const END_TIMEOUT_MS = 2_000;
// The range of `volumechange`.
const MIN_VOLUME = -2;
const MAX_VOLUME = 10;
// Android buffers a capture in the cache directory until it ends.
const TEMPORARY_FILE_PATTERN = /^temp_.+\.pcm$/;

function buildStartOptions(
  path: string,
  languageTag: string,
): ExpoSpeechRecognitionOptions {
  const absolutePath = getAbsolutePath(path);
  const separatorIndex = absolutePath.lastIndexOf('/');
  return {
    lang: languageTag,
    continuous: true,
    interimResults: true,
    addsPunctuation: true,
    maxAlternatives: 1,
    // On iOS this holds only with the patch in patches/.
    requiresOnDeviceRecognition: true,
    recordingOptions: {
      persist: true,
      outputDirectory: absolutePath.slice(0, separatorIndex),
      outputFileName: absolutePath.slice(separatorIndex + 1),
      // Android's fixed format. The iOS default is six times as large.
      outputSampleRate: 16_000,
      outputEncoding: 'pcmFormatInt16',
    },
    // The library's default mode, `measurement`, turns off input gain control.
    iosCategory: {
      category: 'playAndRecord',
      categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
      mode: 'default',
    },
    volumeChangeEventOptions: {
      enabled: true,
      intervalMillis: PROGRESS_INTERVAL_MS,
    },
  };
}

async function recordFile(
  path: string,
  { languageTag, signal, onProgress, onResult }: RecognitionOptions,
): Promise<CaptureResult> {
  const result: CaptureResult = { endReason: 'failed', durationSec: 0 };
  let startedAtMs: number | null = null;
  let level = 0;
  let interimText = '';
  let endTimer: ReturnType<typeof setTimeout> | undefined;

  function startEndTimer(): void {
    endTimer ??= setTimeout(() => speechModule.abort(), END_TIMEOUT_MS);
  }

  function stopCapture(): void {
    result.endReason = 'stopped';
    // iOS starts asynchronously, so an earlier stop would leave the microphone open. `audiostart` calls this again.
    if (startedAtMs === null) {
      startEndTimer();
      return;
    }
    // stop() waits for the last phrase, but the end timer does not run in the background.
    if (appLifecycle.getState() === 'background') {
      speechModule.abort();
    } else {
      startEndTimer();
      speechModule.stop();
    }
  }

  function reportResult({ text, isFinal }: RecognitionResult): void {
    // After a silence, iOS 16 and early iOS 17 restart the text without a final result. A revision is rarely this much shorter.
    if (text.length < interimText.length / 2) {
      onResult({ text: interimText, isFinal: true });
    }
    interimText = isFinal ? '' : text;
    onResult({ text, isFinal });
  }

  // Android does not guarantee `volumechange` events, so a timer reports progress.
  const progressTimer = setInterval(() => {
    if (startedAtMs !== null && !signal.aborted) {
      onProgress({ durationSec: (Date.now() - startedAtMs) / 1000, level });
    }
  }, PROGRESS_INTERVAL_MS);

  const subscriptions = [
    speechModule.addListener('audiostart', ({ timestamp }) => {
      startedAtMs = timestamp;
      if (signal.aborted) {
        stopCapture();
      }
    }),
    speechModule.addListener('volumechange', ({ value }) => {
      level = (value - MIN_VOLUME) / (MAX_VOLUME - MIN_VOLUME);
    }),
    speechModule.addListener('result', ({ results, isFinal }) => {
      if (results.length > 0) {
        reportResult({ text: results[0].transcript, isFinal });
      }
    }),
    speechModule.addListener('error', ({ error }) => {
      if (error === 'interrupted') {
        result.endReason = 'interrupted';
      }
      startEndTimer();
    }),
    speechModule.addListener('audioend', ({ uri, timestamp }) => {
      if (uri && startedAtMs !== null) {
        result.durationSec = (timestamp - startedAtMs) / 1000;
      } else {
        result.endReason = 'failed';
      }
    }),
  ];

  try {
    signal.addEventListener('abort', stopCapture);
    await new Promise(resolve => {
      subscriptions.push(speechModule.addListener('end', resolve));
      speechModule.start(buildStartOptions(path, languageTag));
    });
    return result;
  } finally {
    signal.removeEventListener('abort', stopCapture);
    subscriptions.forEach(subscription => subscription.remove());
    clearInterval(progressTimer);
    clearTimeout(endTimer);
  }
}

export const speechRecognizer: SpeechRecognizer = {
  // Android lists none below API 33. iOS lists every locale, and fails at start for one that needs a server.
  listLanguageTags: async () =>
    (await speechModule.getSupportedLocales({})).installedLocales,
  recordFile,
  async deleteTemporaryFiles() {
    for (const fileName of await readdir(CachesDirectoryPath)) {
      if (TEMPORARY_FILE_PATTERN.test(fileName)) {
        await unlink(`${CachesDirectoryPath}/${fileName}`);
      }
    }
  },
};
