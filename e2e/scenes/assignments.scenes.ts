import { setAssignment } from "../../apps/server/src/testing/assignments";
import { attach, inDays } from "../assignments/attach";
import { enlargeText } from "../support/largeText";
import { expect, scene } from "../support/scene";

const brief =
  "Walk from your desk to the assembly point, then draw the route. Mark each fire door, each extinguisher and a second way out.";

scene("assignment", async ({ app, company, learner, shoot }) => {
  await app.signIn(learner, await setAssignment(company, learner, { brief, dueAt: inDays(3), maxScore: 20 }));
  await expect(app.text("Not submitted")).toBeVisible();
  await shoot("empty");

  await attach(app, "documents", "Exit plan for the second floor, east wing (final).pdf", "setup.exe");
  await expect(app.text(/^Draft$/)).toBeVisible();
  await app.page.route("**/uploads*", () => undefined, { times: 1 });
  await attach(app, "gallery", "stairwell.jpg");
  await expect(app.button("Cancel stairwell.jpg")).toBeVisible();
  await shoot("uploading");
  await app.tap("Cancel stairwell.jpg");

  await app.cutOffServer();
  await attach(app, "documents", "stairwell.jpg", "setup.exe");
  await expect(app.button("Retry stairwell.jpg")).toBeVisible();
  await shoot("failed");
  await app.goOffline();
  await expect(app.text(/^Connection needed$/)).toBeVisible();
  await shoot("offline");

  await app.goOnline();
  await app.tap("Retry stairwell.jpg");
  await app.tap("Submit");
  await expect(app.text(/^Submitted$/)).toBeVisible();
  await shoot("submitted");

  const dana = await company.addPerson({ name: "Dana Reyes", role: "instructor" });
  const [{ id }] = (await dana.get("/grading")).items;
  await dana.post(`/grading/${id}/grade`, { score: 17.5, feedback: "A clear route. Next time, mark the stairs too." });
  await expect(app.text(/^Graded$/)).toBeVisible();
  await shoot("graded");
});

scene("assignment-overdue", async ({ app, company, learner, shoot }) => {
  await app.signIn(learner, await setAssignment(company, learner, { brief, dueAt: inDays(-2), allowLate: false }));
  await attach(app, "documents", "plan.pdf");
  await app.tap("Submit");
  await expect(app.page.getByRole("alert")).toBeVisible();
  await shoot("refused");
});

scene("assignment-large-text", async ({ app, company, learner, shoot }) => {
  await app.page.setViewportSize({ width: 320, height: 640 });
  await enlargeText(app.page);
  await app.signIn(learner, await setAssignment(company, learner, { brief, dueAt: inDays(-2), allowLate: false }));
  await expect(app.text("Not submitted")).toBeVisible();
  await shoot("large-text");

  await attach(app, "documents", "Exit plan (final).pdf");
  await expect(app.button(/^Open Exit plan/)).toBeVisible();
  await app.cutOffServer();
  await attach(app, "documents", "stairwell.jpg");
  await app.button("Retry stairwell.jpg").scrollIntoViewIfNeeded();
  await shoot("large-text-files");
  await app.goOffline();
  await expect(app.text(/^Connection needed$/)).toBeVisible();
  await shoot("large-text-offline");
});
