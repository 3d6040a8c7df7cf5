import { PASSWORD } from "../../apps/server/src/testing/company";
import { expect, test } from "../support/test";

test("Empty start: a new learner sees “No courses yet” and a link to the Catalog", async ({ app, learner }) => {
  await app.open();
  await app.typeSignIn(learner.email, PASSWORD);

  await expect(app.page.getByRole("tab", { name: "Home", selected: true })).toBeVisible();
  await expect(app.text("No courses yet")).toBeVisible();
  await app.expectAccessible();

  await app.tap("Browse the Catalog");
  await expect(app.page.getByRole("heading", { name: "Catalog" })).toBeVisible();
});
