import fc from "fast-check";
import { expect, test } from "vitest";
import { newVerifyCode, readVerifyCode } from "./verifyCode";

test("a code reads the same in any letter case, in groups, and with letters typed for 0 and 1", () => {
  const codes = fc.stringMatching(/^[0-9A-HJKMNP-TV-Z]{12}$/);
  const slips = fc.tuple(fc.constantFrom("0", "O", "o"), fc.constantFrom("1", "I", "l"), fc.constantFrom("", "-", " "));
  fc.assert(
    fc.property(codes, slips, (code, [zero, one, gap]) => {
      const typed = code.toLowerCase().replaceAll("0", zero).replaceAll("1", one).replace(/.{4}/g, `$&${gap}`);
      expect(readVerifyCode(typed)).toBe(code);
    }),
  );
});

test("no new code holds a letter that would be read as a digit", () => {
  const codes = Array.from({ length: 200 }, newVerifyCode);
  expect(codes.map(readVerifyCode)).toEqual(codes);
});
