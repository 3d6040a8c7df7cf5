import { publishCourse } from "../../apps/server/src/testing/publishContent";
import { expect, test } from "../support/test";

test("Offline sync: a downloaded PDF lesson completed in airplane mode syncs on reconnect", async ({
  app,
  company,
  learner,
}) => {
  const course = await publishCourse(company, "fire-safety", {
    title: "Fire safety",
    selfEnroll: true,
    lessons: [
      { key: "plan", title: "The exit plan", type: "pdf" },
      { key: "why", title: "Why it matters", type: "video" },
    ],
  });
  await learner.post("/enrollments", { courseId: course.id });
  const percentOnServer = async () => (await learner.get("/enrollments")).items[0].percent;

  await app.signIn(learner, `/courses/${course.id}`);
  await app.tap("Download course");
  await expect(app.button("Downloaded. Open Downloads")).toBeVisible();

  const pdf = app.page.getByRole("document", { name: "The exit plan" });
  await app.page.waitForLoadState("networkidle");
  await app.setAirplaneMode(true);
  await app.tap(/^The exit plan,/);
  await expect(pdf).toHaveText("Page 1 of 3");
  await app.tap("Next page");
  await expect(pdf).toHaveText("Page 2 of 3");
  await app.tap("Next page");
  await expect(pdf).toHaveText("Page 3 of 3");
  await app.tap(/^(Back|Close)$/);
  await expect(app.text("50%")).toBeVisible();

  await app.tap("Back");
  await app.tap("1 change waiting to sync");
  await expect(app.text("Progress in “The exit plan”")).toBeVisible();
  expect(await percentOnServer()).toBe(0);

  await app.setAirplaneMode(false);
  await expect(app.text("Everything is synced")).toBeVisible();
  expect(await percentOnServer()).toBe(50);
});
