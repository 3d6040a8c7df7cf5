import { publishContent } from "../../apps/server/src/testing/publishContent";
import { hoursAhead, sampleSession } from "../../apps/server/src/testing/sampleSession";
import { enlargeText } from "../support/largeText";
import { expect, scene } from "../support/scene";

const safety = { title: "Fire safety", lessons: [{ key: "plan", type: "pdf" as const }] };
const inHours = (from: number, to: number) => ({ startAt: hoursAhead(from), endAt: hoursAhead(to) });

scene("empty", async ({ app, company, shoot }) => {
  await app.signIn(await company.addPerson({ role: "instructor" }));
  app.expectErrors(/status of 404/);
  for (const [name, path, words] of [
    ["sessions-empty", "/sessions", "No upcoming sessions"],
    ["community-empty", "/community", "No posts yet"],
    ["notifications-empty", "/notifications", "Nothing yet"],
    ["rosters-empty", "/rosters", "No sessions to lead"],
    ["announce-empty", "/announcements/new", "No courses to announce to"],
    ["post-gone", `/posts/${company.id}`, "no longer available"],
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
  await app.tap(/warden/);
  await app.page.getByRole("checkbox", { name: "Attended: Ana Silva" }).click();
  await shoot("roster");
  await app.tap("Announce to the course");
  await app.page.getByRole("textbox", { name: "Title" }).fill("Bring your badge");
  await app.page.getByRole("textbox", { name: "Message" }).fill("The yard gate is locked from nine.");
  await shoot("announce");
  await app.tap("Send");
  await expect(app.text(/^Announcement$/)).toBeVisible();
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

scene("community", async ({ app, company, learner, shoot }) => {
  const [ben, layla] = [
    await company.addPerson({ name: "Ben Okafor" }),
    await company.addPerson({ name: "ليلى حداد" }),
  ];
  await layla.post("/posts", {
    topic: "Introductions",
    title: "مرحبا بالجميع",
    body: "بدأت العمل في المستودع اليوم 👋",
  });
  const post = await learner.post("/posts", {
    topic: "Safety",
    title: "Which exit while the east door is shut?",
    body: "The plan on the second floor still points east. Where should we go in a drill?",
  });
  const say = (who: typeof ben, body: string, parentId?: string) =>
    who.post(`/posts/${post.id}/comments`, { body, parentId });
  const withdrawn = await say(ben, "Take the lift.");
  const reply = await say(layla, "Never the lift. Use the west stairs, by the kitchen.", withdrawn.id);
  await say(learner, "Thanks, I will tell the team.", reply.id);
  await say(ben, "New signs go up on Monday.");
  await ben.delete(`/comments/${withdrawn.id}`);

  await app.signIn(learner, "/community");
  await expect(app.button(/Which exit/)).toBeVisible();
  await shoot("community");
  await app.tap(/^Notifications/);
  await app.tap(/New signs/);
  await expect(app.text("[deleted]")).toBeVisible();
  await shoot("post");
  await app.tap(/^Report: ليلى/);
  await shoot("report");
  await app.tap("Close");
  await app.tap(/^Reply: ليلى/);
  await shoot("comment");
  await app.open("/notifications");
  await expect(app.button(/New signs/)).toBeVisible();
  await shoot("notifications");

  await app.open("/community");
  await app.tap("New post");
  await app.goOffline();
  await app.page.getByRole("textbox", { name: "Title" }).fill("Ladder checks");
  await app.tap("Post");
  await shoot("new-post");
  await app.page.getByRole("textbox", { name: "Message" }).fill("Who signs them off this month?");
  await app.tap("Post");
  await expect(app.text("Waiting to send")).toBeVisible();
  await shoot("community-pending");

  await app.goOnline();
  await app.page.setViewportSize({ width: 320, height: 640 });
  await enlargeText(app.page);
  for (const [name, path, words] of [
    ["community", "/community", "Ladder checks"],
    ["post", `/posts/${post.id}`, "Which exit"],
    ["notifications", "/notifications", "New signs"],
  ] as const) {
    await app.open(path);
    await expect(app.text(words)).toBeVisible();
    await shoot(`large-text-${name}`);
  }
});
