import { numberedPages } from "../../apps/server/src/testing/busyLearner";
import { publishContent } from "../../apps/server/src/testing/publishContent";
import { expect, test } from "../support/test";

test("Self-enrollment: Enroll puts a catalog course in My Courses at 0%", async ({ app, company, learner }) => {
  await publishContent(company, {
    courses: {
      open: { title: "Spreadsheets", selfEnroll: true, lessons: numberedPages(2) },
      closed: { title: "By invitation", selfEnroll: false, lessons: numberedPages(1) },
    },
  });
  await app.signIn(learner, "/courses");
  await app.tap("Catalog");
  await app.tap("Enroll in Spreadsheets");
  await expect(app.text(/^Enrolled$/)).toBeVisible();
  await expect(app.text("By invitation")).toHaveCount(0);

  await app.tap("Back");
  await expect(app.button(/^Spreadsheets, Not started, 0% complete/)).toBeVisible();
  expect((await learner.get("/enrollments")).items).toMatchObject([{ percent: 0, source: "self" }]);
});
