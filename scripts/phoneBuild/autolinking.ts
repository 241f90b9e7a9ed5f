import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { listDependencies } from './dependencies';
import type { Platform } from './platforms';
import { runNodeScript } from './runCommand';

const SOURCE_DIRECTORIES: Record<Platform, string[]> = {
  ios: ['ios', 'apple'],
  android: ['android'],
};

function queryAutolinking<Result>(command: string, platform: string): Result {
  return JSON.parse(
    runNodeScript('expo/bin/autolinking', [
      command,
      `--platform=${platform}`,
      '--json',
    ]),
  );
}

/** Makes the two queries that Gradle and CocoaPods make: React Native libraries, then Expo modules. */
function listLinkedPackageNames(platform: Platform): Set<string> {
  const { dependencies } = queryAutolinking<{ dependencies: object }>(
    'react-native-config',
    platform,
  );
  const { modules } = queryAutolinking<{ modules: { packageName: string }[] }>(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  return new Set([
    ...Object.keys(dependencies),
    ...modules.map(({ packageName }) => packageName),
  ]);
}

/** Returns the count of linked packages. Throws when a dependency with native sources is not among them. */
export function checkAutolinking(platform: Platform): number {
  const linkedNames = listLinkedPackageNames(platform);
  const unlinkedNames = listDependencies()
    .filter(({ directory }) =>
      SOURCE_DIRECTORIES[platform].some(sourceDirectory =>
        existsSync(join(directory, sourceDirectory)),
      ),
    )
    .map(({ name }) => name)
    .filter(name => !linkedNames.has(name));
  if (unlinkedNames.length > 0) {
    throw new Error(
      `Autolinking for ${platform} omits ${unlinkedNames.join(', ')}`,
    );
  }
  return linkedNames.size;
}
