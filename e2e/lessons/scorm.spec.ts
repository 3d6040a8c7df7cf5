import { samplePage, sampleScorm, zipOf } from "../../apps/server/src/testing/samples";
import type { App } from "../support/App";
import { expect, test } from "../support/test";
import { enrollIn, packageOf } from "./support";

function packageWith(version: "1.2" | "2004", type: "sco" | "asset", script: string) {
  const namespace = `http://www.adlnet.org/xsd/${version === "1.2" ? "adlcp_rootv1p2" : "adlcp_v1p3"}`;
  return zipOf({
    "imsmanifest.xml": `<manifest xmlns:adlcp="${namespace}">
      <organizations><organization><item identifier="i" identifierref="r"/></organization></organizations>
      <resources><resource identifier="r" adlcp:scormType="${type}" href="a.html"/></resources></manifest>`,
    "a.html": samplePage("Ready", `<script>${script}</script>`),
  });
}

/** Runs code as the package. */
const asPackage = (app: App, code: string) =>
  packageOf(app.page)
    .getByRole("heading", { name: "Ready" })
    .evaluate((_heading, source) => (0, eval)(source), code);

test("SCORM 2004 suspends as it unloads, and resumes on another device", async ({ app, company, learner, newApp }) => {
  const written = {
    "cmi.location": "7",
    "cmi.suspend_data": "é\u0000\u2028</script>",
    "cmi.score.scaled": "0.5",
    "cmi.objectives.0.id": "exits",
    "cmi.objectives.0.success_status": "failed",
    "cmi.interactions.0.id": "q1",
    "cmi.interactions.0.type": "choice",
    "cmi.interactions.0.objectives.0.id": "exits",
    "cmi.interactions.0.correct_responses.0.pattern": "a",
    "cmi.interactions.0.learner_response": "b",
  };
  const script = `const lms = parent.API_1484_11;
    lms.Initialize("");
    onpagehide = () => {
      lms.SetValue("cmi.session_time", "PT40S");
      lms.SetValue("cmi.exit", "suspend");
      lms.Terminate("");
    };`;
  const course = await enrollIn(company, learner, [
    { key: "drill", type: "scorm2004", file: packageWith("2004", "sco", script) },
  ]);
  const attempt = async () => (await learner.get(`/scorm/${course.lessons.drill}`)).items[0];
  const read = (device: App, elements: string[]) =>
    asPackage(device, `Object.fromEntries(${JSON.stringify(elements)}.map((name) => [name, lms.GetValue(name)]))`);

  await app.signIn(learner, course.pathTo("drill"));
  expect(await read(app, ["cmi.entry", "cmi.learner_name"])).toEqual({
    "cmi.entry": "ab-initio",
    "cmi.learner_name": "Ana Silva",
  });
  await asPackage(app, `Object.entries(${JSON.stringify(written)}).forEach((pair) => lms.SetValue(...pair))`);
  await app.tap("Back");
  await expect.poll(attempt).toMatchObject({ totalTimeSec: 40, cmi: { ...written, "cmi.exit": "suspend" } });

  const tablet = await newApp();
  await tablet.signIn(learner, course.pathTo("drill"));
  expect(await read(tablet, ["cmi.entry", ...Object.keys(written)])).toEqual({ "cmi.entry": "resume", ...written });
  await asPackage(tablet, `lms.SetValue("cmi.success_status", "passed")`);
  await tablet.tap("Back");
  await expect.poll(attempt).toMatchObject({ totalTimeSec: 80, completed: true });
});

test("a package is held to its version's limits, and away from the token", async ({ app, company, learner }) => {
  const file = packageWith("1.2", "sco", `const lms = parent.API; lms.LMSInitialize("");`);
  const course = await enrollIn(company, learner, [{ key: "drill", type: "scorm12", file }]);
  app.expectErrors(/405: cmi.suspend_data/);
  await app.signIn(learner, course.pathTo("drill"));

  const set = (length: number) =>
    asPackage(app, `[lms.LMSSetValue("cmi.suspend_data", "x".repeat(${length})), lms.LMSGetLastError()]`);
  expect([await set(4_097), await set(4_096)]).toEqual([
    ["false", "405"],
    ["true", "0"],
  ]);
  expect(await asPackage(app, "origin")).not.toBe(new URL(app.page.url()).origin);
  await expect(asPackage(app, "top.localStorage")).rejects.toThrow("SecurityError");
});

test("several parts are listed and all are needed, and none takes Mark complete", async ({ app, company, learner }) => {
  const course = await enrollIn(company, learner, [
    { key: "parts", type: "scorm12", file: sampleScorm("1.2", 2) },
    { key: "reading", type: "scorm2004", file: packageWith("2004", "asset", "") },
  ]);
  const press = (name: string) => packageOf(app.page).getByRole("button", { name }).click();
  await app.signIn(learner, course.pathTo("parts"));

  await app.tap(/Part 1/);
  await press("Next");
  await app.tap("Back");
  await app.tap(/Part 2/);
  await expect(packageOf(app.page).getByText("Page 1")).toBeVisible();
  await press("Finish");
  await app.tap("All parts");
  await expect(app.text("1 of 2 completed")).toBeVisible();

  await app.tap(/Part 1.*In progress/);
  await expect(packageOf(app.page).getByText("Page 2")).toBeVisible();
  await press("Finish");
  await app.tap("All parts");
  await app.tap("Next lesson: reading");
  await app.tap("Mark complete");
  await expect.poll(async () => (await learner.get("/enrollments")).items[0].status).toBe("completed");
  await app.tap("Back to course");
  await expect(app.text("100%")).toBeVisible();
});
