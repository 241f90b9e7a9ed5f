export function joinPhrases(...phrases: string[]): string {
  return phrases
    .map(phrase => phrase.trim())
    .filter(Boolean)
    .join(' ');
}

function splitLanguageTag(languageTag: string): string[] {
  return languageTag.toLowerCase().split(/[-_]/);
}

/** Returns the tag in `availableTags` that best fits `deviceTag`, or null when none has its language. */
export function findRecognitionLanguage(
  availableTags: string[],
  deviceTag: string,
): string | null {
  const [language, ...subtags] = splitLanguageTag(deviceTag);
  const candidateTags = availableTags.filter(
    tag => splitLanguageTag(tag)[0] === language,
  );
  // After the phone's own region come those most often installed, such as fr-FR and en-US.
  for (const region of [subtags.at(-1), language, 'us']) {
    const matchingTag = candidateTags.find(
      tag => splitLanguageTag(tag).at(-1) === region,
    );
    if (matchingTag) {
      return matchingTag;
    }
  }
  return candidateTags[0] ?? null;
}
