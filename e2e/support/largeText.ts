import type { Page } from "@playwright/test";

/**
 * Enlarges text as a phone's setting does, from the next load on: boxes and icons keep their size, and each text
 * obeys its `maxFontSizeMultiplier`. The web build drops that prop, so it is read from React's own tree.
 */
export async function enlargeText(page: Page, scale = 2) {
  await page.addInitScript((wanted) => {
    function limitOf(element: any) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber"))!;
      for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false || maxFontSizeMultiplier) return maxFontSizeMultiplier ?? 1;
      }
      return wanted;
    }

    new MutationObserver(() => {
      for (const text of document.querySelectorAll<HTMLElement>("[class*='text-']:not([data-enlarged])")) {
        const { fontSize, lineHeight } = getComputedStyle(text);
        const factor = Math.min(wanted, limitOf(text));
        text.dataset.enlarged = "";
        text.style.fontSize = `${parseFloat(fontSize) * factor}px`;
        text.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
      }
    }).observe(document, { childList: true, subtree: true });
  }, scale);
}
