import { defineConfig } from "vitest/config";

// pdf.js replaces JSON.stringify and adds what Node 20 lacks, which no other test may inherit.
const loadsPdfJs = ["apps/server/src/features/certificates/pdf/renderCertificate.test.ts"];

export default defineConfig({
  test: {
    globalSetup: ["apps/server/src/testing/globalSetup.ts"],
    maxWorkers: process.env.CI ? "100%" : 2,
    projects: [
      {
        test: {
          name: "server",
          include: ["packages/*/src/**/*.test.ts", "apps/server/src/**/*.test.ts"],
          exclude: loadsPdfJs,
          // Loading the server anew for each file would take as long as the tests do. Each file still gets its own
          // server and database, but must put back any global that it replaces.
          isolate: false,
          setupFiles: ["scripts/seedPropertyTests.ts"],
          testTimeout: 60_000,
          hookTimeout: 120_000,
        },
      },
      { test: { name: "isolated", include: loadsPdfJs, testTimeout: 60_000 } },
    ],
  },
});
