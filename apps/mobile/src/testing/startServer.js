const { require: requireTypeScript } = require("tsx/cjs/api");

/** One real server for the whole run. Each test makes a company of its own on it. */
module.exports = async () => {
  const { spawnServer } = requireTypeScript("../../../server/src/testing/spawnServer.ts", module.filename);
  const server = await spawnServer();
  globalThis.testServer = server;
  process.env.EXPO_PUBLIC_API_URL = server.url;
  process.env.TEST_SERVER = JSON.stringify({ url: server.url, adminKey: server.adminKey, dataDir: server.dataDir });
};
