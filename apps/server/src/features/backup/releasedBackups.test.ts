// A backup from each release is kept in released/, made of `busyCompany`. None is ever edited or removed.
import { createHash } from "node:crypto";
import path from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { runCli } from "../../testing/cli";
import { signIn } from "../../testing/company";
import { newPostgresDatabase } from "../../testing/postgres";
import { scratchFolder } from "../../testing/scratch";
import { spawnServer } from "../../testing/spawnServer";

const releases = [{ version: "0.1.0", email: "person1@acme-df17aa3c.example" }];

test.each(releases)(
  "a backup made by $version opens, whole",
  async ({ version, email }) => {
    const settings = { DATA_DIR: scratchFolder(), DATABASE_URL: await newPostgresDatabase() };
    const restored = await runCli(["restore", path.join(import.meta.dirname, "released", `${version}.zip`)], settings);
    expect(restored.exitCode, restored.stderr).toBe(0);
    const server = await spawnServer(settings);
    onTestFinished(server.dispose);
    const ana = await signIn(server, email);

    const cards = (await ana.get("/enrollments")).items;
    const statuses = Object.fromEntries(cards.map((card) => [card.course.title, card.status]));
    expect(statuses).toEqual({ induction: "completed", fire: "in_progress", extra: "not_started" });

    const fire = await ana.get(`/courses/${cards.find((card) => card.course.title === "fire").courseId}`);
    const [, drill, check, essay, plan] = fire.modules[0].lessons;
    expect((await ana.get(`/scorm/${drill.id}`)).items[0].cmi["cmi.suspend_data"]).toBe('Zebra "\\ {1,2}\n');
    expect((await ana.get(`/quizzes/${check.quizId}`)).attemptsUsed).toBe(2);
    const [written] = (await ana.get(`/quizzes/${essay.quizId}`)).attempts;
    expect((await ana.get(`/attempts/${written.id}`)).questions[0].answer[0].text).toBe("Zebra crossing");
    expect((await ana.get(`/assignments/${plan.assignmentId}`)).submission.files[0].name).toBe("Zebra.png");
    expect((await ana.get("/posts")).items).toMatchObject([{ body: "Zebra 🦓 محمد", commentCount: 2 }]);

    const [certificate] = (await ana.get("/certificates")).items;
    const pdf = await fetch(new URL((await ana.get(`/files/${certificate.pdfKey}`)).url, server.url));
    expect(
      createHash("sha256")
        .update(Buffer.from(await pdf.arrayBuffer()))
        .digest("hex"),
    ).toBe(certificate.sha256);
    expect((await ana.send("GET", `/verify/${certificate.verifyCode}`)).text).toContain("Valid");
  },
  180_000,
);
