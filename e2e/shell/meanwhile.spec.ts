import { setAssignment } from "@companion/server/testing/assignments";
import { publishContent, publishCourse } from "@companion/server/testing/publishContent";
import { sampleSession } from "@companion/server/testing/sampleSession";
import { attach } from "../assignments/attach";
import { expect, test } from "../support/test";

test("a booking is busy until it shows, and a promotion takes back the question about leaving", async ({
  app,
  company,
  learner,
}) => {
  await publishContent(company, { sessions: [sampleSession({ capacity: 1 })] });
  const [{ id }] = (await learner.get("/sessions")).items;
  await (await company.addPerson()).post(`/sessions/${id}/enrollment`);
  await app.signIn(learner, `/sessions/${id}`);
  await expect(app.button("Enroll on the waitlist")).toBeVisible();
  const release = await app.holdNext(`**/sessions/${id}`);
  await app.tap("Enroll on the waitlist");
  await expect(app.text("You’re on the waitlist")).toBeVisible();
  await expect(app.button("Enroll on the waitlist")).toBeDisabled();
  release();
  await app.tap("Leave waitlist");
  await expect(app.text("Leave the waitlist?")).toBeVisible();

  await publishContent(company, { sessions: [sampleSession({ capacity: 2 })] });
  await expect(app.text("Leave the waitlist?")).toBeHidden();
  await expect(app.button("Cancel enrollment")).toBeVisible();
});

test("work that arrived although its reply was lost asks for no connection", async ({ app, company, learner }) => {
  await app.signIn(learner, await setAssignment(company, learner, {}));
  await attach(app, "documents", "plan.pdf");
  await app.loseNextReply("**/submit");
  await app.tap("Submit");
  await expect(app.text(/^Submitted$/)).toBeVisible();
  await expect(app.text("Connection needed")).toBeHidden();
});

test("an announcement goes once when sent again, and anew when edited, after a lost reply", async ({
  app,
  company,
  learner,
}) => {
  const { id } = await publishCourse(company, "fire", { lessons: [{ key: "plan", type: "pdf" }] });
  await company.admin.post("/assign", { courses: ["fire"], emails: [learner.email] });
  await app.signIn(await company.addPerson({ role: "instructor" }), `/announcements/new?courseId=${id}`);
  await app.field("Message").fill("Meet in the yard.");
  await app.field("Title").fill("Drill on Monday");
  for (let tries = 0; tries < 2; tries++) {
    await app.loseNextReply("**/announcements");
    await Promise.all([app.page.waitForEvent("requestfailed"), app.tap("Send")]);
  }

  await app.field("Title").fill("Drill on Tuesday");
  await app.tap("Send");
  await expect(app.text("Sent to everyone")).toBeVisible();
  expect((await learner.get("/notifications")).items).toMatchObject([
    { title: "Drill on Tuesday" },
    { title: "Drill on Monday" },
  ]);
});

test("an alert opens over a screen of its own kind, and text sent from there is gone below", async ({
  app,
  company,
  learner,
}) => {
  const write = (title: string) => learner.post("/posts", { topic: "Safety", title, body: "Who knows?" });
  const [exits, ladders, ben] = [await write("Which exit?"), await write("Which ladder?"), await company.addPerson()];
  const alert = app.button(/^Your post has a reply/);
  await app.signIn(learner, `/posts/${exits.id}`);
  await app.tap("Add a comment");
  await app.field("Your comment").fill("The west one.");
  await ben.post(`/posts/${exits.id}/comments`, { body: "East?" });
  await alert.click();
  await app.tap("Add a comment");
  await app.tap("Send");
  await expect(app.page).toHaveTitle(/^Post/);

  await ben.post(`/posts/${ladders.id}/comments`, { body: "The tall one." });
  await alert.click();
  await expect(app.text("The tall one.")).toBeVisible();
  await app.tap("Back");
  await expect(app.text("East?")).toBeVisible();
  await app.tap("Back");
  await expect(app.field("Your comment")).toHaveValue("");
});
