import packageJson from '../../package.json';

// The SQLite of the tests always has FTS5, so no other test detects a phone build without it.
it('compiles FTS5 into op-sqlite', () => {
  expect(packageJson['op-sqlite'].fts5).toBe(true);
});
