import { defineConfig } from "@playwright/test";
import { launchOptions, phone } from "./e2e/support/browser";

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: { ...phone, launchOptions, actionTimeout: 15_000, screenshot: "only-on-failure" },
  projects: [
    { name: "flows", testDir: "e2e", testMatch: "*.spec.ts" },
    { name: "screens", testDir: "e2e/scenes", testMatch: "*.scenes.ts", timeout: 240_000 },
  ],
});
