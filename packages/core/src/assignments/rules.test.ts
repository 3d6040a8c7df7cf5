import fc from "fast-check";
import { expect, test } from "vitest";
import { submissionStatuses } from "../contracts/assignments";
import { countRefusal, fileRefusal } from "./fileRules";
import { handInRefusal, handInStatus, withdrawRefusal } from "./submissionRules";

const MB = 1024 * 1024;
const dueAt = "2027-03-31T12:00:00.000Z";
const onTheDot = new Date(dueAt);
const justAfter = new Date(Date.parse(dueAt) + 1);

test.each(["setup.exe", "Report.PDF.EXE", "setup.exe. ", "run.sh", "game.apk", ".bat"])("%s is a program", (name) => {
  expect(fileRefusal({ name, size: 10 })?.code).toBe("executable_file");
});

test.each(["report.pdf", "exe", "example.com notes.txt", "photo.HEIC", "work.zip"])("%s may be attached", (name) => {
  expect(fileRefusal({ name, size: 10 })).toBeNull();
});

test("only the last extension of a name decides, in any case and whatever dots and spaces follow it", () => {
  const padding = fc.string({ unit: fc.constantFrom(".", " ") });
  fc.assert(
    fc.property(fc.string(), fc.mixedCase(fc.constantFrom("exe", "sh", "apk")), padding, (stem, program, end) => {
      expect(fileRefusal({ name: `${stem}.pdf.${program}${end}`, size: 10 })?.code).toBe("executable_file");
      expect(fileRefusal({ name: `${stem}.${program}.pdf${end}`, size: 10 })).toBeNull();
    }),
  );
});

test("a file may be exactly 50 MB, but not a byte more and not empty", () => {
  const codes = [50 * MB, 50 * MB + 1, 0, null].map((size) => fileRefusal({ name: "film.mp4", size })?.code);
  expect(codes).toEqual([undefined, "too_large", "empty_file", undefined]);
});

test("the file limit is the lesser of 5 and the assignment's own", () => {
  expect([countRefusal(5, 9), countRefusal(2, 2)]).toEqual([null, null]);
  expect(countRefusal(6, 9)?.message).toBe("This assignment takes at most 5 files.");
  expect(countRefusal(2, 1)?.message).toBe("This assignment takes at most 1 file.");
});

test("work after the due date is late if that is allowed, and refused if not", () => {
  expect(handInStatus({ dueAt, allowLate: true }, onTheDot)).toBe("submitted");
  expect(handInStatus({ dueAt, allowLate: true }, justAfter)).toBe("late");
  expect(handInRefusal({ dueAt, allowLate: true }, 1, justAfter)).toBeNull();
  expect(handInRefusal({ dueAt, allowLate: false }, 1, onTheDot)).toBeNull();
  expect(handInRefusal({ dueAt, allowLate: false }, 1, justAfter)?.code).toBe("past_due");
  expect(handInRefusal({ dueAt: null, allowLate: false }, 1, justAfter)).toBeNull();
});

test("only submitted work can be withdrawn, and only until the due date", () => {
  const withdrawable = (now: Date) =>
    submissionStatuses.filter((status) => !withdrawRefusal({ dueAt, allowLate: true }, status, now));
  expect(withdrawable(onTheDot)).toEqual(["submitted"]);
  expect(withdrawable(justAfter)).toEqual([]);
});

test("work that could be withdrawn can be handed in again at once, and on time", () => {
  const moments = fc.integer({ min: -3, max: 3 }).map((offset) => new Date(Date.parse(dueAt) + offset));
  const deadlines = fc.record({ dueAt: fc.constantFrom(dueAt, null), allowLate: fc.boolean() });
  fc.assert(
    fc.property(deadlines, fc.constantFrom(...submissionStatuses), moments, (deadline, status, now) => {
      fc.pre(withdrawRefusal(deadline, status, now) === null);
      expect([handInRefusal(deadline, 1, now), handInStatus(deadline, now)]).toEqual([null, "submitted"]);
    }),
  );
});
