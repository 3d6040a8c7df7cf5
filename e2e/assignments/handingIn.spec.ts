import { setAssignment } from "../../apps/server/src/testing/assignments";
import { expect, test } from "../support/test";
import { attach, inDays } from "./attach";

test("work is attached, submitted, withdrawn, mended and graded", async ({ app, newApp, company, learner }) => {
  await setAssignment(company, learner, { dueAt: inDays(3), maxScore: 20 });
  await app.signIn(learner);
  await app.tap(/^Draw your exit plan/);
  await attach(app, "gallery", "exit.jpg");
  await attach(app, "documents", "old.pdf");
  await app.tap("Submit");
  await expect(app.text(/^Submitted$/)).toBeVisible();

  await app.tap("Withdraw submission");
  await app.tap("Withdraw");
  await expect(app.text(/^Withdrawn$/)).toBeVisible();
  await app.tap("Remove old.pdf");
  await attach(app, "documents", "Żółć 山田.pdf");
  await app.tap("Submit");
  await expect(app.text(/^Submitted$/)).toBeVisible();

  const grader = await newApp();
  await grader.signIn(await company.addPerson({ name: "Dana Reyes", role: "instructor" }), "/grading");
  await grader.tap(/Ana Silva/);
  await expect(grader.button(/^Open /)).toHaveCount(2);
  const download = new Promise<string>((resolve) => {
    const watch = (page: typeof grader.page) => page.on("download", (file) => resolve(file.suggestedFilename()));
    watch(grader.page).context().on("page", watch);
  });
  await grader.tap(/^Open exit.jpg/);
  expect(await download).toBe("exit.jpg");
  await grader.field(/^Score/).fill("17.5");
  await grader.field(/^Feedback/).fill("Mark the stairs.");
  await grader.tap(/^Save/);

  await expect(app.text(/^17.5 of 20 points$/)).toBeVisible();
  await expect(app.text("Mark the stairs.")).toBeVisible();
  await expect(app.button(/^Open Żółć 山田.pdf/)).toBeVisible();
  await expect(app.button("Withdraw submission")).toBeHidden();
});
