import { defineConfig } from "vitest/config";

export default defineConfig({ test: { include: ["scripts/install/*.test.ts"], testTimeout: 20 * 60_000 } });
