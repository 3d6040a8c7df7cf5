import type { Page } from "@playwright/test";
import axe from "axe-core";

/** What axe-core finds on the page as it is now, a line for each element. Lesson content in frames is not ours. */
export async function accessibilityFaults(page: Page): Promise<string[]> {
  if (await page.evaluate(() => !("axe" in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    "axe.run({ iframes: false, resultTypes: ['violations'] })",
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 300)}`),
  );
}
