import { enlargeText } from "../support/largeText";
import { expect, scene } from "../support/scene";

scene("sign-in", async ({ app, learner, shoot }) => {
  await app.open();
  await expect(app.button("Sign in")).toBeVisible();
  await shoot("empty");

  await app.tap("Sign in");
  await expect(app.text("Enter your password")).toBeVisible();
  await shoot("invalid");

  app.expectErrors(/status of 401/);
  await app.typeSignIn(learner.email, "not the password");
  await expect(app.page.getByRole("alert")).toBeVisible();
  await shoot("refused");

  await app.tap("Email me a link");
  await expect(app.text("Check your email")).toBeVisible();
  await shoot("link-sent");

  await app.goOffline();
  await app.tap("Sign in");
  await expect(app.button("Retry")).toBeVisible();
  await shoot("unreachable");
  await app.goOnline();

  await app.signIn(learner, "/no/such/page");
  await expect(app.text("This link leads nowhere")).toBeVisible();
  await shoot("not-found");

  await learner.post("/auth/logout");
  await expect(app.text("Session expired")).toBeVisible();
  await shoot("expired");
});

scene("sign-in on a narrow phone, with large text", async ({ app, shoot }) => {
  await app.page.setViewportSize({ width: 320, height: 568 });
  await enlargeText(app.page);
  await app.open();
  await app.button("Email me a link").scrollIntoViewIfNeeded();
  await shoot("large-text");
});
