import { setAssignment } from "../../apps/server/src/testing/assignments";
import { publishContent } from "../../apps/server/src/testing/publishContent";
import { sampleSession } from "../../apps/server/src/testing/sampleSession";
import { attach } from "../assignments/attach";
import { enlargeText } from "../support/largeText";
import { expect, test } from "../support/test";

test("a screen that could not load can be retried, also with large text on a small phone", async ({ app, learner }) => {
  await app.page.setViewportSize({ width: 320, height: 568 });
  await enlargeText(app.page);
  await app.cutOffServer();
  await app.signIn(learner, "/progress");
  await app.text("Connection needed").hover();
  await app.page.mouse.wheel(0, 1_000);
  await expect(app.button("Retry")).toBeInViewport({ ratio: 1 });
  await expect(app.button("Back")).toBeInViewport();
  await app.goOnline();
  await expect(app.text("0% complete")).toBeVisible();
});

test("a mark that the server never got is taken back, and an announcement keeps its words", async ({
  app,
  company,
  learner,
}) => {
  await publishContent(company, {
    courses: { safety: { title: "Fire safety", lessons: [{ key: "plan", type: "pdf" }] } },
    sessions: [sampleSession({ course: "safety" })],
  });
  await company.admin.post("/assign", { courses: ["safety"], emails: [learner.email] });
  const [{ id }] = (await learner.get("/sessions")).items;
  await learner.post(`/sessions/${id}/enrollment`);
  await app.signIn(await company.addPerson({ role: "instructor" }), `/sessions/${id}/roster`);
  await app.tap("Announce to the course");
  await app.field("Title").fill("Bring your badge");
  await app.field("Message").fill("The gate is locked.");

  await app.cutOffServer();
  await app.tap("Send");
  await expect(app.page.getByRole("alert")).toContainText("Can’t reach the server");
  await app.goOnline();
  await app.tap("Send");
  await expect(app.text("Sent to everyone on Fire safety")).toBeVisible();
  expect((await learner.get("/notifications")).items[0]).toMatchObject({ title: "Bring your badge" });

  await app.tap("Back");
  await app.cutOffServer();
  const attended = app.page.getByRole("checkbox", { name: "Attended: Ana Silva" });
  await attended.click();
  await expect(app.button(/Can’t reach the server/)).toBeVisible();
  await expect(attended).not.toBeChecked();
});

test("work that could not be handed in stays a draft, and goes in on the next try", async ({
  app,
  company,
  learner,
}) => {
  await app.signIn(learner, await setAssignment(company, learner));
  await attach(app, "documents", "plan.pdf");
  await expect(app.button("Submit")).toBeEnabled();
  await app.cutOffServer();
  await app.tap("Submit");
  await expect(app.text(/^Connection needed$/)).toBeVisible();
  await expect(app.text(/^Draft$/)).toBeVisible();
  await app.goOnline();
  await app.tap("Submit");
  await expect(app.text(/^Submitted$/)).toBeVisible();
});
