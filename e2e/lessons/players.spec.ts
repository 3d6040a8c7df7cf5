import { readFileSync } from "node:fs";
import { writeLargeVideo } from "../../apps/server/src/testing/largeVideo";
import { samplePage, zipOf } from "../../apps/server/src/testing/samples";
import { expect, test } from "../support/test";
import { enrollIn, videoOf } from "./support";

test("a video, a PDF and a page each complete by their own rule, and lead on", async ({ app, company, learner }) => {
  const site = zipOf({
    "tour/index.html": samplePage("A tour", '<script src="js/a.js"></script>'),
    "tour/js/a.js": "document.write('Welcome')",
  });
  const course = await enrollIn(
    company,
    learner,
    [
      { key: "film", type: "video" },
      { key: "plan", type: "pdf", after: "film" },
      { key: "tour", type: "interactive", after: "plan", file: "tour.zip" },
      { key: "check", type: "quiz" },
    ],
    { "tour.zip": site },
  );
  const scripts: string[] = [];
  app.page.on("request", (request) => request.resourceType() === "script" && scripts.push(request.url()));

  await app.signIn(learner, course.pathTo("plan"));
  await expect(app.text(/Finish .film. first/)).toBeVisible();
  await app.tap("Open the course");
  await app.tap(/^film/);
  await expect(app.text("Completed")).toBeVisible();
  expect(scripts.join()).not.toContain("pdfjs");

  await app.tap("Next lesson: plan");
  await app.tap("Next page");
  await expect(app.page.locator("canvas")).toHaveText("Page 2 of 3");
  expect(scripts.join()).toContain("pdfjs");
  await app.tap("Back");
  await expect.poll(() => course.onServer("plan")).toMatchObject({ status: "in_progress", lastPage: 2 });
  await app.open(course.pathTo("plan"));
  await expect(app.page.locator("canvas")).toHaveText("Page 2 of 3");
  await app.tap("Next page");

  await app.tap("Next lesson: tour");
  await expect(app.page.frameLocator("iframe").getByText("Welcome")).toBeVisible();
  await app.tap("Mark complete");
  await expect(app.button("Next lesson: check")).toBeVisible();
  await expect.poll(async () => (await learner.get("/enrollments")).items[0].percent).toBe(75);
});

test("a link that expires in mid-video is renewed, and the video plays on", async ({ app, company, learner }) => {
  const path = test.info().outputPath("film.mp4");
  await writeLargeVideo(path, 2 ** 21);
  const film = readFileSync(path);
  const course = await enrollIn(company, learner, [{ key: "film", type: "video", file: film }]);
  const video = videoOf(app.page);
  const links = new Set<string>();
  let expire = () => {};
  const expired = new Promise<void>((resolve) => (expire = resolve));
  // The first link gives half of the video, and has expired by the time that the rest is asked for.
  await app.page.route("**/signed/**", async (route) => {
    const { url, range } = { url: route.request().url(), range: route.request().headers().range };
    if ([...links.add(url)][0] !== url) return route.fallback();
    if (range === "bytes=0-")
      return route.fulfill({ response: await route.fetch({ headers: { range: `bytes=0-${2 ** 20 - 1}` } }) });
    await expired;
    return route.fulfill({ status: 403, json: { code: "link_expired" } });
  });
  app.expectErrors(/status of 403/);

  await app.signIn(learner, course.pathTo("film"));
  await expect.poll(video.position).toBeGreaterThan(0.5);
  await video.seekTo(90);
  await expect.poll(video.position).toBeGreaterThan(91);
  expire();
  await video.speedUp(4);
  await expect.poll(video.position, { timeout: 20_000 }).toBeGreaterThan(105);
  expect(await video.element.evaluate((element: HTMLVideoElement) => element.played.start(0))).toBeGreaterThan(90);
  expect(links.size).toBe(2);
  await expect(app.button("Retry")).toBeHidden();
});

test("a lesson that is not downloaded asks for a connection, and opens when it returns", async ({
  app,
  company,
  learner,
}) => {
  const course = await enrollIn(company, learner, [{ key: "plan", type: "pdf" }]);
  await app.signIn(learner, `/courses/${course.id}`);
  await expect(app.button(/^plan/)).toBeVisible();
  await app.goOffline();
  await app.tap(/^plan/);
  await expect(app.text("Connection needed")).toBeVisible();
  await app.goOnline();
  await expect(app.page.locator("canvas")).toHaveText("Page 1 of 3");
});
