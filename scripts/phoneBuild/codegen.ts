import { readdirSync, rmSync } from 'node:fs';
import { resolveProjectPath } from '../projectFiles';
import { listDependencies } from './dependencies';
import type { Platform } from './platforms';
import { runNodeScript } from './runCommand';

/** Returns the paths that codegen wrote, relative to its output directory. */
function generateNativeCode(platform: Platform): string[] {
  const outputDirectory = resolveProjectPath('build/codegen', platform);
  rmSync(outputDirectory, { recursive: true, force: true });
  runNodeScript('react-native/scripts/generate-codegen-artifacts.js', [
    `--path=${resolveProjectPath()}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
    // Keeps React Native's own artifacts out of node_modules.
    '--forceOutputPath',
  ]);
  return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });
}

/** Returns the count of libraries with specs. Throws when codegen writes nothing for one of them. */
export function checkCodegen(platform: Platform): number {
  const generatedPaths = generateNativeCode(platform);
  const libraryNames = listDependencies().flatMap(
    ({ codegenLibraryName }) => codegenLibraryName ?? [],
  );
  const skippedNames = libraryNames.filter(
    name => !generatedPaths.some(path => path.includes(name)),
  );
  if (skippedNames.length > 0) {
    throw new Error(
      `Codegen for ${platform} wrote nothing for ${skippedNames.join(', ')}`,
    );
  }
  return libraryNames.length;
}
