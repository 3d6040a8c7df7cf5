import { expect, test } from "../support/test";

test("a reply shows live in a second browser, as it was typed", async ({ company, learner, app, newApp }) => {
  const post = await learner.post("/posts", { topic: "Safety", title: "Which exit?", body: "The east door is shut." });
  await app.signIn(learner, `/posts/${post.id}`);
  await expect(app.text("No comments yet")).toBeVisible();

  const second = await newApp();
  await second.signIn(await company.addPerson({ name: "Ben Okafor" }), `/posts/${post.id}`);
  await second.tap("Add a comment");
  const typed = "مرحبا <img src=x> **west** 👩🏽‍🚒";
  await second.field("Your comment").fill(typed);
  await second.tap("Send");

  await expect(app.text(typed)).toHaveCSS("direction", "rtl");
  await expect(app.button("Your post has a reply from Ben Okafor")).toBeVisible();
  await expect(second.text(typed)).toHaveCount(1);

  await second.tap("Edit: Ben Okafor’s comment");
  await second.field("Your comment").fill("The west one.");
  await second.tap("Save");
  await expect(second.text(/Edited/)).toBeVisible();
  await second.tap("Report: Ana Silva’s post");
  await second.tap("Spam");
  await expect(second.text("Reported to your administrator")).toBeVisible();
  expect((await company.admin.get("/moderation")).items).toMatchObject([{ id: post.id }]);
});

test("a long post is refused and kept; offline, it waits through a restart and arrives once", async ({
  learner,
  app,
}) => {
  await app.signIn(learner, "/community");
  await expect(app.text("No posts yet")).toBeVisible();
  await app.cutOffServer();
  await app.tap("New post");
  await app.field("Title").fill("Ladder checks");
  await app.field("Message").fill("x".repeat(5_001));
  await app.tap("Post");
  await expect(app.text("Use at most 5,000 characters")).toBeVisible();
  await app.tap("Close");
  await app.tap("Keep writing");
  await expect(app.field("Message")).toHaveValue("x".repeat(5_001));

  await app.field("Message").fill("Who does them?");
  await app.tap("Post");
  await expect(app.text("Waiting to send")).toBeVisible();
  await app.open("/community");
  await expect(app.text("Waiting to send")).toBeVisible();

  await app.goOnline();
  await expect(app.button(/Ladder checks/)).toHaveCount(1);
  await expect(app.text("Waiting to send")).toHaveCount(0);
  expect((await learner.get("/posts")).items).toMatchObject([{ topic: "General", body: "Who does them?" }]);

  await app.tap(/Ladder checks/);
  app.expectErrors(/status of 404/);
  await app.tap("Delete: Ana Silva’s post");
  await app.tap("Delete");
  await expect(app.text("No posts yet")).toBeVisible();
});

test("the feed pages as it scrolls, and a long thread opens at a new comment or a notified reply", async ({
  company,
  learner,
  app,
}) => {
  const oldest = await learner.post("/posts", { topic: "Safety", title: "The oldest", body: "First." });
  for (let n = 0; n < 55; n++) {
    await learner.post("/posts", { topic: "Safety", title: `Post ${n}`, body: "More." });
    await learner.post(`/posts/${oldest.id}/comments`, { body: `Comment ${n}` });
  }
  await app.signIn(learner, "/community");
  await app.button(/Post 54/).hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 5_000);
    await expect(app.button(/The oldest/)).toBeInViewport({ timeout: 300 });
  }).toPass();

  await app.tap(/The oldest/);
  await app.tap("Add a comment");
  await app.field("Your comment").fill("The last word");
  await app.tap("Send");
  await expect(app.button("Add a comment")).toBeVisible();
  await expect(app.text("The last word")).toBeInViewport();

  await (await company.addPerson()).post(`/posts/${oldest.id}/comments`, { body: "Not quite the last" });
  await app.open("/notifications");
  await app.tap(/^Unread\. Your post has a reply/);
  await expect(app.button("Add a comment")).toBeVisible();
  await expect(app.text("Not quite the last")).toBeInViewport();
});
