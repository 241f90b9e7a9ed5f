import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { resolveProjectPath } from '../projectFiles';
import type { Platform } from './platforms';
import { runCommand, runNodeScript } from './runCommand';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

export interface ReleaseBundle {
  /** Null on Arm Linux, for which hermesc is not published. */
  bytecodeSizeBytes: number | null;
  /** Paths from the project root with a leading slash, such as `/src/theme/colors.ts`. */
  modulePaths: string[];
}

/** Bundles index.js as a release build does, and compiles it to `build/<platform>.hbc`. */
export function buildReleaseBundle(platform: Platform): ReleaseBundle {
  const bundlePath = resolveProjectPath('build', `${platform}.jsbundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = resolveProjectPath('build', `${platform}.hbc`);

  mkdirSync(resolveProjectPath('build'), { recursive: true });
  runNodeScript('expo/bin/cli', [
    'export:embed',
    ...['--platform', platform],
    ...['--entry-file', resolveProjectPath('index.js')],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', sourceMapPath],
  ]);
  const modulePaths = JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources;
  if (process.platform === 'linux' && process.arch !== 'x64') {
    return { bytecodeSizeBytes: null, modulePaths };
  }

  runCommand(
    resolveProjectPath(
      `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    ),
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
  );

  return { bytecodeSizeBytes: statSync(bytecodePath).size, modulePaths };
}
