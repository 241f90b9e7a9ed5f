// ZIP derives its key with only 1,000 PBKDF2 iterations, so length is the only defence against guessing.
export const MIN_PASSPHRASE_LENGTH = 12;
// minizip, the ZIP library on iOS, rejects a longer password. zip4j on Android would accept it.
const MAX_PASSPHRASE_BYTES = 128;

// minizip ends a password at NUL, and a lone surrogate has no UTF-8 form.
const UNENCODABLE_CHARACTER = /[\p{Cc}\p{Cs}]/u;

export type PassphraseIssue =
  'required' | 'tooShort' | 'tooLong' | 'invalidCharacter';

/**
 * Returns the ZIP password for a typed passphrase. Both platforms encode it as UTF-8.
 * It removes what differs between keyboards: composition, width, smart punctuation and spacing.
 * This is part of the backup format: a change would lock users out of existing backups.
 */
export function normalizePassphrase(passphrase: string): string {
  return passphrase
    .normalize('NFKC')
    .replace(/[‘’‚]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/—/g, '--')
    .replace(/\s+/g, ' ')
    .trim();
}

function countUtf8Bytes(text: string): number {
  return encodeURIComponent(text).replace(/%../g, '_').length;
}

/** Returns why `passphrase` cannot protect a new backup, or null when it can. */
export function getPassphraseIssue(passphrase: string): PassphraseIssue | null {
  const password = normalizePassphrase(passphrase);
  if (password === '') {
    return 'required';
  }
  if (UNENCODABLE_CHARACTER.test(password)) {
    return 'invalidCharacter';
  }
  if (countUtf8Bytes(password) > MAX_PASSPHRASE_BYTES) {
    return 'tooLong';
  }
  return Array.from(password).length < MIN_PASSPHRASE_LENGTH
    ? 'tooShort'
    : null;
}
