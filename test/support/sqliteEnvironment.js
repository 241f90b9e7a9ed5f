const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

let sqlitePromise;

/** Supplies what a test's sandbox cannot reach: sqlite-wasm, which is ESM-only, and the process's time zone. */
module.exports = class SqliteEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    sqlitePromise ??= import('@sqlite.org/sqlite-wasm').then(
      ({ default: initializeSqlite }) => initializeSqlite(),
    );
    this.global.sqlite3 = await sqlitePromise;
    this.global.setProcessTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }
};
