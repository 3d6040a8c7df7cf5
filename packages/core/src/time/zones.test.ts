import fc from "fast-check";
import { expect, onTestFinished, test, vi } from "vitest";
import { addDays, dayIn, daysBetween, endOfDay, isTimeZone, momentIn } from "./zones";

const zones = fc.constantFrom("UTC", "Europe/London", "America/Santiago", "Asia/Kathmandu", "Pacific/Kiritimati");
const days = fc.integer({ min: 0, max: 1500 }).map((count) => addDays("2026-01-01", count));

test("a day ends at its last second in the given zone, across clock changes", () => {
  fc.assert(
    fc.property(days, zones, (day, zone) => {
      const end = endOfDay(day, zone).getTime();
      expect(dayIn(end, zone)).toBe(day);
      expect(daysBetween(day, dayIn(end + 1000, zone))).toBe(1);
    }),
    { numRuns: 1000 },
  );
});

test("the day that repeats its last hour ends after the repeat", () => {
  expect(endOfDay("2027-04-03", "America/Santiago").toISOString()).toBe("2027-04-04T03:59:59.000Z");
});

test("a time that a clock change skips lands just past the change", () => {
  expect(momentIn("2027-03-28", "01:30:00", "Europe/London").toISOString()).toBe("2027-03-28T01:30:00.000Z");
});

test("half past midnight is on its own day, also where Intl writes it as 24:30", () => {
  const format = vi.spyOn(Intl.DateTimeFormat.prototype, "format", "get");
  onTestFinished(() => format.mockRestore());
  format.mockReturnValue(() => "01/06/2027, 24:30:00");
  expect(dayIn(Date.parse("2027-01-06T00:30:00Z"), "UTC")).toBe("2027-01-06");
});

test("only real time zones are accepted", () => {
  expect(["Europe/Paris", "Mars/Olympus", ""].map(isTimeZone)).toEqual([true, false, false]);
});
