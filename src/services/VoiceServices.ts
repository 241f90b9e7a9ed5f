/** `undetermined` means that a request may still show the system prompt. */
export type MicrophonePermission = 'granted' | 'denied' | 'undetermined';

export interface Microphone {
  getPermission(): Promise<MicrophonePermission>;
  /** Resolves whether the permission was granted. */
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
}

/** The period of every `onProgress` callback. */
export const PROGRESS_INTERVAL_MS = 100;

export interface CaptureProgress {
  durationSec: number;
  /** The input level: 0 or less is silence, and 1 is full scale. */
  level: number;
}

export interface CaptureOptions {
  /** Ends the capture and keeps the file. It must not be aborted yet. */
  signal: AbortSignal;
  onProgress(progress: CaptureProgress): void;
}

export interface CaptureResult {
  /** `stopped` follows the signal, `interrupted` a loss of the microphone, and `failed` any other end. */
  endReason: 'stopped' | 'interrupted' | 'failed';
  /** 0 when the file is missing or unplayable. */
  durationSec: number;
}

/** An interim result replaces the previous interim result. A final result completes its phrase. */
export interface RecognitionResult {
  text: string;
  isFinal: boolean;
}

export interface RecognitionOptions extends CaptureOptions {
  languageTag: string;
  onResult(result: RecognitionResult): void;
}

export interface AudioRecorder {
  /** Records one M4A file and resolves once it is closed. */
  recordFile(path: string, options: CaptureOptions): Promise<CaptureResult>;
}

/** Transcribes on the device only. */
export interface SpeechRecognizer {
  /** Returns BCP 47 tags, or none when the phone cannot record and transcribe together. */
  listLanguageTags(): Promise<string[]>;
  /** Records and transcribes one WAV file, and resolves once it is closed. */
  recordFile(path: string, options: RecognitionOptions): Promise<CaptureResult>;
  /** Deletes the raw audio that a killed process left outside the audio directory. */
  deleteTemporaryFiles(): Promise<void>;
}

export type PlaybackEndReason = 'completed' | 'stopped';

export interface PlaybackOptions {
  offsetSec: number;
  /** Ends the playback. It must not be aborted yet. */
  signal: AbortSignal;
  onProgress(positionSec: number): void;
}

export interface AudioPlayer {
  /** Resolves `stopped` after the signal or an interruption. Rejects when the file cannot be played. */
  playFile(path: string, options: PlaybackOptions): Promise<PlaybackEndReason>;
}

/** Every `path` is relative to the private directory, as in FileStore. */
export interface VoiceServices {
  microphone: Microphone;
  player: AudioPlayer;
  recognizer: SpeechRecognizer;
  recorder: AudioRecorder;
}
