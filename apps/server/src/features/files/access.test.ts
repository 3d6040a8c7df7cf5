import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import type { Person } from "../../testing/company";
import { publishCourse } from "../../testing/publishContent";
import { samplePdf, sampleVideo } from "../../testing/samples";
import { startTestServer } from "../../testing/testServer";
import { assignments, submissions } from "../assignments/tables";
import { saveFile } from "./saveFile";
import type { FilePurpose } from "./tables";

const server = await startTestServer();
const { db } = server.platform;
const company = await server.company();
const teacher = await company.addPerson({ role: "instructor" });
const course = await publishCourse(company, "safety", {
  selfEnroll: true,
  instructors: [teacher.email],
  lessons: [
    { key: "plan", type: "pdf", file: samplePdf(1) },
    { key: "again", type: "pdf", file: samplePdf(1), after: "plan" },
    { key: "film", type: "video", file: sampleVideo(200), after: "plan" },
    { key: "work", type: "assignment" },
  ],
});
const learner = await company.addPerson();
await learner.post("/enrollments", { courseId: course.id });
const [plan, , film] = (await learner.get(`/courses/${course.id}`)).modules[0].lessons;

const statusFor = async (person: Person, key: string) => (await person.send("GET", `/files/${key}`)).status;
const ownFile = (purpose: FilePurpose) =>
  saveFile(server.platform, {
    tenantId: company.id,
    ownerId: learner.id,
    purpose,
    name: "a.pdf",
    body: Buffer.from("a"),
  });

test("a lesson's file is for those enrolled, though a locked lesson shares it", async () => {
  const { url } = await learner.get(`/files/${plan.contentKey}`);
  expect(Buffer.from(await (await fetch(url)).arrayBuffer())).toEqual(await samplePdf(1));
  expect(await statusFor(await company.addPerson(), plan.contentKey)).toBe(404);
  expect(await statusFor(await (await server.company()).addPerson(), plan.contentKey)).toBe(404);
  expect((await server.anyone.send("GET", `/files/${plan.contentKey}`)).status).toBe(401);
  expect(await statusFor(learner, "unknown")).toBe(404);
});

test("a video is refused while locked, and its link then lasts its length and a quarter of an hour", async () => {
  expect((await learner.send("GET", `/files/${film.contentKey}`)).body.code).toBe("locked");
  await learner.put("/progress", { lessonId: plan.id, deviceId: "a", clientSeq: 1, lastPage: 1 });
  const { expiresAt } = await learner.get(`/files/${film.contentKey}`);
  expect((Date.parse(expiresAt) - Date.now()) / 1000).toBeCloseTo(900 + 200, -2);
});

test("a certificate is its owner's alone", async () => {
  const { key } = await ownFile("certificate");
  expect([await statusFor(learner, key), await statusFor(teacher, key)]).toEqual([200, 404]);
});

test("an upload is its owner's, and the course's instructors' once it is handed in", async () => {
  const file = await ownFile("upload");
  const [assignment] = await db.select().from(assignments).where(eq(assignments.lessonId, course.lessons.work!));
  await db.insert(submissions).values({ assignmentId: assignment!.id, userId: learner.id, files: [file] });
  expect([await statusFor(learner, file.key), await statusFor(teacher, file.key)]).toEqual([200, 404]);

  await db.update(submissions).set({ status: "submitted" });
  const others = [await company.addPerson({ role: "instructor" }), await company.addPerson()];
  expect(await Promise.all([teacher, ...others].map((person) => statusFor(person, file.key)))).toEqual([200, 404, 404]);
});
