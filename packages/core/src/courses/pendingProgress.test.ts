import fc from "fast-check";
import { expect, test } from "vitest";
import { lessonWith, newCourse } from "../testing/courseFixtures";
import { completedCourseIdsOf, courseWithPending, enrollmentsWithPending } from "./pendingProgress";

const occurredAt = "2027-01-06T09:00:00.000Z";
const first = newCourse("x", [
  lessonWith("pdf", { type: "pdf", pageCount: 8 }),
  lessonWith("drill", { type: "scorm12", parts: [{ id: "sco", title: "Drill" }], prerequisiteLessonId: "pdf" }),
]);
const second = newCourse("y", [lessonWith("video", { type: "video", durationSec: 300 })], ["x"]);
const other = newCourse("z", [lessonWith("page")]);
const outlineOf = (id: string) => [first, second, other].find((course) => course.id === id);
const list = [first.enrollment, second.enrollment, other.enrollment];

const lastPage = { lessonId: "pdf", occurredAt, lastPage: 8 };
const drillDone = { lessonId: "drill", occurredAt, scormCompleted: true };

test("a lesson finished offline unlocks the next, and the card agrees with the outline", () => {
  const course = courseWithPending(first, [lastPage]);
  expect(course.modules[0]?.lessons).toMatchObject([{ status: "completed", lastPage: 8 }, { lockedReason: null }]);
  expect(course.enrollment).toMatchObject({ status: "in_progress", percent: 50, nextLesson: { id: "drill" } });
  expect(enrollmentsWithPending(list, outlineOf, [lastPage])[0]).toEqual(course.enrollment);
});

test("a course finished offline unlocks the next in its path", () => {
  const cards = enrollmentsWithPending(list, outlineOf, [lastPage, drillDone]);
  expect(cards).toMatchObject([{ status: "completed", completedAt: occurredAt }, { lockedReason: null }, {}]);
  expect(courseWithPending(second, []).lockedReason).toBe("Finish “Course x” first");
  const opened = courseWithPending(second, [], completedCourseIdsOf(cards));
  expect([opened.lockedReason, opened.modules[0]?.lessons[0]?.lockedReason]).toEqual([null, null]);
});

test("progress that the server already shows changes nothing when laid over it again", () => {
  const once = courseWithPending(first, [lastPage]);
  expect(courseWithPending(once, [lastPage])).toEqual(once);
});

test("an older pending save does not move a newer stopping point from another phone", () => {
  const synced = courseWithPending(first, [{ lessonId: "pdf", occurredAt, lastPage: 5 }]);
  const course = courseWithPending(synced, [{ lessonId: "pdf", occurredAt: "2027-01-05T09:00:00Z", lastPage: 2 }]);
  expect(course.enrollment?.nextLesson?.lastPage).toBe(5);
});

test("cards and outlines that nothing touches keep their identity", () => {
  expect(enrollmentsWithPending(list, outlineOf, [lastPage])[2]).toBe(other.enrollment);
  expect(courseWithPending(other, [lastPage])).toBe(other);
});

test("for any saves, the card agrees with the outline, and it makes no difference how many had already synced", () => {
  const pageTurn = fc.integer({ min: 1, max: 8 }).map((page) => ({ ...lastPage, lastPage: page }));
  const anySaves = fc.array(fc.oneof(pageTurn, fc.constant(drillDone)));
  fc.assert(
    fc.property(anySaves, fc.nat(10), (saves, syncedCount) => {
      const course = courseWithPending(first, saves);
      expect(enrollmentsWithPending(list, outlineOf, saves)[0]).toEqual(course.enrollment);
      const partlySynced = courseWithPending(first, saves.slice(0, syncedCount));
      expect(courseWithPending(partlySynced, saves.slice(syncedCount))).toEqual(course);
    }),
  );
});
