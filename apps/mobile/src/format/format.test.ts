import { dateFormats } from "./dates";
import { initialsOf } from "./initials";
import { formatBytes, formatClock, formatMinutes, formatSeconds } from "./quantities";

test("a day is named in the user's zone, not the device's", () => {
  const now = Date.parse("2027-03-30T12:00:00Z");
  expect(dateFormats("Asia/Tokyo").day("2027-03-30T16:00:00Z", now)).toBe("Tomorrow");
  expect(dateFormats("America/Los_Angeles").day("2027-03-30T16:00:00Z", now)).toBe("Today");
  expect(dateFormats("America/Los_Angeles").day("2027-03-30T06:00:00Z", now)).toBe("Yesterday");
  expect(dateFormats("UTC").day("2026-03-30T06:00:00Z", now)).toContain("2026");
});

test("a zone that this device has never heard of gives way to its own", () => {
  const [unknown, own] = ["Europe/Newly_Named", new Intl.DateTimeFormat().resolvedOptions().timeZone].map(dateFormats);
  const now = Date.parse("2027-03-30T12:00:00Z");
  expect([unknown!.time(now), unknown!.day(now, now)]).toEqual([own!.time(now), "Today"]);
});

test("recent moments are told by their age, and one from a fast clock is just now", () => {
  const now = Date.parse("2027-03-30T12:00:00Z");
  const ago = (minutes: number) => dateFormats("UTC").ago(now - minutes * 60_000, now);
  expect([-3, 0.9, 59, 60, 24 * 60].map(ago)).toEqual(["Just now", "Just now", "59 min ago", "1 h ago", "Yesterday"]);
});

test("lengths of time carry over at sixty", () => {
  expect([0, 59.6, 372, 3599.7].map(formatSeconds)).toEqual(["0 s", "1 min", "6 min 12 s", "1 h"]);
  expect([45, 90, 119.7].map(formatMinutes)).toEqual(["45 min", "1 h 30 min", "2 h"]);
  expect([-1, 150.9, 3750].map(formatClock)).toEqual(["0:00", "2:30", "1:02:30"]);
});

test("sizes take the largest unit that fits", () => {
  expect([0, 900, 655_360, 50 * 2 ** 20, 2 ** 32].map(formatBytes)).toEqual([
    "0 B",
    "900 B",
    "640 kB",
    "50 MB",
    "4 GB",
  ]);
});

test("initials skip punctuation and “a”, and keep whole characters", () => {
  expect(["Leading a team", "Plan B", "王 小明"].map(initialsOf)).toEqual(["LT", "PB", "王小"]);
  expect(["Fire safety at work", "— “élan”", "𠮷田 太郎", ""].map(initialsOf)).toEqual(["FS", "É", "𠮷太", ""]);
});
