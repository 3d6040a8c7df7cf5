import { PASSWORD } from "../../apps/server/src/testing/company";
import { publishCourse } from "../../apps/server/src/testing/publishContent";
import { expect, test } from "../support/test";

test("a second tab asks to take over, then sends what the first could not", async ({ app, company, learner }) => {
  const lessons = [{ key: "plan", title: "The exit plan", type: "pdf" as const }];
  const course = await publishCourse(company, "fire-safety", { title: "Fire safety", selfEnroll: true, lessons });
  await learner.post("/enrollments", { courseId: course.id });
  await app.signIn(learner, `/courses/${course.id}`);
  await app.tap(/^The exit plan,/);
  await expect(app.text("Page 1 of 3").last()).toBeVisible();

  const second = await app.newTab();
  await second.open(`/courses/${course.id}`);
  await expect(second.text("Already open in another tab")).toBeVisible();
  await second.expectAccessible();

  await app.cutOffServer();
  await app.tap("Next page");
  await app.tap("Next page");
  await expect(app.text("Completed")).toBeVisible();

  await second.tap("Use it here");
  await expect(app.text("Already open in another tab")).toBeVisible();
  await expect(second.button(/^The exit plan,/)).toBeVisible();
  await expect.poll(async () => (await learner.get("/enrollments")).items[0].percent).toBe(100);

  await app.goOnline();
  await app.tap("Use it here");
  await expect(app.text("Completed")).toBeVisible();
  await expect(second.text("Already open in another tab")).toBeVisible();
});

test("a tab left at sign-in is not in the way of the one that a mailed link opens", async ({ app, learner }) => {
  await app.open();
  await expect(app.button("Sign in")).toBeVisible();

  const second = await app.newTab();
  await second.open();
  await second.typeSignIn(learner.email, PASSWORD);
  await expect(second.text("No courses yet")).toBeVisible();
});
