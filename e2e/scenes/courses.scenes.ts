import { makeBusy } from "../../apps/server/src/testing/busyLearner";
import { enlargeText } from "../support/largeText";
import { expect, scene } from "../support/scene";

scene("with no courses", async ({ app, learner, shoot }) => {
  for (const [name, path, words] of [
    ["home", "/", "No courses yet"],
    ["list", "/courses", "No courses yet"],
    ["catalog", "/catalog", "Nothing to enroll in yet"],
    ["paths", "/paths", "No learning paths yet"],
  ] as const) {
    await app.signIn(learner, path);
    await expect(app.text(words)).toBeVisible();
    await shoot(`empty-${name}`);
  }
});

scene("with courses", async ({ app, company, learner, shoot }) => {
  const courses = await makeBusy(company, learner);
  await app.signIn(learner);
  await expect(app.text("Deadlines")).toBeVisible();
  await shoot("home");

  await app.openTab("My Courses");
  await shoot("list");
  await app.button(/^Fire safety,/).hover();
  await app.page.mouse.wheel(0, 2000);
  await shoot("list-end");
  await app.tap("Show as compact rows");
  await shoot("list-rows");
  await app.tap("Show as cards");
  await app.tap(/^Sort by/);
  await shoot("list-sort");
  await app.tap("Close");
  await app.tap("Filters");
  await app.page.getByRole("checkbox", { name: "Overdue" }).click();
  await app.page.getByRole("checkbox", { name: "Due within 7 days" }).click();
  await shoot("list-filters");
  await app.tap("Show 2 courses");
  await shoot("list-filtered");
  await app.page.getByRole("searchbox").fill("welding");
  await shoot("list-no-match");

  for (const key of ["fire", "feedback", "budgets", "securite", "sheets"]) {
    await app.open(`/courses/${courses[key]!.id}`);
    await expect(app.button(/^(Page 1|Why it matters),/)).toBeVisible();
    await shoot(`course-${key}`);
  }

  await app.open("/catalog");
  await expect(app.text("Spreadsheets")).toBeVisible();
  await shoot("catalog");
  await app.page.getByRole("searchbox").fill("welding");
  await expect(app.text("Spreadsheets")).toBeHidden();
  await shoot("catalog-no-match");
  await app.open("/paths");
  await expect(app.text("New manager")).toBeVisible();
  await shoot("paths");
  await app.tap(/^New manager/);
  await shoot("path");

  await app.cutOffServer();
  await app.open("/courses");
  await expect(app.button("Retry")).toBeVisible();
  await shoot("list-server-down");
});

for (const [name, viewport, textScale] of [
  ["narrow", { width: 320, height: 640 }, 1],
  ["large-text", { width: 390, height: 844 }, 2],
] as const) {
  scene(name, async ({ app, company, learner, shoot }) => {
    const courses = await makeBusy(company, learner);
    await app.page.setViewportSize(viewport);
    await enlargeText(app.page, textScale);
    const show = async (path: string, words: string) => {
      await app.signIn(learner, path);
      await expect(app.text(words)).toBeVisible();
    };

    await show("/", "Continue");
    await shoot(`${name}-home`);
    await show("/courses", "Data protection essentials");
    await shoot(`${name}-list`);
    await app.page.getByRole("searchbox").fill("budgets");
    await shoot(`${name}-list-long-title`);
    await app.tap("Clear search");
    await app.page.getByRole("radio", { name: /^Not started/ }).click();
    await shoot(`${name}-list-last-chip`);
    await app.page.getByRole("radio", { name: /^All/ }).click();
    await app.tap("Show as compact rows");
    await shoot(`${name}-list-rows`);
    await app.tap("Filters");
    await shoot(`${name}-filters`);
    await show(`/courses/${courses.fire!.id}`, "Basics");
    await shoot(`${name}-course`);
  });
}
