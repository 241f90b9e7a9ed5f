const ENTRY_MODULE_PATH = '/index.js';
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test)\//;

/** Throws when `modulePaths`, the sources of a release bundle, has a module from dev/ or test/. */
export function assertNoDevelopmentModules(modulePaths: string[]): void {
  // In another path format, the pattern would match nothing and every bundle would pass.
  if (!modulePaths.includes(ENTRY_MODULE_PATH)) {
    throw new Error(`modulePaths must include ${ENTRY_MODULE_PATH}`);
  }
  const developmentPaths = modulePaths.filter(path =>
    DEVELOPMENT_MODULE_PATTERN.test(path),
  );
  if (developmentPaths.length > 0) {
    throw new Error(
      `The release bundle contains ${developmentPaths.join(', ')}`,
    );
  }
}
