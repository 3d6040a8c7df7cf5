import { addDays, dayIn } from "@companion/core/time/zones";
import { assignedCourse, linkedPages, save } from "../../apps/server/src/testing/learning";
import { enlargeText } from "../support/largeText";
import { expect, scene } from "../support/scene";

scene("profile", async ({ app, company, shoot }) => {
  await app.signIn(await company.addPerson({ name: "Dana Okafor", role: "instructor" }), "/profile");
  await expect(app.button("Grading Queue")).toBeVisible();
  await shoot("top");
  await app.button("Sign out").scrollIntoViewIfNeeded();
  await shoot("end");

  for (const form of ["name", "password"]) {
    await app.open(`/profile/${form}`);
    await expect(app.button("Save")).toBeVisible();
    await shoot(form);
  }
  await app.open("/profile/time-zone");
  await expect(app.button("Abidjan, Africa")).toBeVisible();
  await shoot("time-zone");
  await app.page.getByRole("searchbox").fill("Atlantis");
  await expect(app.button("Abidjan, Africa")).toBeHidden();
  await shoot("time-zone-no-match");
});

scene("progress", async ({ app, company, learner, shoot }) => {
  await app.signIn(learner, "/progress");
  await expect(app.text("0.5")).toBeVisible();
  await shoot("progress-empty");

  const long = linkedPages("plan").map((lesson) => ({ ...lesson, durationSec: 7200 }));
  const { lessons } = await assignedCourse(company, [learner], "fire", { lessons: long });
  await assignedCourse(company, [learner], "data", { lessons: linkedPages("rules") });
  const today = dayIn(Date.now(), learner.user.timezone);
  for (const [weeksAgo, minutes] of [50, 130, 95, 0, 170, 65, 110, 40].entries()) {
    await save(learner, lessons.plan, {
      status: "completed",
      day: addDays(today, -7 * weeksAgo),
      timeSpentSec: minutes * 60,
    });
  }
  await app.open("/progress");
  await expect(app.text("1.5")).toBeVisible();
  await shoot("progress");
  await app.text("Ten hours in").scrollIntoViewIfNeeded();
  await shoot("achievements");

  await app.page.setViewportSize({ width: 320, height: 640 });
  await enlargeText(app.page);
  await app.open("/progress");
  await expect(app.text("1.5")).toBeAttached();
  await shoot("large-text-progress");
  await app.text(/^Weeks starting/).scrollIntoViewIfNeeded();
  await shoot("large-text-chart");
  await app.text("All-rounder").scrollIntoViewIfNeeded();
  await shoot("large-text-achievements");
  await app.open("/profile");
  await expect(app.button("Progress")).toBeVisible();
  await shoot("large-text-profile");
});
