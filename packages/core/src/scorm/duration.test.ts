import fc from "fast-check";
import { expect, test } from "vitest";
import { durationSeconds } from "./duration";

test("both versions' spellings of a length give the same seconds", () => {
  fc.assert(
    fc.property(fc.nat(9_999), fc.nat(59), fc.nat(59), (hours, minutes, seconds) => {
      const spellings = [`${hours}:${minutes}:${seconds}.25`, `PT${hours}H${minutes}M${seconds}.25S`];
      for (const text of spellings) expect(durationSeconds(text)).toBe(3_600 * hours + 60 * minutes + seconds);
    }),
  );
});

test("whatever a package sends is a whole number of seconds", () => {
  const signs = fc.string({ unit: fc.constantFrom(..."PTYMDHS:.-e0", "999999999") });
  fc.assert(
    fc.property(fc.oneof(signs, fc.string()), (text) => {
      for (const sent of [text, `P${text}`]) expect(String(durationSeconds(sent))).toMatch(/^\d+$/);
    }),
    { numRuns: 1_000 },
  );
});
