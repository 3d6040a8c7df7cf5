import { completeLessons, numberedPages } from "../../apps/server/src/testing/busyLearner";
import { assignedCourse } from "../../apps/server/src/testing/learning";
import { publishCourse } from "../../apps/server/src/testing/publishContent";
import { expect, test } from "../support/test";
import { MyCourses } from "./MyCourses";

test("lessons added to a completed course show on reconnect, and Review opens the first of them", async ({
  app,
  company,
  learner,
}) => {
  const { lessons } = await assignedCourse(company, [learner], "sheets", {
    title: "Spreadsheets",
    lessons: numberedPages(1),
  });
  await completeLessons(learner, [lessons["page-1"]]);
  const list = new MyCourses(app);
  await app.signIn(learner, "/courses");
  await expect(list.card("Spreadsheets")).toHaveAccessibleName(/100% complete, 1 of 1 lesson$/);

  await app.goOffline();
  await publishCourse(company, "sheets", { title: "Spreadsheets", lessons: numberedPages(3) });
  await app.goOnline();
  await expect(list.card("Spreadsheets")).toHaveAccessibleName(/Completed .*, New content, 100% complete, 1 of 3/);
  await list.expectCounts(1, 0, 1, 0);
  await app.tap("Review Spreadsheets");
  await expect(app.page.getByRole("heading", { name: "Page 2", level: 1 })).toBeVisible();
});

test("when the last lesson opened is removed, the figures follow and Resume takes the first unfinished one", async ({
  app,
  company,
  learner,
}) => {
  const course = await assignedCourse(company, [learner], "sheets", {
    title: "Spreadsheets",
    lessons: numberedPages(4),
  });
  await completeLessons(learner, [course.lessons["page-1"], course.lessons["page-3"], course.lessons["page-4"]]);
  const list = new MyCourses(app);
  await app.signIn(learner, `/courses/${course.id}`);
  await expect(app.text("75%")).toBeVisible();

  await publishCourse(company, "sheets", { title: "Spreadsheets", lessons: numberedPages(2) });
  await app.tap("Back");
  await expect(app.button(/^Spreadsheets 1 of 2 lessons.*50%$/)).toBeVisible();
  await app.openTab("My Courses");
  await expect(list.card("Spreadsheets")).toHaveAccessibleName(/50% complete, 1 of 2 lessons/);
  await app.tap("Resume Spreadsheets");
  await expect(app.page.getByRole("heading", { name: "Page 2", level: 1 })).toBeVisible();
});
