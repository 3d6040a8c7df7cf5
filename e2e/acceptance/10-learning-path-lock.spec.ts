import { numberedPages } from "../../apps/server/src/testing/busyLearner";
import { publishContent } from "../../apps/server/src/testing/publishContent";
import { expect, test } from "../support/test";

test("Learning path lock: Y is locked and names X, until X is completed", async ({ app, company, learner }) => {
  await publishContent(company, {
    courses: {
      x: { title: "Course X", lessons: numberedPages(1) },
      y: { title: "Course Y", lessons: numberedPages(1) },
    },
    paths: [{ key: "onboarding", title: "Onboarding", courses: ["x", "y"] }],
  });
  await company.admin.post("/assign", { paths: ["onboarding"], emails: [learner.email] });

  await app.signIn(learner);
  await app.tap(/^Learning Paths/);
  await app.tap(/^Onboarding.*0 of 2 courses completed/);
  await expect(app.button("Start Course X")).toBeVisible();
  await expect(app.button("Start Course Y")).toHaveCount(0);

  await app.tap(/^Course Y,/);
  await expect(app.page.getByRole("status").getByText("Finish “Course X” first")).toBeVisible();
  await expect(app.button(/^Page 1,/)).toBeDisabled();
  await app.expectAccessible();

  await app.tap("Go to “Course X”");
  await app.tap("Start");
  await app.tap("Mark complete");
  await app.tap(/^(Back|Close)$/);
  await expect(app.button("Review")).toBeVisible();
  await app.tap("Back");
  await expect(app.button(/^Page 1,/)).toBeEnabled();
  await app.tap("Back");
  await expect(app.text("1 of 2 courses completed")).toBeVisible();
});
