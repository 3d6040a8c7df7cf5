import { sampleVideo } from "../../apps/server/src/testing/samples";
import { enrollIn, videoOf } from "../lessons/support";
import { expect, test } from "../support/test";

test("Video resume: a video stopped at 2:30 starts again within 10 s of 2:30", async ({
  app,
  company,
  learner,
  newApp,
}) => {
  const course = await enrollIn(company, learner, [
    { key: "film", title: "Why it matters", type: "video", file: sampleVideo(200) },
  ]);
  await app.signIn(learner, `/courses/${course.id}`);
  await app.tap(/^Why it matters/);
  const video = videoOf(app.page);
  await expect.poll(video.position).toBeGreaterThan(0.5);

  // Skipping to the end completes nothing, and the resume point follows the rewind.
  await video.seekTo(197);
  await expect.poll(video.position).toBeGreaterThan(198);
  await video.seekTo(149);
  await expect.poll(video.position).toBeGreaterThan(150);
  await app.tap("Back");
  await expect.poll(() => course.onServer("film")).toMatchObject({ lastPositionSec: expect.closeTo(150, -1) });
  expect((await course.onServer("film")).status).toBe("in_progress");

  await app.tap(/^Why it matters/);
  await expect.poll(video.position, { timeout: 8_000 }).toBeCloseTo(150, -1);
  await app.tap("Back");

  const tablet = await newApp();
  await tablet.signIn(learner, course.pathTo("film"));
  await expect.poll(videoOf(tablet.page).position, { timeout: 8_000 }).toBeGreaterThan(140);
  expect(await videoOf(tablet.page).position()).toBeLessThan(160);
});
