import { expect, test } from "../support/test";

test("Return moves on through a form, and sending goes to the field at fault", async ({ app, learner }) => {
  await app.signIn(learner, "/posts/new");
  await app.field("Title").fill("Ladder checks");
  await app.page.keyboard.press("Enter");
  await expect(app.field("Message")).toBeFocused();
  await app.page.keyboard.type("Who does them?");

  await app.field("Topic").fill(" ");
  await app.tap("Post");
  await expect(app.text("Write a topic")).toBeVisible();
  await expect(app.field("Topic")).toBeFocused();
});

test("a half-written post outlives a reload", async ({ app, learner }) => {
  await app.signIn(learner, "/posts/new");
  await app.field("Message").pressSequentially("The east door is");
  await app.page.reload();
  await expect(app.field("Message")).toHaveValue("The east door is");
});

test("a slow save closes no screen but its own, and a form waits for it", async ({ app, learner }) => {
  await app.signIn(learner, "/profile");
  await app.tap(/^Time zone/);
  let release = await app.holdNext("**/me");
  await app.tap("Accra, Africa");
  await app.tap("Back");
  release();
  await expect(app.button(/^Time zone.*Accra/)).toBeVisible();

  await app.tap(/^Name/);
  await app.field("Name").fill("Ana Costa");
  release = await app.holdNext("**/me");
  await app.tap("Save");
  await app.tap("Back");
  await expect(app.text("Still sending")).toBeVisible();
  release();
  await expect(app.button(/^Name.*Ana Costa/)).toBeVisible();
  await expect(app.page).toHaveTitle(/^Profile/);
});

test("an alert switch stays as it was set while another is being saved", async ({ app, learner }) => {
  const alerts = (name: string) => app.page.getByRole("switch", { name });
  await app.signIn(learner, "/profile");
  await expect(alerts("Replies")).toBeEnabled();
  const release = await app.holdNext("**/notifications/preferences");
  await alerts("Replies").click();
  await Promise.all([app.page.waitForResponse("**/notifications/preferences"), alerts("Deadlines").click()]);
  await expect(alerts("Replies")).not.toBeChecked();
  release();
  await expect.poll(() => learner.get("/notifications/preferences")).toMatchObject({ reply: false, deadline: false });
});
