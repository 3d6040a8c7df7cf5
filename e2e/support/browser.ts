import { existsSync } from "node:fs";
import path from "node:path";
import type { BrowserContextOptions, LaunchOptions } from "@playwright/test";

function chromiumOnPath() {
  return (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((folder) => ["chromium", "chromium-browser"].map((name) => path.join(folder, name)))
    .find(existsSync);
}

export const launchOptions: LaunchOptions = {
  // With neither, Playwright uses its own.
  executablePath: process.env.CHROMIUM_PATH ?? chromiumOnPath(),
  args: [
    "--disable-gpu",
    "--disable-quic",
    "--no-first-run",
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-sync",
    "--autoplay-policy=no-user-gesture-required",
  ],
};

export const phone = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  isMobile: true,
  hasTouch: true,
  locale: "en-GB",
  timezoneId: "Europe/London",
} satisfies BrowserContextOptions;
