import path from "node:path";
import { expect, type Page } from "@playwright/test";
import { accessibilityFaults } from "./axe";
import { test } from "./test";

/** Fonts and pictures have arrived, and the last change has been painted. */
async function settle(page: Page) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    await Promise.allSettled(
      [...document.images].filter((image) => image.checkVisibility()).map((image) => image.decode()),
    );
    await new Promise((resolve) => setTimeout(resolve, 150));
  });
}

interface SceneFixtures {
  /** Saves the page as `screenshots/<area>/<name>-{light,dark}.png`, and runs axe-core on both. */
  shoot(name: string, page?: Page): Promise<void>;
}

export const scene = test.extend<SceneFixtures>({
  async shoot({ app }, use, { file }) {
    const folder = path.join("screenshots", path.basename(file, ".scenes.ts"));
    await use(async (name, page = app.page) => {
      for (const colorScheme of ["dark", "light"] as const) {
        await page.emulateMedia({ colorScheme });
        await settle(page);
        await page.screenshot({ path: path.join(folder, `${name}-${colorScheme}.png`), scale: "css" });
        expect.soft(await accessibilityFaults(page), `${name}, ${colorScheme}`).toEqual([]);
      }
    });
  },
});

export { expect };
