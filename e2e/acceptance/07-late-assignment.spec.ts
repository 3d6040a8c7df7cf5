import { setAssignment } from "../../apps/server/src/testing/assignments";
import { attach, inDays } from "../assignments/attach";
import { expect, test } from "../support/test";

test("Late assignment: past the due date, a submission is rejected and its status is unchanged", async ({
  app,
  company,
  learner,
}) => {
  const path = await setAssignment(company, learner, { dueAt: inDays(-1), allowLate: false });
  await app.signIn(learner, path);
  await attach(app, "documents", "plan.pdf");
  await expect(app.text(/^Draft$/)).toBeVisible();
  const { submission } = await learner.get(path);

  await app.tap("Submit");
  await expect(app.page.getByRole("alert")).toContainText("does not accept late work");
  await expect(app.text(/^Draft$/)).toBeVisible();
  expect((await learner.send("POST", `${path}/submit`, {})).status).toBe(409);
  expect((await learner.get(path)).submission).toEqual(submission);
});
