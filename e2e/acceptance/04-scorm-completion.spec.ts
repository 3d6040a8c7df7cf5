import { enrollIn, packageOf } from "../lessons/support";
import { expect, test } from "../support/test";

test("SCORM completion: finishing a SCORM 1.2 package completes its lesson and raises the percent", async ({
  app,
  company,
  learner,
}) => {
  const course = await enrollIn(company, learner, [
    { key: "drill", title: "The drill", type: "scorm12" },
    { key: "plan", title: "The exit plan", type: "pdf", after: "drill" },
  ]);
  await app.signIn(learner, `/courses/${course.id}`);
  await app.tap(/^The drill/);
  await packageOf(app.page).getByRole("button", { name: "Finish" }).click();
  await expect(app.button("Next lesson: The exit plan")).toBeVisible();

  await app.tap("Back");
  await expect(app.button(/^The drill.*completed/i)).toBeVisible();
  await expect(app.text("50%")).toBeVisible();
  await expect.poll(async () => (await learner.get("/enrollments")).items[0].percent).toBe(50);
  expect((await learner.get(`/scorm/${course.lessons.drill}`)).items).toMatchObject([{ lessonStatus: "completed" }]);
});
