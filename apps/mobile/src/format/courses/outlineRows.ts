import type { Course, Lesson } from "@companion/core/contracts/courses";

export type OutlineRow =
  | { kind: "module"; id: string; title: string; completed: number; total: number }
  | { kind: "lesson"; id: string; lesson: Lesson; isFirst: boolean; isLast: boolean };

/** Modules and lessons as one flat list, so that a course of 2,000 lessons draws only the rows in view. */
export function outlineRows({ modules }: Course): OutlineRow[] {
  return modules
    .filter(({ lessons }) => lessons.length > 0)
    .flatMap(({ id, title, lessons }): OutlineRow[] => [
      {
        kind: "module",
        id,
        title,
        completed: lessons.filter(({ status }) => status === "completed").length,
        total: lessons.length,
      },
      ...lessons.map((lesson, index) => ({
        kind: "lesson" as const,
        id: lesson.id,
        lesson,
        isFirst: index === 0,
        isLast: index === lessons.length - 1,
      })),
    ]);
}
