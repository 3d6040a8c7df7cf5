import { createHash, randomUUID } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { DAY_MS } from "@companion/core/time/zones";
import { eq } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { readQuestionBank } from "../../formats/questions/readQuestionBank";
import type { Company, Person } from "../../testing/company";
import { contentFiles, inFolder, type TestContent, type TestLesson } from "../../testing/contentFolder";
import { publishContent, publishCourse } from "../../testing/publishContent";
import { samplePdf, samplePicture, sampleScorm, sampleVideo, zipOf } from "../../testing/samples";
import { sharedCases } from "../../testing/sharedCases";
import { startTestServer } from "../../testing/testServer";
import { auditLog } from "../audit/tables";
import { files } from "../files/tables";

const server = await startTestServer();
const { db, storage } = server.platform;

const packagedPages = (...keys: string[]): TestLesson[] => keys.map((key) => ({ key, type: "interactive" }));
const openCourse = (company: Company, lessons: TestLesson[]) =>
  publishCourse(company, "c", { selfEnroll: true, lessons });
const finish = (learner: Person, lessonId?: string) =>
  learner.put("/progress", { lessonId, deviceId: randomUUID(), clientSeq: 1, status: "completed" });
const cardOf = async (learner: Person) => (await learner.get("/enrollments")).items[0];
const lessonsOf = async (learner: Person, id: string) =>
  (await learner.get(`/courses/${id}`)).modules.flatMap((m: any) => m.lessons);

async function traces(company: Company) {
  const stored = [];
  for await (const key of storage.list("")) stored.push(key);
  return {
    stored: stored.sort(),
    files: await db.$count(files, eq(files.tenantId, company.id)),
    audit: await db.$count(auditLog, eq(auditLog.tenantId, company.id)),
    published: await company.admin.get("/content"),
  };
}

const everything: TestContent = {
  certificates: [{ key: "standard" }],
  courses: {
    safety: {
      selfEnroll: true,
      certificate: "standard",
      cover: "cover.png",
      files: { "cover.png": samplePicture(), "sign.png": samplePicture(50, 50) },
      lessons: [
        { key: "video", type: "video", file: sampleVideo(200) },
        { key: "pdf", type: "pdf", file: samplePdf(7), after: "video" },
        { key: "page", type: "interactive", url: "https://example.com/page" },
        { key: "scorm", type: "scorm2004", file: sampleScorm("2004", 2) },
        { key: "quiz", type: "quiz", questions: [{ type: "essay", prompt: "Why?", image: "sign.png", review: "pdf" }] },
        { key: "work", type: "assignment", dueAt: "2099-03-31 17:00 Europe/London" },
      ],
    },
    more: { lessons: packagedPages("a") },
  },
  paths: [{ key: "start", courses: ["safety", "more"] }],
  sessions: [
    {
      key: "drill",
      course: "safety",
      mode: "in_person",
      venueName: "Yard",
      startAt: "2099-01-01T09:00Z",
      endAt: "2099-01-01T10:00Z",
      capacity: 5,
    },
  ],
};

