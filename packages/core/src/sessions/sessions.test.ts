import fc from "fast-check";
import { expect, test } from "vitest";
import { canJoin, hasStarted, overlap } from "./schedule";
import { hasSeat, isBooked, seatsLeft } from "./seats";

const workshop = { startAt: "2027-03-01T09:00:00Z", endAt: "2027-03-01T10:00:00Z" };
const at = (time: string) => new Date(`2027-03-01T${time}Z`);

test.each([
  ["08:44:59", false],
  ["08:45:00", true],
  ["09:59:59", true],
  ["10:00:00", false],
])("a session from 9 to 10 can be joined at %s: %s", (time, open) => {
  expect(canJoin(workshop, at(time))).toBe(open);
});

test("a session has started from its first moment", () => {
  expect(hasStarted(workshop, at("08:59:59"))).toBe(false);
  expect(hasStarted(workshop, at("09:00:00"))).toBe(true);
});

test("two sessions overlap exactly when they share a minute", () => {
  const span = fc.record({ from: fc.nat(30), length: fc.integer({ min: 1, max: 15 }) });
  const minutes = ({ from, length }: { from: number; length: number }) => Array.from({ length }, (_, i) => from + i);
  const schedule = ({ from, length }: { from: number; length: number }) => ({
    startAt: new Date(from * 60_000),
    endAt: new Date((from + length) * 60_000).toISOString(),
  });
  fc.assert(
    fc.property(span, span, (one, other) => {
      const shared = minutes(one).some((minute) => minutes(other).includes(minute));
      expect(overlap(schedule(one), schedule(other))).toBe(shared);
    }),
  );
});

test("an overfull session has no seats left, never fewer", () => {
  expect(seatsLeft({ capacity: 10, enrolledCount: 7 })).toBe(3);
  expect(seatsLeft({ capacity: 5, enrolledCount: 7 })).toBe(0);
});

test("a no-show keeps the seat, and the waitlist is booked without one", () => {
  expect([hasSeat("no_show"), hasSeat("waitlisted"), hasSeat(null)]).toEqual([true, false, false]);
  expect([isBooked("waitlisted"), isBooked("cancelled")]).toEqual([true, false]);
});
