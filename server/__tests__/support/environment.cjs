// Jest's Node environment, with a way out of its sandbox for sharedLibraries.js.
const { TestEnvironment } = require('jest-environment-node');

module.exports = class extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.importOutsideSandbox = name => import(name);
  }
};
