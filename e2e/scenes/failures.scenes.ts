import { expect, scene } from "../support/scene";

scene("a screen that is loading, that the server fails, and that cannot be drawn", async ({ app, learner, shoot }) => {
  await app.page.route("**/me/effort", () => undefined);
  await app.signIn(learner, "/progress");
  await expect(app.page.getByRole("progressbar", { name: /^Loading/ })).toBeVisible();
  await shoot("loading");

  app.expectErrors(/status of 502/);
  await app.page.route("**/me/effort", (route) => route.fulfill({ status: 502, body: "Bad Gateway" }));
  await app.open("/progress");
  await expect(app.text("Couldn’t load this")).toBeVisible();
  await shoot("server-fault");

  app.expectErrors(/TypeError/);
  await app.page.route("**/me/effort", (route) => route.fulfill({ json: {} }));
  await app.tap("Retry");
  await expect(app.text("This screen couldn’t be shown")).toBeVisible();
  await shoot("screen-fault");
  await app.tap("Back");
  await expect(app.text("No courses yet")).toBeVisible();
});
