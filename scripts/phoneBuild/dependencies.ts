import { readProjectFile, resolveProjectPath } from '../projectFiles';

export interface Dependency {
  name: string;
  directory: string;
  /** Undefined for a package without codegen specs. */
  codegenLibraryName?: string;
}

/** Returns the runtime dependencies in package.json. */
export function listDependencies(): Dependency[] {
  const { dependencies } = JSON.parse(readProjectFile('package.json'));
  return Object.keys(dependencies).map(name => {
    const { codegenConfig } = JSON.parse(
      readProjectFile(`node_modules/${name}/package.json`),
    );
    return {
      name,
      directory: resolveProjectPath('node_modules', name),
      codegenLibraryName: codegenConfig?.name,
    };
  });
}
