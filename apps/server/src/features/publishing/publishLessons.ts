import { randomUUID } from "node:crypto";
import type { PublishedCourse, PublishedLesson } from "@companion/core/contracts/publishing";
import { renamePictures } from "@companion/core/quizzes/pictures";
import { scoParts } from "@companion/core/scorm/parts";
import { eq, inArray } from "drizzle-orm";
import { chunks } from "../../platform/chunks";
import { differs } from "../../platform/database/differs";
import { publishAssignment } from "../assignments/publishAssignment";
import { lessons, modules } from "../courses/tables";
import { publishQuiz } from "../quizzes/publishQuiz";
import { idOf, type Ids } from "./ids";
import type { Publishing } from "./publishing";

type Modules = PublishedCourse["modules"];
type LessonRow = typeof lessons.$inferSelect;

interface LessonChanges {
  ids: Ids;
  /** New, or back from the archive. */
  added: PublishedLesson[];
  updated: number;
  archived: number;
  /** Also true when lessons only moved, or a module was renamed. */
  changed: boolean;
}

/** A lesson is known by its key. One that is gone is archived, with its learners' progress, and may come back. */
export async function publishLessons(
  publishing: Publishing,
  courseId: string,
  published: Modules,
): Promise<LessonChanges> {
  const { tx } = publishing;
  const { placed, renamed } = await saveModules(publishing, courseId, published);
  const stored = await tx.select().from(lessons).where(eq(lessons.courseId, courseId));
  const before = new Map(stored.map((row) => [row.key, row]));
  const ids = new Map(placed.map(({ lesson: { key } }) => [key, before.get(key)?.id ?? randomUUID()]));

  const entries = placed.map(({ lesson, moduleId }, order) => {
    const content = contentOf(publishing, lesson, ids);
    return { lesson, content, earlier: before.get(lesson.key), row: { ...content, courseId, moduleId, order } };
  });
  const fresh = entries.filter(({ earlier }) => !earlier);
  const rewritten = entries.filter(({ earlier, row }) => earlier && differs(earlier, row));
  const gone = stored.filter(({ key, archived }) => !archived && !ids.has(key)).map(({ id }) => id);
  for (const chunk of chunks(fresh, 200)) await tx.insert(lessons).values(chunk.map(({ row }) => row));
  for (const { row } of rewritten) await tx.update(lessons).set(row).where(eq(lessons.id, row.id));
  if (gone.length > 0) await tx.update(lessons).set({ archived: true }).where(inArray(lessons.id, gone));

  const added: PublishedLesson[] = [];
  let updated = 0;
  for (const { lesson, content, earlier } of entries) {
    const activityChanged = await publishActivity(publishing, courseId, lesson, ids);
    if (!earlier || earlier.archived) added.push(lesson);
    else if (activityChanged || differs(earlier, content)) updated += 1;
  }
  const changed = renamed || added.length + updated + rewritten.length + gone.length > 0;
  return { ids, added, updated, archived: gone.length, changed };
}

async function saveModules(
  { tx }: Publishing,
  courseId: string,
  published: Modules,
): Promise<{ placed: { lesson: PublishedLesson; moduleId: string }[]; renamed: boolean }> {
  const stored = await tx.select().from(modules).where(eq(modules.courseId, courseId));
  const before = new Map(stored.map((row) => [row.order, row]));
  const rows = published.map(({ title, lessons: held }, order) => ({
    id: before.get(order)?.id ?? randomUUID(),
    courseId,
    title,
    order,
    held,
  }));
  const changed = rows.filter(({ title, order }) => before.get(order)?.title !== title);
  for (const { held, ...row } of changed) {
    await tx
      .insert(modules)
      .values(row)
      .onConflictDoUpdate({ target: modules.id, set: { title: row.title } });
  }
  return {
    placed: rows.flatMap(({ id, held }) => held.map((lesson) => ({ lesson, moduleId: id }))),
    renamed: changed.length > 0,
  };
}

function contentOf(
  { packages, lessonFileKey }: Publishing,
  lesson: PublishedLesson,
  ids: Ids,
): Omit<LessonRow, "courseId" | "moduleId" | "order"> {
  const { key, title, type, after, durationSec } = lesson;
  const file = "file" in lesson ? lesson.file : null;
  const contentKey = file && lessonFileKey(file.sha256);
  const outsideUrl = "url" in lesson ? lesson.url : null;
  const unpacked = packages.get(lesson);
  return {
    id: idOf(ids, key),
    key,
    title,
    type,
    durationSec,
    prerequisiteLessonId: after && idOf(ids, after),
    pageCount: "pageCount" in lesson ? lesson.pageCount : null,
    contentKey,
    contentBytes: file && file.size,
    contentUrl: contentKey ? `/files/${contentKey}` : outsideUrl,
    launchPath: unpacked?.items[0]?.href ?? null,
    parts: unpacked ? scoParts(unpacked) : [],
    archived: false,
  };
}

/** Whether the lesson's quiz or assignment changed. */
async function publishActivity(
  publishing: Publishing,
  courseId: string,
  lesson: PublishedLesson,
  ids: Ids,
): Promise<boolean> {
  const { tx, tenantId, pictureUrl } = publishing;
  const place = { tenantId, courseId, lessonId: idOf(ids, lesson.key) };
  if (lesson.type === "assignment") return publishAssignment(tx, place, lesson.assignment);
  if (lesson.type !== "quiz") return false;
  const questions = lesson.quiz.questions.map((question) => renamePictures(question, pictureUrl));
  return publishQuiz(tx, place, { settings: lesson.quiz.settings, questions });
}
