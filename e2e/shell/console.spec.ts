import { App } from "../support/App";
import { expect, test } from "../support/test";

test("the check that ends every test hears each kind of console message", async ({ page, server }) => {
  const app = new App(page, server);
  const tab = await app.newTab();
  await tab.page.evaluate("console.log('a'); console.warn('b'); console.error('c'); queueMicrotask(() => d)");
  await expect
    .poll(() => app.unexpectedErrors().map((message) => message.split(":")[0]))
    .toEqual(["log", "warning", "error", "uncaught"]);
});
