import type { Enrollment, Lesson } from "@companion/core/contracts/courses";
import { untouchedLesson } from "@companion/core/progress/place";
import { cardSentence, marksOf } from "./cardWords";
import { britishCalendar } from "@companion/core/courses/list/testing/calendars";
import { lessonFacts, resumeWords } from "./lessonWords";
import { enrollmentIn } from "@companion/core/courses/list/testing/enrollments";

const calendar = britishCalendar(Date.parse("2027-01-06T12:00:00Z"), "UTC");
const longAgo = "2027-01-04T23:59:59Z";

test.each<[Partial<Enrollment>, string]>([
  [{ minutesLeft: 90 }, "Not started, 0% complete, 4 lessons, 1 h 30 min"],
  [{ lockedReason: "Finish “Basics” first" }, "Locked, 0% complete, 4 lessons, 40 min, Finish “Basics” first"],
  [
    { status: "in_progress", standing: "awaiting_grading" },
    "Awaiting grading, 0% complete, 0 of 4 lessons, 40 min left",
  ],
  [
    {
      status: "in_progress",
      percent: 75,
      completedLessons: 3,
      dueAt: longAgo,
      standing: "out_of_attempts",
      starred: true,
    },
    "Overdue by 2 days, Out of attempts, 75% complete, 3 of 4 lessons, 40 min left, Starred",
  ],
  [
    {
      status: "completed",
      percent: 100,
      completedLessons: 4,
      minutesLeft: 0,
      dueAt: longAgo,
      completedAt: longAgo,
      certificateId: "c",
    },
    "Completed 4 Jan, Certificate earned, 100% complete, 4 of 4 lessons",
  ],
  [
    {
      status: "completed",
      percent: 100,
      completedLessons: 3,
      minutesLeft: 5,
      completedAt: longAgo,
      hasNewContent: true,
    },
    "Completed 4 Jan, New content, 100% complete, 3 of 4 lessons, 5 min left",
  ],
])("a card is one sentence (%#)", (changes, rest) => {
  const enrollment = enrollmentIn("Fire safety", changes);
  expect(cardSentence(enrollment, marksOf(enrollment, calendar))).toBe(`Fire safety, ${rest}`);
});

const lessonWith = (changes: Partial<Lesson>) => ({ ...untouchedLesson, minutes: 6, ...changes }) as Lesson;

test.each<[Partial<Lesson>, string]>([
  [{ type: "video", status: "in_progress", lastPositionSec: 150 }, "Video · 6 min · stopped at 2:30"],
  [{ type: "video", status: "in_progress", lastPositionSec: 3725 }, "Video · 6 min · stopped at 1:02:05"],
  [{ type: "video", status: "completed", lastPositionSec: 350 }, "Video · 6 min"],
  [{ type: "pdf", status: "in_progress", pageCount: 8, lastPage: 3 }, "PDF · 8 pages · stopped at page 3"],
  [{ type: "pdf", status: "in_progress", pageCount: 3, lastPage: 8 }, "PDF · 3 pages"],
  [
    { type: "quiz", questionCount: 1, bestPercent: 0, standing: "out_of_attempts" },
    "Quiz · 1 question · best score 0% · Out of attempts",
  ],
])("a lesson tells its type, length and standing (%#)", (changes, line) => {
  expect(lessonFacts(lessonWith(changes)).join(" · ")).toBe(line);
});

test("the main button names the stopping point only when resuming", () => {
  const next = lessonWith({ type: "video", lastPositionSec: 150 });
  expect(resumeWords(enrollmentIn("A", { status: "in_progress" }), next)).toBe("Resume at 2:30");
  expect(resumeWords(enrollmentIn("A", { status: "completed" }), next)).toBe("Review");
});
