import { publishCourse } from "../../apps/server/src/testing/publishContent";
import { sampleVideo, samplePdf } from "../../apps/server/src/testing/samples";
import { phone } from "../support/browser";
import { expect, scene } from "../support/scene";

scene("a second tab", async ({ app, learner, shoot }) => {
  await app.signIn(learner);
  await expect(app.text("No courses yet")).toBeVisible();
  const second = await app.page.context().newPage();
  await second.goto(app.page.url());
  await expect(second.getByText("Already open in another tab")).toBeVisible();
  await shoot("second-tab", second);
});

scene("downloads and the Outbox", async ({ app, company, learner, shoot }) => {
  await app.signIn(learner, "/downloads");
  await expect(app.text("No downloads yet")).toBeVisible();
  await shoot("downloads-empty");
  await app.open("/outbox");
  await expect(app.text("Everything is synced")).toBeVisible();
  await shoot("outbox-empty");

  const course = await publishCourse(company, "fire-safety", {
    title: "Fire safety",
    selfEnroll: true,
    lessons: [
      { key: "plan", title: "The exit plan", type: "pdf" },
      { key: "signs", title: "Signs and what they mean", type: "pdf", file: samplePdf(9) },
      { key: "why", title: "Why the first two minutes matter most", type: "video", file: sampleVideo(200) },
      { key: "use", title: "Using an extinguisher", type: "video" },
      { key: "map", title: "Assembly points", type: "pdf", after: "use" },
    ],
  });
  const enrollment = await learner.post("/enrollments", { courseId: course.id });
  const { modules } = await learner.get(`/courses/${course.id}`);
  const [, broken, held] = modules[0].lessons.map(({ contentKey }: any) => `**/files/${contentKey}`);
  app.expectErrors(/net::ERR_/);
  await app.page.route(broken, (route) => route.abort());
  await app.page.route(held, () => undefined);

  await app.open(`/courses/${course.id}`);
  await app.tap("Download course");
  await expect(app.button("A download failed. Open Downloads")).toBeVisible();
  await shoot("course-downloading");
  await app.tap(/^Downloading 4 lessons/);
  await app.tap("A download failed. Open Downloads");
  await shoot("downloads");
  await app.tap("Delete the download of The exit plan");
  await shoot("downloads-delete");
  await app.tap("Cancel");
  await app.tap("Back");

  await app.goOffline();
  await app.tap(/^The exit plan,/);
  await app.tap("Next page");
  await app.tap(/^(Back|Close)$/);
  await app.tap("Back");
  await expect(app.button("1 change waiting to sync")).toBeVisible();
  await shoot("waiting-mark");
  await app.page.setViewportSize({ width: 320, height: 568 });
  await shoot("waiting-mark-narrow");
  await app.page.setViewportSize(phone.viewport);
  await app.tap("1 change waiting to sync");
  await shoot("outbox-waiting");

  await learner.delete(`/enrollments/${enrollment.id}`);
  app.expectErrors(/status of 40[34]/);
  await app.goOnline();
  await expect(app.text("Couldn’t sync")).toBeVisible();
  await shoot("outbox-refused");
});
