import fc from "fast-check";
import { expect, test } from "vitest";
import { DateError, readDay, readDayOrMoment, readDays, readMoment } from "./dates";

test.each([
  "2027-03-31",
  " 2027/3/31 ",
  "31/03/2027",
  "3/31/2027",
  "31.03.2027",
  "31-Mar-2027",
  "31st March 2027",
  "March 31, 2027",
  "Wednesday, 31 MARCH 2027",
])("%s is the last day of March", (text) => {
  expect(readDay(text)).toBe("2027-03-31");
});

test("a date that reads two ways is refused with both readings", () => {
  expect(() => readDay("03/04/2027")).toThrow("Write 2027-04-03 or 2027-03-04");
  expect(readDay("04/04/2027")).toBe("2027-04-04");
});

test.each(["2027-02-29", "31/04/2027", "13/13/2027", "0/3/2027", "31/03/27", "soon", "", "May June 2027", "46477"])(
  "%s is not read as a day",
  (text) => expect(() => readDay(text)).toThrow(DateError),
);

test("a day written with slashes is read rightly or refused, in either order", () => {
  const days = fc.date({ min: new Date("2000-01-01"), max: new Date("2099-12-31"), noInvalidDate: true });
  fc.assert(
    fc.property(days, (date) => {
      const [year, month, day] = date.toISOString().slice(0, 10).split("-");
      for (const text of [`${day}/${month}/${year}`, `${month}/${day}/${year}`]) {
        if (Number(day) > 12 || day === month) expect(readDay(text)).toBe(`${year}-${month}-${day}`);
        else expect(() => readDay(text)).toThrow("day first or month first");
      }
    }),
  );
});

test.each([
  "2027-07-01T13:30:00Z",
  "2027-07-01T13:30:00.000Z",
  "2027-07-01T15:30+02:00",
  "2027-07-01 08:30 -0500",
  "2027-07-01 13:30 UTC",
  "1 July 2027 at 2:30 pm Europe/London",
  "2027-07-01 09:30 America/New_York",
])("%s is half past one, UTC", (text) => {
  expect(readMoment(text, "Asia/Tokyo").toISOString()).toBe("2027-07-01T13:30:00.000Z");
});

test("a time with no zone takes the one given, and is refused when there is none", () => {
  expect(readMoment("2027-07-01 12:00 am", "Asia/Tokyo").toISOString()).toBe("2027-06-30T15:00:00.000Z");
  expect(() => readMoment("2027-07-01 09:00")).toThrow("names no time zone");
  expect(() => readMoment("2027-07-01 09:00 BST")).toThrow("not a time zone");
  expect(() => readMoment("2027-07-01 24:30Z")).toThrow("no clock shows");
});

test("a day alone stays a day", () => {
  expect(readDayOrMoment("31 March 2027")).toEqual({ day: "2027-03-31" });
  expect(() => readMoment("2027-03-31", "UTC")).toThrow("no time of day");
});

test("lengths of time are read in days", () => {
  expect(["30d", "30 Days", "2w", "1 week"].map(readDays)).toEqual([30, 30, 14, 7]);
  for (const text of ["30", "1m", "-3d", "9999d"]) expect(() => readDays(text)).toThrow(DateError);
});

test("any text is read or refused with a reason", () => {
  const text = fc.stringMatching(
    /^[0-9]{1,4}[-/ ][0-9a-z]{1,3}[-/ ][0-9]{1,4}([T ][0-9]{1,2}:[0-9]{2}[-+Z0-9:]{0,6})?$/,
  );
  fc.assert(
    fc.property(fc.oneof(text, fc.string()), (typed) => {
      try {
        expect(JSON.stringify(readDayOrMoment(typed, "UTC"))).toMatch(/\d{4}-\d\d-\d\d/);
      } catch (error) {
        expect(error).toBeInstanceOf(DateError);
      }
    }),
  );
});
