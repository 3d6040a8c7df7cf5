import fc from "fast-check";

/** Copies of a file with some bytes changed, and at times the end cut off. */
export function damagedBytes(whole: Buffer): fc.Arbitrary<Buffer> {
  const changes = fc.array(fc.tuple(fc.nat(whole.length - 1), fc.nat(255)), { minLength: 1, maxLength: 30 });
  return fc.tuple(changes, fc.option(fc.nat(whole.length), { freq: 2 })).map(([bytes, cut]) => {
    const copy = Buffer.from(whole);
    for (const [at, byte] of bytes) copy[at] = byte;
    return copy.subarray(0, cut ?? undefined);
  });
}
