const { TestEnvironment } = require('jest-environment-node');

/** SQLite's WASM build is an ES module, which Jest's sandbox cannot load: start it outside and hand it in. */
module.exports = class SqliteEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    if (config.projectConfig.displayName.name === 'phone') {
      this.customExportConditions = ['require', 'react-native'];
    }
  }

  async setup() {
    await super.setup();
    this.global.startSqlite = async () => {
      const { default: start } = await import('@sqlite.org/sqlite-wasm');
      return start();
    };
  }
};
