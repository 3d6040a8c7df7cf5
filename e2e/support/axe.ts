import type { Page } from "@playwright/test";
import axe from "axe-core";

/** What axe-core finds on the page as it is now, a line for each element. Lesson content in frames is not ours. */
export async function accessibilityFaults(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>("axe.run({ iframes: false })");
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 300)}`),
  );
}
