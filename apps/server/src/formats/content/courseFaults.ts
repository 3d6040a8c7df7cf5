import type { PublishedCourse } from "@companion/core/contracts/publishing";
import { limits } from "@companion/core/limits";
import { describeCycle, findCycles } from "./cycles";

/** All that these checks need of a lesson, which one with faults of its own still has. */
export interface LessonOutline {
  key: string;
  type: string;
  after: string | null;
}

export interface CourseFault {
  /** The lesson's place among all those of the course, and its field. Absent for a fault of the whole course. */
  at?: { lesson: number; field: keyof LessonOutline };
  reason: string;
}

/** A learner's progress in these stands for a mark, so no other type of lesson can take it over or hand it on. */
const MARKED_TYPES = ["quiz", "assignment"];

export function lessonsOfCourse({ modules }: PublishedCourse): PublishedCourse["modules"][number]["lessons"] {
  return modules.flatMap(({ lessons }) => lessons);
}

export function courseFaults(lessons: LessonOutline[], publishedTypes: Record<string, string> = {}): CourseFault[] {
  if (lessons.length === 0) return [{ reason: "A course needs at least one lesson." }];
  if (lessons.length > limits.lessonsInCourse) {
    return [{ reason: `The course has ${lessons.length} lessons, and the limit is ${limits.lessonsInCourse}.` }];
  }
  const faults: CourseFault[] = [];
  const places = new Map(lessons.map(({ key }, index) => [key, index] as const).reverse());
  const typesBefore = new Map(Object.entries(publishedTypes));
  const dropped = new Map(
    [...typesBefore.keys()].filter((key) => !places.has(key)).map((key) => [key.toLowerCase(), key]),
  );
  lessons.forEach(({ key, type, after }, lesson) => {
    const fault = (field: keyof LessonOutline, reason: string): unknown =>
      faults.push({ at: { lesson, field }, reason });
    if (key && places.get(key) !== lesson) fault("key", `An earlier lesson already has the key "${key}".`);
    if (after && !places.has(after)) fault("after", `after: This course has no lesson "${after}".`);
    const oldSpelling = !typesBefore.has(key) && dropped.get(key.toLowerCase());
    if (oldSpelling)
      fault("key", `"${key}" was published as "${oldSpelling}". Spell it so, or learners lose their progress.`);
    const before = typesBefore.get(key) ?? type;
    if (before !== type && [before, type].some((each) => MARKED_TYPES.includes(each))) {
      fault(
        "type",
        `"${key}" was published with the type ${before}, and progress in it cannot carry over. Give this lesson a new key.`,
      );
    }
  });
  for (const cycle of findCycles(new Map(lessons.map(({ key, after }) => [key, after ? [after] : []])))) {
    const reason = `These prerequisites form a cycle, so none can ever open: ${describeCycle(cycle)}.`;
    faults.push({ at: { lesson: places.get(cycle[0] ?? "") ?? 0, field: "after" }, reason });
  }
  return faults;
}
