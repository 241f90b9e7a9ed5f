/** Returns the `words` that occur anywhere in the database file, free space included. */
export function findWordsInFile({ databaseFile }, words) {
  const bytes = Buffer.from(databaseFile.exportBytes());
  return words.filter(word => bytes.includes(word));
}
