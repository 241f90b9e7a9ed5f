/** Cryptographic randomness. */
export interface RandomSource {
  /** Returns a version 4 UUID. */
  createId(): string;
  getUint32(): number;
}
