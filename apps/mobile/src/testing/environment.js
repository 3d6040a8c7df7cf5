const PhoneEnvironment = require("@react-native/jest-preset/jest/react-native-env");
const { require: requireTypeScript } = require("tsx/cjs/api");
const WebSocket = require("ws");

/** React Native's environment has no network. This one hands in Node's, and the server's own test helpers. */
module.exports = class extends PhoneEnvironment {
  async setup() {
    await super.setup();
    this.global.host = {
      fetch,
      WebSocket,
      serverHelper: (name) => requireTypeScript(`../../../server/src/testing/${name}.ts`, module.filename),
    };
  }
};
