import type { PublishedCourse, PublishedFile } from "@companion/core/contracts/publishing";
import { limits } from "@companion/core/limits";
import { courseFaults, type LessonOutline } from "./courseFaults";
import { timeZoneOf } from "./dateFields";
import type { Field } from "./Field";
import type { FolderReading } from "./folderReading";
import { readLesson } from "./readLesson";
import { courseFields, moduleFields } from "./schemas";

export async function readCourse(reading: FolderReading, key: string, field: Field): Promise<PublishedCourse | null> {
  const fields = field.parse(courseFields);
  const moduleEntries = field.at("modules").items();
  const lessonEntries = moduleEntries.flatMap((module) => module.at("lessons").items());
  const outlines = lessonEntries.map(outlineOf);
  const publishedTypes = reading.published.courses.find((course) => course.key === key)?.lessonTypes;
  const faults = fields || outlines.length > 0 ? courseFaults(outlines, publishedTypes) : [];
  for (const { at, reason } of faults)
    ((at && lessonEntries[at.lesson]?.at(at.field)) ?? field.at("modules")).fault(reason);
  if (outlines.length > limits.lessonsInCourse) return null;

  const course = { lessonKeys: new Set(outlines.map((lesson) => lesson.key)), timeZone: timeZoneOf(field) };

  const modules: PublishedCourse["modules"] = [];
  for (const module of moduleEntries) {
    const title = module.parse(moduleFields)?.title ?? "";
    const lessons = [];
    for (const lesson of module.at("lessons").items()) lessons.push(await readLesson(reading, course, lesson));
    modules.push({ title, lessons: lessons.filter((lesson) => lesson !== null) });
  }

  const cover = field.at("cover").text() ? await readCover(reading, field.at("cover")) : null;
  if (!fields) return null;
  const { timezone, ...details } = fields;
  return { ...details, key, cover, modules };
}

function readCover({ files }: FolderReading, field: Field): Promise<PublishedFile | null> {
  return field.attempt(async () => {
    const { path } = await files.find(field.text() ?? "", field.file);
    return files.addPicture(path, path, "cover");
  });
}

function outlineOf(lesson: Field): LessonOutline {
  const [key = "", type = "", after = null] = ["key", "type", "after"].map((name) => lesson.at(name).text());
  return { key, type, after };
}
