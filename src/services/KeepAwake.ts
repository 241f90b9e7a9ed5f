export interface KeepAwake {
  /** Prevents the phone's auto-lock until the returned function is called. */
  keepScreenOn(reason: 'recording' | 'backup'): () => void;
}
