import { setUpExample, signIns } from "../../apps/server/src/cli/demo/setUpExample";
import { signIn } from "../../apps/server/src/testing/company";
import { answerField, expectSaved, heading, match, pick } from "../quizzes/takingQuizzes";
import type { App } from "../support/App";
import { expect, scene } from "../support/scene";

/** By a few words of each prompt, since the questions come in any order. One pick is missing. */
const fireSafetyAnswers: Record<string, (app: App) => Promise<void>> = {
  "do first": (app) => pick(app, "Raise the alarm"),
  "fire need": (app) => pick(app, "Heat", "Fuel"),
  "Which way": (app) => pick(app, "To the exit on the left"),
  "go back in": (app) => pick(app, "False"),
  "Match each": (app) =>
    match(app, { Cardboard: "Water", "A battery charger's plug": "Carbon dioxide", "Cooking oil": "Wet chemical" }),
  "gathers outside": (app) => answerField(app).fill("Assembly point"),
};

scene("the example company, and its packages played to the end", async ({ app, server, shoot }) => {
  scene.slow();
  await setUpExample(server, server.dataDir);
  const ana = await signIn(server, signIns[0]!.email, signIns[0]!.password);
  const cards = async (): Promise<any[]> => (await ana.get("/enrollments")).items;
  const openCourse = async (title: string) =>
    app.open(`/courses/${(await cards()).find(({ course }) => course.title === title).course.id}`);

  async function play(lesson: RegExp, name: string, rightChoices: RegExp[]) {
    await app.tap(lesson);
    const outer = app.page.frameLocator("iframe");
    const activity = name === "interactive" ? outer : outer.frameLocator("iframe");
    for (const choice of rightChoices) {
      await activity.getByRole("button", { name: choice }).click();
      if (choice === rightChoices[0]) await shoot(name);
      await activity.getByRole("button", { name: "Continue" }).click();
    }
    await expect(activity.getByText("That was the last one")).toBeVisible();
  }

  await app.signIn(ana);
  await expect(app.text("Hands-on extinguisher practice")).toBeVisible();
  await shoot("home");
  await app.openTab("My Courses");
  await expect(app.button(/^Spotting phishing,/)).toBeVisible();
  await shoot("my-courses");
  await app.openTab("Community");
  await expect(app.text("What should we teach next?")).toBeVisible();
  await shoot("community");

  await openCourse("Fire safety");
  await expect(app.button(/^The drill/)).toBeVisible();
  await shoot("course");
  await play(/^The drill/, "scorm-1.2", [/call point/, /other stairs/, /fire warden/]);
  await expect
    .poll(cards)
    .toContainEqual(
      expect.objectContaining({ percent: 50, course: expect.objectContaining({ title: "Fire safety" }) }),
    );

  await openCourse("Fire safety");
  await app.tap(/^Knowledge check/);
  await app.tap("Start");
  const prompts = new RegExp(Object.keys(fireSafetyAnswers).join("|"));
  for (let page = 1; page <= 6; page++) {
    await expect(heading(app, new RegExp(`${page} of 6$`))).toBeVisible();
    const [words] = prompts.exec(await heading(app, prompts).innerText())!;
    await fireSafetyAnswers[words]!(app);
    await expectSaved(app);
    if (words === "fire need") await shoot("question");
    await app.tap(page < 6 ? "Next" : "Submit");
  }
  await expect(heading(app, "Passed")).toBeVisible();
  await shoot("result");

  await openCourse("Looking after personal data");
  await play(/^A day of data/, "scorm-2004", [/Offer to contact/, /privacy lead/, /Note the request/]);
  await expect(app.button("Next lesson: Knowledge check")).toBeVisible();

  await openCourse("Spotting phishing");
  await play(/^Sort the inbox/, "interactive", [/Report it/, /on file/, /Deny it/]);

  await app.page.setViewportSize({ width: 1100, height: 760 });
  await app.open("/courses");
  await expect(app.button(/^Spotting phishing,/)).toBeVisible();
  await shoot("wide-my-courses");
  await app.tap("Filters");
  await shoot("wide-filters");
  await openCourse("Fire safety");
  await expect(app.button(/^The drill/)).toBeVisible();
  await shoot("wide-course");
});
