import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["packages/*/src/**/*.test.ts", "apps/server/src/**/*.test.ts"],
    globalSetup: ["apps/server/src/testing/globalSetup.ts"],
    setupFiles: ["scripts/seedPropertyTests.ts"],
    // Loading the server anew for each file would take as long as the tests do. Each file still gets its own server
    // and database, but must put back any global that it replaces.
    isolate: false,
    maxWorkers: process.env.CI ? "100%" : 2,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
