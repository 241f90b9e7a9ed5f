export interface SharedText {
  /** Used by targets that have one, such as mail. */
  subject: string;
  text: string;
}

export interface ShareSheet {
  /** Resolves when the sheet closes, whether the user shared or cancelled. */
  shareText(content: SharedText): Promise<void>;
}
