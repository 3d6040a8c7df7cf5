import { enlargeText } from "../support/largeText";
import { expect, scene } from "../support/scene";

scene("empty", async ({ app, company, shoot }) => {
  await app.signIn(await company.addPerson({ role: "instructor" }));
  app.expectErrors(/status of 404/);
  for (const [name, path, words] of [
    ["community-empty", "/community", "No posts yet"],
    ["notifications-empty", "/notifications", "Nothing yet"],
    ["post-gone", `/posts/${company.id}`, "no longer available"],
  ] as const) {
    await app.open(path);
    await expect(app.text(words)).toBeVisible();
    await shoot(name);
  }
});

scene("community", async ({ app, company, learner, shoot }) => {
  const [ben, layla] = [
    await company.addPerson({ name: "Ben Okafor" }),
    await company.addPerson({ name: "ليلى حداد" }),
  ];
  const greeting = await layla.post("/posts", {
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
  await app.tap("Close");
  await app.tap("Edit: Ana Silva’s post");
  await app.field("Title").fill("Which exit this week?");
  await shoot("edit-post");
  await app.tap("Close");
  await expect(app.button("Keep writing")).toBeVisible();
  await shoot("discard");
  await app.tap("Discard");
  await app.open(`/posts/${greeting.id}`);
  await expect(app.text("No comments yet")).toBeVisible();
  await shoot("post-empty");
  await app.open("/notifications");
  await expect(app.button(/New signs/)).toBeVisible();
  await shoot("notifications");

  await app.open("/community");
  await app.tap("New post");
  await app.goOffline();
  await app.field("Title").fill("Ladder checks");
  await app.tap("Post");
  await shoot("new-post");
  await app.field("Message").fill("Who signs them off this month?");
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
