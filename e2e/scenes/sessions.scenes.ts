import { publishContent } from "../../apps/server/src/testing/publishContent";
import { hoursAhead, sampleSession } from "../../apps/server/src/testing/sampleSession";
import { enlargeText } from "../support/largeText";
import { expect, scene } from "../support/scene";

const safety = { title: "Fire safety", lessons: [{ key: "plan", type: "pdf" as const }] };
const inHours = (from: number, to: number) => ({ startAt: hoursAhead(from), endAt: hoursAhead(to) });

scene("empty", async ({ app, company, shoot }) => {
  await app.signIn(await company.addPerson({ role: "instructor" }));
  for (const [name, path, words] of [
    ["sessions-empty", "/sessions", "No upcoming sessions"],
    ["rosters-empty", "/rosters", "No sessions to lead"],
    ["announce-empty", "/announcements/new", "No courses to announce to"],
  ] as const) {
    await app.open(path);
    await expect(app.text(words)).toBeVisible();
    await shoot(name);
  }
});

scene("sessions", async ({ app, company, learner, shoot }) => {
  const dana = await company.addPerson({ role: "instructor", name: "Dana Cole" });
  const ben = await company.addPerson({ name: "Ben Okafor" });
  await publishContent(company, {
    courses: { safety },
    sessions: [
      sampleSession({ key: "a", title: "Ask the fire warden", mode: "virtual", course: "safety", ...inHours(26, 27) }),
      sampleSession({ key: "b", title: "Extinguisher practice", capacity: 1, ...inHours(26.5, 28) }),
      sampleSession({
        key: "c",
        title: "Two days of first aid for warehouse and yard team leaders",
        ...inHours(99, 130),
      }),
    ],
  });
  await company.admin.post("/assign", { courses: ["safety"], emails: [learner.email, ben.email] });
  const [virtual, full] = (await learner.get("/sessions")).items;
  for (const person of [ben, learner]) {
    for (const { id } of [virtual, full]) await person.post(`/sessions/${id}/enrollment`);
  }

  await app.signIn(learner, "/sessions");
  await expect(app.button(/first aid/)).toBeVisible();
  await shoot("sessions");
  for (const [name, title, words] of [
    ["session-virtual", /warden/, "Overlaps"],
    ["session-waitlisted", /Extinguisher/, "Overlaps"],
    ["session-open", /first aid/, "0 of 10"],
  ] as const) {
    await app.tap(title);
    await expect(app.text(words)).toBeVisible();
    await shoot(name);
    await app.tap("Back");
  }

  await app.signIn(dana, "/rosters");
  await expect(app.button(/warden/)).toBeVisible();
  await shoot("rosters");
  await app.tap(/first aid/);
  await expect(app.text("Nobody yet")).toBeVisible();
  await shoot("roster-empty");
  await app.tap("Back");
  await app.tap(/Extinguisher/);
  await expect(app.text("On the waitlist")).toBeVisible();
  await shoot("roster-waitlist");
  await app.tap("Back");
  await app.tap(/warden/);
  await app.page.getByRole("checkbox", { name: "Attended: Ana Silva" }).click();
  await shoot("roster");
  await app.tap("Announce to the course");
  await app.field("Title").fill("Bring your badge");
  await app.field("Message").fill("The yard gate is locked from nine.");
  await shoot("announce");
  await app.tap("Fire safety");
  await shoot("announce-course");
  await app.page.keyboard.press("Escape");
  await app.tap("Send");
  await expect(app.text(/^Announcement$/)).toBeVisible();
  await app.tap(/^Sent to everyone/);
  await shoot("announcement");

  await app.page.setViewportSize({ width: 320, height: 640 });
  await enlargeText(app.page);
  await app.open(`/sessions/${virtual.id}/roster`);
  await expect(app.text("Not marked")).toBeVisible();
  await shoot("large-text-roster");
  await app.signIn(learner, "/sessions");
  await expect(app.button(/warden/)).toBeVisible();
  await shoot("large-text-sessions");
  await app.tap(/warden/);
  await shoot("large-text-session");
});
