import assert from "node:assert/strict";
import {
  course as courseContract,
  enrollment,
  type Course,
  type Enrollment,
  type Lesson,
} from "@companion/core/contracts/courses";
import type { LessonProgress, ProgressSave } from "@companion/core/contracts/progress";
import type { ApiClient } from "./apiClient";
import type { Company, Person } from "./company";
import type { TestCourse, TestLesson } from "./contentFolder";
import { publishCourse, type TestCourseIds } from "./publishContent";

let clientSeq = 0;

/** Lessons that a single save completes. */
export function linkedPages(...keys: string[]): TestLesson[] {
  return keys.map((key) => ({ key, type: "interactive", url: `https://pages.example/${key}` }));
}

export function saveOf(lessonId: string | undefined, fields: Partial<ProgressSave> = {}): ProgressSave {
  return { lessonId: lessonId!, deviceId: "phone", clientSeq: ++clientSeq, ...fields };
}

export function save(learner: ApiClient, lessonId: string | undefined, fields: Partial<ProgressSave> = {}) {
  return learner.put<LessonProgress>("/progress", saveOf(lessonId, fields));
}

export async function finish(learner: ApiClient, ...lessonIds: (string | undefined)[]): Promise<void> {
  for (const lessonId of lessonIds) await save(learner, lessonId, { status: "completed" });
}

/** The server does not check these two replies against their contracts, so every test that reads one does. */
function asInContract<Reply>(contract: { parse(reply: unknown): Reply }, reply: Reply): Reply {
  assert.deepEqual(reply, contract.parse(reply));
  return reply;
}

export async function cardsOf(learner: ApiClient): Promise<Enrollment[]> {
  return (await learner.get("/enrollments")).items.map((card: Enrollment) => asInContract(enrollment, card));
}

export async function cardIn(learner: ApiClient, course: { id: string } | undefined): Promise<Enrollment | undefined> {
  return (await cardsOf(learner)).find(({ courseId }) => courseId === course!.id);
}

export async function lessonsIn(learner: ApiClient, course: { id: string } | undefined): Promise<Lesson[]> {
  const reply = await learner.get<Course>(`/courses/${course!.id}`);
  return asInContract(courseContract, reply).modules.flatMap((module) => module.lessons);
}

/** Publishes a course and assigns it to these people. */
export async function assignedCourse(
  company: Company,
  learners: Person[],
  key: string,
  course: TestCourse,
): Promise<TestCourseIds> {
  const published = await publishCourse(company, key, course);
  await company.admin.post("/assign", { courses: [key], emails: learners.map(({ email }) => email) });
  return published;
}
