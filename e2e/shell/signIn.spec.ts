import { PASSWORD } from "../../apps/server/src/testing/company";
import { linkIn, mailTo } from "../../apps/server/src/testing/mailbox";
import { expect, test } from "../support/test";

test("the mailed link signs in once, and leaves no token in the address", async ({ app, newApp, learner, server }) => {
  const { page } = app;
  await app.open();
  await app.field("Email").fill(learner.email);
  await app.tap("Email me a link");
  await expect.poll(() => mailTo(learner.email, server.dataDir).length).toBe(1);
  const link = linkIn(mailTo(learner.email, server.dataDir)[0]!);

  await page.goto(link.href);
  await page.locator('a[href*="/app/sign-in"]').click();
  await expect(app.text("No courses yet")).toBeVisible();
  expect(page.url()).toBe(`${server.url}/app/`);

  const second = await newApp();
  second.expectErrors(/status of 40/);
  await second.open(`/sign-in${link.search}`);
  await expect(second.page.getByRole("alert")).toContainText(/link/);
});

test("an expired session says so, and signing in by keyboard returns to the same screen", async ({ app, learner }) => {
  const { page } = app;
  await learner.post("/auth/logout");
  app.expectErrors(/status of 401|WebSocket/);
  await app.signIn(learner, "/downloads");
  await expect(app.text("Session expired")).toBeVisible();

  await app.field("Email").focus();
  await page.keyboard.type(`${learner.email}\n${PASSWORD}\n`);
  await expect(app.text("No downloads yet")).toBeVisible();
  await app.tap("Back");
  await expect(page.getByRole("tab", { name: "Home" })).toHaveAttribute("aria-selected", "true");
});

test("someone removed from their company is told so", async ({ app, company, learner, server }) => {
  const removal = await server.cli("people", "remove", "--email", learner.email, "--tenant", company.key);
  expect(removal.exitCode, removal.stderr).toBe(0);
  app.expectErrors(/status of 403/);
  await app.open();
  await app.typeSignIn(learner.email, PASSWORD);
  await expect(app.text("Your account is not part of a company")).toBeVisible();
});

test("on a small phone, the answer to a press is brought into view", async ({ app, learner }) => {
  await app.page.setViewportSize({ width: 568, height: 320 });
  await app.open();
  await app.field("Email").fill(learner.email);
  await app.tap("Email me a link");
  await expect(app.text("Check your email")).toBeInViewport();
});
