import { publishCourse } from "../../apps/server/src/testing/publishContent";
import { expect, test } from "../support/test";

test("addresses follow the screens, through Back, Forward and a reload", async ({ app, learner, server }) => {
  const { page } = app;
  await app.signIn(learner);
  await app.tap(/Profile/);
  await app.tap(/^Downloads/);
  await expect(page).toHaveURL(`${server.url}/app/downloads`);
  await expect(page).toHaveTitle("Downloads · Learning Companion");

  await page.goBack();
  await expect(app.button("Sign out")).toBeVisible();
  await page.goForward();
  await page.reload();
  await app.tap("Go to My Courses");
  await expect(page).toHaveURL(`${server.url}/app/courses`);

  await app.open("/grading");
  await expect(app.text("This link leads nowhere")).toBeVisible();
});

test("the chosen theme outlasts a reload and signing out, which leads Home", async ({ app, learner, server }) => {
  const { page } = app;
  await app.signIn(learner, "/profile");
  await page.getByRole("radio", { name: "Dark" }).press("Space");
  await expect(page.getByRole("main")).toHaveCSS("background-color", "rgb(28, 30, 38)");
  await app.tap("Sign out");
  await expect(app.button("Sign in")).toBeVisible();
  await expect(page).toHaveURL(`${server.url}/app/`);
  await expect.poll(async () => (await learner.send("GET", "/me")).status).toBe(401);

  await page.reload();
  await expect(page.getByRole("main")).toHaveCSS("background-color", "rgb(28, 30, 38)");
});

test("a downloaded video plays after a cold start with no server; dialogs obey the keyboard", async ({
  app,
  company,
  learner,
}) => {
  const { page } = app;
  const lessons = [{ key: "why", title: "Why it matters", type: "video" as const }];
  const course = await publishCourse(company, "fire", { selfEnroll: true, lessons });
  await learner.post("/enrollments", { courseId: course.id });
  await app.signIn(learner, `/courses/${course.id}`);
  await app.tap("Download Why it matters");
  await expect(app.button("Downloaded: Why it matters")).toBeVisible();

  await app.cutOffServer();
  await app.open("/courses");
  await expect(app.text("Offline")).toBeVisible();
  await app.tap("Start fire");
  await expect(page.locator("video")).toHaveAttribute("src", /^blob:/);
  await expect
    .poll(() => page.locator("video").evaluate((video: HTMLVideoElement) => video.duration))
    .toBeGreaterThan(3);

  await app.open("/downloads");
  const remove = app.button("Delete the download of Why it matters");
  await remove.press("Enter");
  await expect(app.button("Cancel")).toBeFocused();
  await page.keyboard.press("Escape");
  await expect(remove).toBeFocused();
  await remove.press("Enter");
  await expect(app.button("Cancel")).toBeFocused();
  await page.keyboard.press("Tab");
  await page.keyboard.press("Enter");
  await expect(app.text("No downloads yet")).toBeVisible();
});
