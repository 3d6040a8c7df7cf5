import { completeLessons, makeBusy, numberedPages } from "../../apps/server/src/testing/busyLearner";
import { publishCourse } from "../../apps/server/src/testing/publishContent";
import { expect, test } from "../support/test";
import { MyCourses } from "./MyCourses";

test("a finished lesson moves the card, its chip, the counts, Home and Course Detail at once", async ({
  app,
  company,
  learner,
}) => {
  await makeBusy(company, learner);
  const list = new MyCourses(app);
  await app.signIn(learner, "/courses");
  await list.search.fill("securite");
  await app.tap("Start Sécurité incendie");
  await expect(app.button("Mark complete")).toBeEnabled();

  // From here the server hears nothing, so whatever moves was moved on the device.
  await app.cutOffServer();
  await app.tap("Mark complete");
  await app.tap(/^(Back|Close)$/);

  const moved = /^Sécurité incendie, 25% complete, 1 of 4 lessons/;
  await expect(app.button(moved)).toBeVisible();
  await list.expectCounts(1, 1, 0, 0);
  await app.openTab("Home");
  await app.tap(/^Sécurité incendie 1 of 4 lessons.*25%$/);
  await expect(app.text("25%")).toBeVisible();
  await expect(app.button(/^Page 1,.*Completed$/)).toBeVisible();

  await app.open("/courses");
  await list.expectCounts(7, 4, 1, 2);
  await app.goOnline();
  await expect(app.button(/waiting to sync/)).toHaveCount(0);
  await list.expectCounts(7, 4, 1, 2);
  await list.search.fill("securite");
  await app.tap("Resume Sécurité incendie");
  await expect(app.page.getByRole("heading", { name: "Page 2" })).toBeVisible();
});

test("Course Detail tells each lesson's standing, and Home what is due", async ({ app, company, learner }) => {
  const courses = await makeBusy(company, learner);
  await app.signIn(learner);
  await expect(app.button("Resume at 2:30")).toBeVisible();
  await expect(app.button("Data protection essentials, Overdue by 2 days, 62% complete")).toBeVisible();
  await app.expectAccessible();

  await app.tap("Fire safety, Due tomorrow, 40% complete");
  await expect(app.text("Due tomorrow")).toBeVisible();
  await expect(app.text("2 / 3")).toBeVisible();
  await expect(app.button("The exit plan, PDF, 8 pages, Completed")).toBeVisible();
  await expect(app.button("Using an extinguisher, Video, 3 min, stopped at 2:30, In progress")).toBeVisible();
  await expect(app.button("Knowledge check, Quiz, 1 question, Finish “The drill” first, Locked")).toBeDisabled();
  await expect(app.button("Leave course")).toHaveCount(0);
  await app.expectAccessible();

  await app.open(`/courses/${courses.forklift!.id}`);
  await expect(app.button("Test, Quiz, 1 question, best score 0%, Out of attempts, In progress")).toBeVisible();
  await app.open(`/courses/${courses.feedback!.id}`);
  await expect(app.button(/^Certificate earned/)).toBeVisible();
});

test("leaving a course and enrolling again brings its progress back", async ({ app, company, learner }) => {
  const course = await publishCourse(company, "sheets", {
    title: "Spreadsheets",
    selfEnroll: true,
    lessons: numberedPages(2),
  });
  await learner.post("/enrollments", { courseId: course.id });
  await completeLessons(learner, [course.lessons["page-1"]]);

  await app.signIn(learner, "/courses");
  await app.tap(/^Spreadsheets, 50% complete/);
  await app.tap("Leave course");
  await app.tap("Leave");
  await expect(app.text("No courses yet")).toBeVisible();

  await app.tap("Catalog");
  await app.tap(/^Spreadsheets/);
  await expect(app.text("Enroll in this course first")).toBeVisible();
  await app.tap("Enroll");
  await expect(app.text("50%")).toBeVisible();
  await expect(app.button(/^Page 2,/)).toBeEnabled();
});

test("on a narrow phone, the sync mark cuts neither the learner's name nor a tab's title", async ({ app, company }) => {
  const learner = await company.addPerson({ name: "Anastasia Ferreira" });
  await makeBusy(company, learner);
  const isCut = (name: string) =>
    app.page
      .getByRole("heading", { name, level: 1 })
      .evaluate((title) => title.scrollWidth > title.clientWidth || title.scrollHeight > title.clientHeight + 2);
  await app.page.setViewportSize({ width: 320, height: 640 });
  await app.signIn(learner, "/courses");
  await expect(app.button(/^Data protection essentials,/)).toBeVisible();
  await app.cutOffServer();
  await app.page.getByRole("checkbox", { name: "Star Data protection essentials" }).click();

  await expect(app.button("1 change waiting to sync")).toBeVisible();
  expect(await isCut("My Courses")).toBe(false);
  await app.openTab("Home");
  expect(await isCut("Anastasia Ferreira")).toBe(false);
});
