import type { PublishedCourse } from "@companion/core/contracts/publishing";
import { limits } from "@companion/core/limits";
import { describeCycle, findCycles } from "./cycles";
import { timeZoneOf } from "./dateFields";
import type { Field } from "./Field";
import { entriesByKey, type Reading, readPicture } from "./reading";
import { readLesson } from "./readLesson";
import { courseFields, moduleFields } from "./schemas";

export async function readCourse(reading: Reading, key: string, field: Field): Promise<PublishedCourse | null> {
  const fields = field.parse(courseFields);
  const moduleEntries = field.at("modules").items();
  const lessonEntries = moduleEntries.flatMap((module) => module.at("lessons").items());
  if (lessonEntries.length > limits.lessonsInCourse) {
    field
      .at("modules")
      .fault(`The course has ${lessonEntries.length} lessons, and the limit is ${limits.lessonsInCourse}.`);
    return null;
  }
  if (fields && lessonEntries.length === 0) field.at("modules").fault("A course needs at least one lesson.");

  const lessonsByKey = entriesByKey(lessonEntries);
  checkPrerequisites(lessonsByKey);
  const course = { lessonKeys: new Set(lessonsByKey.keys()), timeZone: timeZoneOf(field) };

  const modules: PublishedCourse["modules"] = [];
  for (const module of moduleEntries) {
    const title = module.parse(moduleFields)?.title ?? "";
    const lessons = [];
    for (const lesson of module.at("lessons").items()) lessons.push(await readLesson(reading, course, lesson));
    modules.push({ title, lessons: lessons.filter((lesson) => lesson !== null) });
  }

  const cover = field.at("cover").text() ? await readPicture(reading, field.at("cover"), "cover") : null;
  if (!fields) return null;
  const { timezone, ...details } = fields;
  return { ...details, key, cover, modules };
}

function checkPrerequisites(lessons: Map<string, Field>): void {
  const waitsFor = new Map<string, string[]>();
  for (const [key, lesson] of lessons) {
    const after = lesson.at("after").text();
    if (after && !lessons.has(after)) lesson.at("after").fault(`after: This course has no lesson "${after}".`);
    else if (after) waitsFor.set(key, [after]);
  }
  for (const cycle of findCycles(waitsFor)) {
    const reason = `These prerequisites form a cycle, so none can ever open: ${describeCycle(cycle)}.`;
    lessons
      .get(cycle[0] ?? "")
      ?.at("after")
      .fault(reason);
  }
}
