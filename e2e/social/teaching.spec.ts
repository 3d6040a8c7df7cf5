import { readFile } from "node:fs/promises";
import { publishContent } from "../../apps/server/src/testing/publishContent";
import { hoursAhead, sampleSession } from "../../apps/server/src/testing/sampleSession";
import { expect, test } from "../support/test";

test("a learner is assigned a course and joins its session; the instructor marks and announces", async ({
  company,
  learner,
  app,
  newApp,
}) => {
  const startAt = hoursAhead(0.2);
  await publishContent(company, {
    courses: { safety: { title: "Fire safety", lessons: [{ key: "plan", type: "pdf" }] } },
    sessions: [sampleSession({ title: "Questions, answers", course: "safety", mode: "virtual", startAt })],
  });
  const isLive = app.page.waitForEvent("websocket").then((socket) => socket.waitForEvent("framereceived"));
  await Promise.all([isLive, app.signIn(learner, "/courses")]);
  await expect(app.text("No courses yet")).toBeVisible();
  await company.admin.post("/assign", { courses: ["safety"], emails: [learner.email] });
  await expect(app.button(/^Fire safety,/)).toBeVisible();

  await app.openTab("Sessions");
  await app.tap(/Questions, answers/);
  await app.tap("Enroll");
  const [download] = await Promise.all([app.page.waitForEvent("download"), app.tap("Add to calendar")]);
  const calendarFile = await readFile(await download.path(), "utf8");
  expect(calendarFile).toContain("SUMMARY:Questions\\, answers");
  expect(calendarFile).toContain(`DTSTART:${startAt.slice(0, 16).replace(/[-:]/g, "")}`);

  await app.page.context().route("https://meet.example.com/**", (route) => route.fulfill({ body: "The meeting" }));
  const [meeting] = await Promise.all([app.page.context().waitForEvent("page"), app.tap("Join")]);
  await expect(meeting).toHaveURL("https://meet.example.com/drill");
  await meeting.close();

  const teacher = await newApp();
  await teacher.signIn(await company.addPerson({ role: "instructor", name: "Dana Cole" }), "/rosters");
  await teacher.tap(/Questions, answers/);
  await teacher.page.getByRole("checkbox", { name: "Attended: Ana Silva" }).click();
  await expect.poll(async () => (await learner.get("/sessions")).items[0].myStatus).toBe("attended");
  await teacher.tap("Announce to the course");
  await teacher.field("Title").fill("Slides are up");
  await teacher.field("Message").fill("Thank you all for coming.");
  await teacher.tap("Send");

  await app.tap("Slides are up");
  await expect(app.text("Thank you all for coming.")).toBeVisible();
  await expect(teacher.text("Thank you all for coming.")).toBeVisible();
});
