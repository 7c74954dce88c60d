const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

let sqliteModule;

/** Loads SQLite outside Jest's module system, which cannot import an ESM-only package. */
module.exports = class SqliteEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    sqliteModule ??= require('@sqlite.org/sqlite-wasm').default();
    this.global.sqlite3 = await sqliteModule;
    // The library also prints each statement error that it throws, which tests provoke on purpose.
    this.global.sqlite3.config.warn = () => {};
  }
};
