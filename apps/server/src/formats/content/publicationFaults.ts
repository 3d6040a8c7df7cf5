import type { AlreadyPublished, Publication } from "@companion/core/contracts/publishing";
import { questionFaults } from "@companion/core/quizzes/authoredQuestion";
import { quizFaults } from "@companion/core/quizzes/quizSettings";
import { courseFaults, lessonsOfCourse } from "./courseFaults";
import { referenceFaults } from "./references";

/** The reader's rules once more, for the server: it takes nothing on trust, and others may have published meanwhile. */
export function publicationFaults(publication: Publication, published: AlreadyPublished): string[] {
  const faults = referenceFaults(publication, published).map(({ list, key, reason }) => `${list}, ${key}: ${reason}`);
  for (const [list, entries] of Object.entries(publication)) {
    if (new Set(entries.map(({ key }) => key)).size < entries.length) faults.push(`${list}: A key is used twice.`);
  }
  const lessonTypes = new Map(published.courses.map(({ key, lessonTypes: types }) => [key, types]));
  for (const course of publication.courses) {
    const lessons = lessonsOfCourse(course);
    const quizzes = lessons.flatMap((lesson) => (lesson.type === "quiz" ? [lesson.quiz] : []));
    const reasons = [
      ...courseFaults(lessons, lessonTypes.get(course.key)).map(({ reason }) => reason),
      ...quizzes.flatMap(({ settings, questions }) => [
        ...quizFaults(settings, questions.length),
        ...questions.flatMap(questionFaults),
      ]),
    ];
    faults.push(...reasons.map((reason) => `courses, ${course.key}: ${reason}`));
  }
  return faults;
}
