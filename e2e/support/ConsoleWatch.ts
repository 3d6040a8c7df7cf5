import type { BrowserContext } from "@playwright/test";

/** Everything that reaches the console of one browser, from any of its tabs and frames, warnings and logs too. */
export class ConsoleWatch {
  private readonly messages: string[] = [];
  private readonly expected: RegExp[] = [];

  constructor(browser: BrowserContext) {
    browser.on("weberror", (thrown) => this.messages.push(`uncaught: ${thrown.error().stack}`));
    browser.on("console", (line) => this.messages.push(`${line.type()}: ${line.text()} ${line.location().url}`));
  }

  expect(pattern: RegExp) {
    this.expected.push(pattern);
  }

  unexpected() {
    return this.messages.filter((message) => !this.expected.some((pattern) => pattern.test(message)));
  }
}
