import { test as base, expect, type BrowserContext } from "@playwright/test";
import type { Company, Person } from "../../apps/server/src/testing/company";
import { spawnServer, type SpawnedServer } from "../../apps/server/src/testing/spawnServer";
import { App } from "./App";
import { phone } from "./browser";

interface TestFixtures {
  /** A new, empty tenant. */
  company: Company;
  /** A learner of that company, with no enrollments. */
  learner: Person;
  app: App;
  /** Another device, with storage of its own. */
  newApp(): Promise<App>;
}

export const test = base.extend<TestFixtures, { server: SpawnedServer }>({
  server: [
    async ({}, use) => {
      const server = await spawnServer();
      await use(server);
      await server.dispose();
    },
    { scope: "worker", timeout: 120_000 },
  ],

  company: async ({ server }, use) => use(await server.company()),

  learner: async ({ company }, use) => use(await company.addPerson({ timezone: phone.timezoneId })),

  async app({ page, server }, use) {
    const app = new App(page, server);
    await use(app);
    expect(app.unexpectedErrors()).toEqual([]);
  },

  async newApp({ browser, server }, use) {
    const devices: { context: BrowserContext; app: App }[] = [];
    await use(async () => {
      const context = await browser.newContext(phone);
      const app = new App(await context.newPage(), server);
      devices.push({ context, app });
      return app;
    });
    const errors = devices.flatMap(({ app }) => app.unexpectedErrors());
    await Promise.all(devices.map(({ context }) => context.close()));
    expect(errors).toEqual([]);
  },
});

export { expect };
