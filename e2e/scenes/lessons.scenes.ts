import { sampleScorm, sampleVideo } from "../../apps/server/src/testing/samples";
import { enrollIn, packageOf, videoOf } from "../lessons/support";
import { expect, scene } from "../support/scene";

scene("lessons", async ({ app, company, learner, shoot }) => {
  const course = await enrollIn(company, learner, [
    { key: "film", title: "Why the first two minutes matter", type: "video", file: sampleVideo(200) },
    { key: "plan", title: "The exit plan", type: "pdf" },
    { key: "tour", title: "Find the exits", type: "interactive" },
    { key: "drill", title: "The drill", type: "scorm12", file: sampleScorm("1.2", 3) },
    { key: "last", title: "Using an extinguisher", type: "video", after: "film" },
  ]);
  await app.signIn(learner, course.pathTo("film"));
  await expect.poll(videoOf(app.page).position).toBeGreaterThan(1);
  await shoot("video");

  await app.tap(/^Next lesson/);
  await expect(app.page.locator("canvas")).toBeVisible();
  await shoot("pdf");

  await app.tap(/^Next lesson/);
  await expect(app.page.frameLocator("iframe").getByRole("heading")).toBeVisible();
  await shoot("interactive");
  await app.tap("Mark complete");
  await shoot("completed");

  await app.tap(/^Next lesson/);
  await app.tap(/Part 1/);
  await packageOf(app.page).getByRole("button", { name: "Finish" }).click();
  await shoot("scorm");
  await app.tap("All parts");
  await expect(app.text("1 of 3 completed")).toBeVisible();
  await shoot("scorm-parts");

  await app.open(course.pathTo("last"));
  await expect(app.text("Locked")).toBeVisible();
  await shoot("locked");

  app.expectErrors(/status of 404/);
  await app.open(`/lessons/${course.id}`);
  await expect(app.text("Not available")).toBeVisible();
  await shoot("gone");

  await app.cutOffServer();
  await app.open(`${course.pathTo("plan")}?courseId=${course.id}`);
  await expect(app.text("Connection needed")).toBeVisible();
  await shoot("offline");
});
