import fc from "fast-check";
import { expect, test } from "vitest";
import { createSigner } from "./signer";

const signer = createSigner("key", () => new Date(1_000));

test("a signed text comes back whole, until it expires", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (text) => {
      expect(signer.verify(signer.sign(text, new Date(1_001)))).toBe(text);
      expect(signer.verify(signer.sign(text, new Date(1_000)))).toBeNull();
    }),
  );
});

test("a token with any character changed, or signed by another key, is refused", () => {
  const token = signer.sign("files/plan.pdf", new Date(5_000));
  for (const [index, character] of [...token].entries()) {
    expect(signer.verify(token.slice(0, index) + (character === "7" ? "8" : "7") + token.slice(index + 1))).toBeNull();
  }
  expect(createSigner("other", () => new Date(0)).verify(token)).toBeNull();
});
