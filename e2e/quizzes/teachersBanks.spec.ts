import { readFileSync } from "node:fs";
import { PASSWORD } from "@companion/server/testing/company";
import { publishCourse } from "@companion/server/testing/publishContent";
import { sharedCases } from "@companion/server/testing/sharedCases";
import { expect, test } from "../support/test";
import { answerField, heading, match, pick } from "./takingQuizzes";

const banks = { Caperucita: "es-caperucita.gift.txt", SQL: "tsugi-sql.gift.txt" };

test("two teachers' banks are published as they are, passed, and still Completed after a restart", async ({
  app,
  server,
  company,
  learner,
}) => {
  test.skip(sharedCases.absent, sharedCases.whySkipped);
  test.slow();
  await publishCourse(company, "banks", {
    title: "Two banks",
    selfEnroll: true,
    files: Object.fromEntries(
      Object.values(banks).map((name) => [name, readFileSync(sharedCases.path("questions", name))]),
    ),
    lessons: Object.entries(banks).map(([title, file]) => ({
      key: title.toLowerCase(),
      title,
      type: "quiz",
      questions: file,
      shuffle: false,
    })),
  });

  async function answerRightly(file: string) {
    const { questions } = JSON.parse(
      (await server.cli("questions", "check", sharedCases.path("questions", file), "--json")).stdout,
    );
    await app.tap("Start");
    for (const [index, { type, correct, pairs }] of questions.entries()) {
      if (type === "single") await pick(app, correct[0]);
      else if (type === "short_answer") await answerField(app).fill(correct[0]);
      else await match(app, Object.fromEntries(pairs.map(({ left, right }: any) => [left, right])));
      await app.tap(index === questions.length - 1 ? "Submit" : "Next");
    }
    await expect(heading(app, "Passed")).toBeVisible();
  }

  await app.open("/catalog");
  await app.typeSignIn(learner.email, PASSWORD);
  await app.tap(/^Enroll/);
  await expect.poll(async () => (await learner.get("/enrollments")).items).toHaveLength(1);
  await app.open("/courses");
  await app.tap("Start Two banks");
  await answerRightly(banks.Caperucita);
  await expect(app.text("62 of 62 points")).toBeVisible();
  await expect(app.text("Option misspelled!: Caperucita")).toBeAttached();

  await app.tap("Next lesson: SQL");
  await answerRightly(banks.SQL);
  await expect(app.text("20 of 20 points")).toBeVisible();

  await app.restartServer();
  await app.page.evaluate(async () =>
    (await indexedDB.databases()).forEach(({ name }) => indexedDB.deleteDatabase(name!)),
  );
  await app.open("/courses");
  await pick(app, "Completed, 1");
  await expect(app.button(/^Two banks,/)).toBeVisible();
});
