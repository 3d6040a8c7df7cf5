import fc from "fast-check";
import { expect, test } from "vitest";
import { lessonTypes, type Lesson } from "../contracts/courses";
import { progressStatuses, type ProgressSave, type WatchedRange } from "../contracts/progress";
import { lessonWith } from "../testing/courseFixtures";
import { canMergeSaves, mergeSaves } from "./mergeSaves";
import { advance, untouchedLesson, type PlaceReport } from "./place";
import { momentOfSave, resumePointOf, withResumePoint, type DeviceResumePoint } from "./resumePoint";
import { countedSeconds, dailyCapSec, withDeviceTime, type DeviceTime } from "./timeSpent";
import { unionOfRanges } from "./watched";

const video = lessonWith("a", { type: "video", durationSec: 100 });
const pdf = lessonWith("a", { type: "pdf", pageCount: 8 });
const optional = <T>(value: fc.Arbitrary<T>) => fc.option(value, { nil: undefined });
const anyRanges = fc.array(fc.tuple(fc.nat(110), fc.nat(40)).map(([at, length]): WatchedRange => [at, at + length]));

/** Saves from two devices whose clocks jump about. */
const anySaves = fc
  .uniqueArray(
    fc.record({
      moment: fc.nat(1e6),
      deviceId: fc.constantFrom("phone", "tablet"),
      status: optional(fc.constantFrom(...progressStatuses)),
      lastPositionSec: fc.nat(110),
      lastPage: fc.nat(9),
      watched: optional(anyRanges),
      timeSpentSec: optional(fc.nat(150)),
    }),
    { minLength: 1, selector: ({ moment }) => moment },
  )
  .map((saves) =>
    saves.map(({ moment, ...save }, clientSeq): ProgressSave => ({
      ...save,
      lessonId: "a",
      clientSeq,
      occurredAt: new Date(moment).toISOString(),
    })),
  );

function outcomeOf(lesson: Lesson, saves: ProgressSave[]) {
  let [place, points, times] = [untouchedLesson, [] as DeviceResumePoint[], [] as DeviceTime[]];
  for (const { deviceId, clientSeq, ...save } of saves) {
    const point = resumePointOf(lesson, save, new Date(save.occurredAt!))!;
    place = advance(lesson, place, save);
    points = withResumePoint(points, { ...point, deviceId, clientSeq });
    times = withDeviceTime(times, { deviceId, seconds: save.timeSpentSec ?? 0 });
  }
  return { place, resume: points[0], seconds: countedSeconds(lesson, times) };
}

const statusAfter = (lesson: Lesson, save: PlaceReport) => advance(lesson, untouchedLesson, save).status;

test("saves give the same result in any order and however often they are replayed", () => {
  const disturbed = anySaves.chain((saves) =>
    fc.tuple(fc.constant(saves), fc.shuffledSubarray([...saves, ...saves], { minLength: saves.length * 2 })),
  );
  fc.assert(
    fc.property(fc.constantFrom(video, pdf), disturbed, (lesson, [saves, shuffled]) => {
      expect(outcomeOf(lesson, shuffled)).toEqual(outcomeOf(lesson, saves));
    }),
  );
});

test("merging unsent saves gives the same result as sending each", () => {
  fc.assert(
    fc.property(fc.constantFrom(video, pdf), anySaves, (lesson, saves) => {
      const fromOne = saves.filter((save) => canMergeSaves(save, saves[0]!));
      expect(outcomeOf(lesson, [fromOne.reduce(mergeSaves)])).toEqual(outcomeOf(lesson, fromOne));
    }),
  );
});

test("saves of different days stay apart", () => {
  const save = { lessonId: "a", deviceId: "phone", clientSeq: 1, day: "2027-01-05" };
  expect(canMergeSaves(save, { ...save, day: "2027-01-06" })).toBe(false);
});

test("a union holds exactly the seconds of its ranges, each once", () => {
  const secondsIn = (ranges: WatchedRange[]) =>
    ranges.flatMap(([from, to]) => Array.from({ length: to - from }, (_, offset) => from + offset));
  fc.assert(
    fc.property(anyRanges, (ranges) => {
      expect(secondsIn(unionOfRanges(ranges))).toEqual([...new Set(secondsIn(ranges))].sort((a, b) => a - b));
    }),
  );
});

test("a video completes at 90% watched, and never by dragging to the end", () => {
  expect(statusAfter(video, { watched: [[10, 100]] })).toBe("completed");
  expect(statusAfter(video, { watched: [[0, 89.9]] })).toBe("in_progress");
  expect(statusAfter(video, { watched: [[50, 500]] })).toBe("in_progress");
  expect(statusAfter(video, { lastPositionSec: 100, status: "completed", watched: [[99, 100]] })).toBe("in_progress");
});

test("exactly 90% completes a video of any length", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 40_000 }), (durationSec) => {
      expect(statusAfter({ ...video, durationSec }, { watched: [[durationSec / 10, durationSec]] })).toBe("completed");
    }),
  );
});

test("the last page completes a PDF or a document", () => {
  expect([7, 8].map((lastPage) => statusAfter(pdf, { lastPage }))).toEqual(["in_progress", "completed"]);
  expect(statusAfter({ ...pdf, type: "document" }, { lastPage: 8 })).toBe("completed");
});

test("no save completes a quiz, an assignment or a package that reports for itself", () => {
  const everything: PlaceReport = { status: "completed", lastPage: 8, watched: [[0, 100]] };
  const sized = { durationSec: 100, pageCount: 8, parts: [{ id: "sco", title: "Part" }] };
  const refused = lessonTypes.filter((type) => statusAfter({ ...pdf, ...sized, type }, everything) !== "completed");
  expect(refused).toEqual(["scorm12", "scorm2004", "quiz", "assignment"]);
  expect(statusAfter(lessonWith("a", { type: "scorm2004" }), everything)).toBe("completed");
});

test("a device's clock cannot put its save in the future", () => {
  const receivedAt = new Date("2027-01-06T09:00:00Z");
  expect(momentOfSave("2030-01-01T00:00:00Z", receivedAt)).toEqual(receivedAt);
});

test("the daily cap is twice the duration, else the time limit, else 2 minutes a page, else 30 minutes", () => {
  const lessons = [video, lessonWith("a", { timeLimitSec: 600 }), pdf, lessonWith("a")];
  expect(lessons.map(dailyCapSec)).toEqual([200, 1200, 1920, 3600]);
});