describe("a first publish", () => {
  test("gives learners every type of lesson, with what its file says", async () => {
    const company = await server.company();
    const { courses } = await publishContent(company, everything);
    const learner = await company.addPerson();
    const { course } = await learner.post("/enrollments", { courseId: courses.safety!.id });

    expect(await lessonsOf(learner, course.id)).toMatchObject([
      { type: "video", durationSec: 200 },
      { type: "pdf", pageCount: 7, lockedReason: expect.stringContaining("video") },
      { type: "interactive", contentUrl: "https://example.com/page" },
      { type: "scorm2004", parts: [{ id: "part-1" }, { id: "part-2" }] },
      { type: "quiz", quizId: expect.any(String) },
      { type: "assignment", assignmentId: expect.any(String) },
    ]);
    const [video] = await lessonsOf(learner, course.id);
    expect(await learner.get(video.contentUrl)).toMatchObject({ url: expect.any(String), mime: "video/mp4" });
    expect((await server.anyone.send("GET", course.coverUrl)).headers.get("content-type")).toBe("image/webp");
    expect((await learner.get("/sessions")).items).toMatchObject([{ title: "drill" }]);
  });

  test("changes nothing when repeated, and sends no file again", async () => {
    const company = await server.company();
    await publishContent(company, everything);
    const before = await traces(company);
    expect((await publishContent(company, everything)).report).toMatchObject({
      changed: false,
      newFiles: { count: 0 },
    });
    expect(await traces(company)).toEqual(before);
  });

  test("as a dry run, tells what it would do and leaves nothing", async () => {
    const company = await server.company();
    const before = await traces(company);
    const { report } = await publishContent(company, everything, { dryRun: true });
    expect(report).toMatchObject({
      changed: true,
      courses: [{ outcome: "added" }, { lessonsAdded: 6 }],
      newFiles: { count: 6 },
    });
    expect(await traces(company)).toEqual(before);
  });

  test("twice at once makes one course", async () => {
    const company = await server.company();
    const both = await Promise.all([publishContent(company, everything), publishContent(company, everything)]);
    expect(both.map(({ report }) => report.changed).sort()).toEqual([false, true]);
    expect(both[0].courses.safety!.lessons).toEqual(both[1].courses.safety!.lessons);
  });
});

describe("question banks that other people wrote", () => {
  test("are published with their pictures, and every question that can be kept", async ({ skip }) => {
    skip(sharedCases.absent, sharedCases.whySkipped);
    const names = readdirSync(sharedCases.path("questions")).filter((name) => /\.(gift|txt|aiken|xml)$/.test(name));
    const banks = Object.fromEntries(names.map((name) => [name, readFileSync(sharedCases.path("questions", name))]));
    const company = await server.company();
    const lessons = names.map((name): TestLesson => ({ key: name, type: "quiz", questions: name }));
    const content = { courses: { c: { selfEnroll: true, files: banks, lessons } } };
    await expect(publishContent(company, content)).rejects.toThrow("--skip-unsupported");

    const { courses, report } = await publishContent(company, content, { skipUnsupported: true });
    const learner = await company.addPerson();
    await learner.post("/enrollments", { courseId: courses.c!.id });
    const kept = await Promise.all(
      names.map(async (name) => (await readQuestionBank(banks[name]!, name)).questions.length),
    );
    expect((await lessonsOf(learner, courses.c!.id)).map((lesson: any) => lesson.questionCount)).toEqual(kept);
    expect(report.newFiles.count).toBeGreaterThan(0);
  });
});

describe("publishing again", () => {
  test("keeps progress through renaming, reordering and a new file, and leaves other courses alone", async () => {
    const company = await server.company();
    const first = await openCourse(company, packagedPages("a", "b"));
    const learner = await company.addPerson();
    await learner.post("/enrollments", { courseId: first.id });
    await finish(learner, first.lessons.a);

    await publishCourse(company, "other", { lessons: packagedPages("a") });
    const second = await openCourse(company, [...packagedPages("b"), { key: "a", title: "Renamed", type: "pdf" }]);
    expect(second).toMatchObject({ id: first.id, lessons: first.lessons, lessonsAdded: 0, lessonsUpdated: 1 });
    expect(await lessonsOf(learner, first.id)).toMatchObject([
      { title: "b" },
      { title: "Renamed", status: "completed" },
    ]);
    expect((await learner.get("/notifications")).items).toEqual([]);
  });

  test("archives a lesson that is gone, and brings it back with its progress", async () => {
    const company = await server.company();
    const course = await openCourse(company, packagedPages("a", "b", "c"));
    const learner = await company.addPerson();
    await learner.post("/enrollments", { courseId: course.id });
    await finish(learner, course.lessons.a);

    expect(await openCourse(company, packagedPages("b", "c"))).toMatchObject({
      lessonsArchived: 1,
      enrollmentsCompleted: 0,
    });
    expect(await cardOf(learner)).toMatchObject({ percent: 0 });
    expect(await openCourse(company, packagedPages("a", "b", "c"))).toMatchObject({
      lessons: course.lessons,
      lessonsAdded: 1,
    });
    expect(await cardOf(learner)).toMatchObject({ percent: 33 });
  });

  test("says how many enrollments it completes, and they stay completed when a lesson is added", async () => {
    const company = await server.company();
    const course = await openCourse(company, packagedPages("a", "b"));
    const [ana, ben] = [await company.addPerson(), await company.addPerson()];
    for (const learner of [ana, ben]) await learner.post("/enrollments", { courseId: course.id });
    await finish(ana, course.lessons.a);

    expect(await openCourse(company, packagedPages("a"))).toMatchObject({ enrollmentsCompleted: 1 });
    await openCourse(company, packagedPages("a", "Extra"));
    expect(await cardOf(ana)).toMatchObject({ status: "completed", percent: 100, hasNewContent: true });
    expect((await ben.get("/notifications")).items).toMatchObject([
      { kind: "new_content", body: "There is a new lesson: Extra", deepLink: `/courses/${course.id}` },
    ]);
  });

  test("refuses to let a page's progress pass for a quiz's", async () => {
    const company = await server.company();
    await openCourse(company, packagedPages("a"));
    await expect(openCourse(company, [{ key: "a", type: "quiz" }])).rejects.toThrow(/course.yaml:\d+: .*a new key/);
  });
});

