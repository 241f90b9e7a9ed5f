import { assertNoDevelopmentModules } from '../../scripts/phoneBuild/developmentModules';

it.each(['/dev/fakeBilling.ts', '/test/fakes/fakeClock.ts'])(
  'rejects a release bundle that contains %s',
  modulePath => {
    expect(() => assertNoDevelopmentModules(['/index.js', modulePath])).toThrow(
      modulePath,
    );
  },
);

it('accepts a dev directory inside a dependency', () => {
  const modulePaths = ['/index.js', '/node_modules/library/dev/index.js'];

  expect(() => assertNoDevelopmentModules(modulePaths)).not.toThrow();
});

it('rejects module paths that do not start at the project root', () => {
  const modulePaths = ['/home/evenfall/index.js', '/home/evenfall/dev/main.ts'];

  expect(() => assertNoDevelopmentModules(modulePaths)).toThrow(
    'modulePaths must include /index.js',
  );
});
