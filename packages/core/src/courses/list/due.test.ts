import fc from "fast-check";
import { expect, test } from "vitest";
import { addDays, endOfDay } from "../../time/zones";
import { dueWords, urgencyOf } from "./due";
import { britishCalendar } from "./testing/calendars";

const at = (now: string, zone = "Europe/London") => britishCalendar(Date.parse(now), zone);

test.each([
  ["2027-01-04T23:59:59Z", "Overdue by 2 days", "overdue"],
  ["2027-01-05T23:59:59Z", "Overdue by 1 day", "overdue"],
  ["2027-01-06T10:30:00Z", "Overdue since 10:30", "overdue"],
  ["2027-01-06T23:59:59Z", "Due today", "soon"],
  ["2027-01-07T00:00:00Z", "Due tomorrow, 00:00", "soon"],
  ["2027-01-07T23:59:00Z", "Due tomorrow", "soon"],
  ["2027-01-08T23:59:59Z", "Due Friday", "soon"],
  ["2027-01-13T23:59:59Z", "Due 13 Jan", "soon"],
  ["2027-01-14T00:00:00Z", "Due 14 Jan", "later"],
  ["2028-01-08T12:00:00Z", "Due 8 Jan 2028", "later"],
])("at noon on Wednesday 6 January, %s reads %j", (due, words, urgency) => {
  const calendar = at("2027-01-06T12:00:00Z");
  expect([dueWords(Date.parse(due), calendar), urgencyOf(Date.parse(due), calendar)]).toEqual([words, urgency]);
});

test("the day is the learner's, not UTC's", () => {
  const due = Date.parse("2027-01-07T07:59:59Z");
  expect(dueWords(due, at("2027-01-06T18:00:00Z", "America/Los_Angeles"))).toBe("Due today");
  expect(dueWords(due, at("2027-01-06T18:00:00Z", "Europe/Paris"))).toBe("Due tomorrow, 08:59");
});

test("a due date names the same day before and after the clocks change", () => {
  const due = endOfDay("2027-03-28", "Europe/London").getTime();
  expect(dueWords(due, at("2027-03-01T12:00:00Z"))).toBe("Due 28 Mar");
  expect(dueWords(due, at("2027-03-27T23:30:00Z"))).toBe("Due tomorrow");
  expect(dueWords(due, at("2027-03-28T22:30:00Z"))).toBe("Due today");
  expect(dueWords(due, at("2027-03-28T23:30:00Z"))).toBe("Overdue by 1 day");
});

test("due soon means today or the next seven calendar days, in any zone and season", () => {
  const zones = fc.constantFrom("Europe/London", "America/Santiago", "Australia/Lord_Howe", "Pacific/Kiritimati");
  const moments = fc
    .integer({ min: 0, max: 365 * 48 })
    .map((halfHours) => Date.UTC(2027, 0, 1) + halfHours * 1_800_000);
  fc.assert(
    fc.property(zones, moments, fc.integer({ min: -9, max: 9 }), (zone, now, days) => {
      const calendar = britishCalendar(now, zone);
      const due = endOfDay(addDays(calendar.today, days), zone).getTime();
      expect(urgencyOf(due, calendar)).toBe(days < 0 ? "overdue" : days <= 7 ? "soon" : "later");
      expect(dueWords(due, calendar)).toMatch(days < 0 ? `Overdue by ${-days} day` : /^Due [^,]+$/);
    }),
    { numRuns: 1000 },
  );
});