describe("a refused publish", () => {
  test("exits non-zero, names the file and line, and publishes none of the folder", async () => {
    const company = await server.company();
    const before = await traces(company);
    const folder = { ...contentFiles(everything), "courses/bad/course.yaml": "title: Bad\nselfEnrol: true\n" };
    const run = await inFolder(folder, (path) => server.cli("publish", path, "--tenant", company.key));
    expect(run).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('courses/bad/course.yaml:2: Unknown field "selfEnrol"'),
    });
    expect(await traces(company)).toEqual(before);
  });

  test("takes back its uploads when only the server finds the fault, and no file that was published", async () => {
    const company = await server.company();
    await openCourse(company, packagedPages("a"));
    const before = await traces(company);
    const zip = await zipOf({ "index.html": "<p>A page, long enough to be damaged.</p>".repeat(50) });
    zip.fill(0xff, 50, 70);
    const lessons: TestLesson[] = [
      ...packagedPages("a"),
      { key: "s", type: "scorm12" },
      { key: "z", type: "interactive", file: zip },
    ];
    await expect(openCourse(company, lessons)).rejects.toThrow("z.zip");
    expect(await traces(company)).toEqual(before);
  });

  test("that was cut off has its files removed a day later", async () => {
    const company = await server.company();
    await openCourse(company, packagedPages("a"));
    const before = await traces(company);
    const bytes = Buffer.from("half of a publish");
    const upload = (sha256: string) =>
      company.admin.send("PUT", `/content/files/lesson/${sha256}?name=a.pdf`, bytes, {
        "content-type": "application/octet-stream",
      });
    expect((await upload("0".repeat(64))).body.code).toBe("file_changed");
    expect((await upload(createHash("sha256").update(bytes).digest("hex"))).status).toBe(200);

    await server.sweep("discard-abandoned-files");
    expect((await traces(company)).files).toBe(before.files + 1);
    server.travel(DAY_MS + 60_000);
    await server.sweep("discard-abandoned-files");
    expect(await traces(company)).toEqual(before);
  });

  test("is refused by the server too, when it does not come from the command", async () => {
    const company = await server.company();
    const lesson = {
      key: "a",
      title: "A",
      type: "interactive",
      file: null,
      url: "https://example.com",
      after: "a",
      durationSec: null,
    };
    const course = {
      key: "c",
      title: "C",
      summary: "",
      cover: null,
      selfEnroll: true,
      estimatedMinutes: null,
      certificate: null,
      instructors: [],
    };
    const courses = [{ ...course, modules: [{ title: "M", lessons: [lesson] }] }];
    const reply = await company.admin.send("POST", "/content", { courses, paths: [], sessions: [], certificates: [] });
    expect(reply).toMatchObject({ status: 422, body: { message: expect.stringContaining("a waits for a") } });
  });
});
