import { PASSWORD } from "../../apps/server/src/testing/company";
import { assignedCourse, linkedPages, save } from "../../apps/server/src/testing/learning";
import { samplePicture } from "../../apps/server/src/testing/samples";
import { expect, test } from "../support/test";

test("a learner changes their name, photo, time zone, theme and password", async ({ app, learner }) => {
  const { page } = app;
  await app.signIn(learner);
  await app.tap("Profile");

  await app.tap(/^Name/);
  await app.field("Name").fill("Ana Costa");
  await app.tap("Save");

  const chooser = page.waitForEvent("filechooser");
  await app.tap("Add a photo");
  await (await chooser).setFiles({ name: "me.png", mimeType: "image/png", buffer: await samplePicture() });
  await expect(app.button("Remove photo")).toBeVisible();

  await app.tap(/^Time zone/);
  await page.getByRole("searchbox").fill("new york");
  await app.tap("New York, America");
  await expect(app.button(/^Time zone.*New York/)).toBeVisible();
  expect(await learner.get("/me")).toMatchObject({
    displayName: "Ana Costa",
    timezone: "America/New_York",
    avatarUrl: expect.stringContaining("/pictures/"),
  });

  await page.getByRole("radio", { name: "Dark" }).click();
  await expect(page.locator(".screen").last()).toHaveCSS("background-color", "rgb(28, 30, 38)");

  app.expectErrors(/status of 400/);
  await app.tap("Change password");
  await page.getByLabel("New password").fill("a new long phrase");
  await app.tap("Save");
  await expect(app.text("That is not your current password.")).toBeVisible();
  await page.getByLabel("Current password").fill(PASSWORD);
  await app.tap("Save");

  await app.tap("Sign out");
  await app.typeSignIn(learner.email, "a new long phrase");
  await expect(page.getByRole("heading", { name: /Ana Costa/ })).toBeVisible();
});

test("Progress shows completion, hours in words as well as bars, and achievements", async ({
  app,
  company,
  learner,
}) => {
  const { lessons } = await assignedCourse(company, [learner], "fire", { lessons: linkedPages("plan") });
  await assignedCourse(company, [learner], "data", { lessons: linkedPages("rules") });
  await save(learner, lessons.plan, { status: "completed", timeSpentSec: 420 });

  await app.signIn(learner, "/progress");
  await expect(app.text("50% complete")).toBeVisible();
  await expect(app.page.getByRole("img", { name: /^(Week of [^:]+: 0 min\. ){7}Week of [^:]+: 7 min$/ })).toBeVisible();
  await expect(app.text(/^Earned /)).toHaveCount(2);
  await expect(app.text("Not earned yet")).toHaveCount(6);
  await app.expectAccessible();
});
