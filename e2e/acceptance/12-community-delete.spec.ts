import { expect, test } from "../support/test";

test("Community delete: a comment with a reply shows “[deleted]”, and the reply remains", async ({
  company,
  learner,
  app,
}) => {
  const ben = await company.addPerson({ name: "Ben Okafor" });
  const post = await ben.post("/posts", { topic: "Safety", title: "Which exit?", body: "The east door is shut." });
  const mine = await learner.post(`/posts/${post.id}/comments`, { body: "Take the lift." });
  await ben.post(`/posts/${post.id}/comments`, { body: "Never in a fire.", parentId: mine.id });

  await app.signIn(learner, "/community");
  await app.tap(/Which exit\?/);
  await app.tap("Delete: Ana Silva’s comment");
  await app.tap("Delete");

  await expect(app.text("[deleted]")).toBeVisible();
  await expect(app.text("Never in a fire.")).toBeVisible();
  await expect(app.text("Take the lift.")).toHaveCount(0);
});
