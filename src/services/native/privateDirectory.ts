import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';

/** Holds the database, the audio and every other file that the app writes. */
export const PRIVATE_DIRECTORY = `${DocumentDirectoryPath}/journal`;

export function getAbsolutePath(path: string): string {
  return `${PRIVATE_DIRECTORY}/${path}`;
}

/** iCloud backups exclude the directory with its contents. The Android manifest disables backups. */
export function createExcludedDirectory(absolutePath: string): Promise<void> {
  return mkdir(absolutePath, { NSURLIsExcludedFromBackupKey: true });
}
