import { checkAutolinking } from './phoneBuild/autolinking';
import { checkCodegen } from './phoneBuild/codegen';
import { assertNoDevelopmentModules } from './phoneBuild/developmentModules';
import { PLATFORMS } from './phoneBuild/platforms';
import { buildReleaseBundle } from './phoneBuild/releaseBundle';

// Runs every step of a phone build that needs no mobile SDK. A failed step throws.
for (const platform of PLATFORMS) {
  const linkedPackageCount = checkAutolinking(platform);
  console.log(`${platform}: autolinked ${linkedPackageCount} packages`);

  const libraryCount = checkCodegen(platform);
  console.log(`${platform}: generated code for ${libraryCount} libraries`);

  const { modulePaths, bytecodeSizeBytes } = buildReleaseBundle(platform);
  assertNoDevelopmentModules(modulePaths);
  console.log(`${platform}: bundled ${modulePaths.length} modules`);
  console.log(
    bytecodeSizeBytes === null
      ? `${platform}: NOT compiled, because hermesc has no linux-${process.arch} build`
      : `${platform}: compiled to ${(bytecodeSizeBytes / 1e6).toFixed(2)} MB of Hermes bytecode`,
  );
}
