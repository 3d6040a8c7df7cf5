import { defineConfig } from "vitest/config";

export default defineConfig({
  test: { include: ["scripts/install/*.test.ts"], testTimeout: 30 * 60_000, hookTimeout: 5 * 60_000 },
});
