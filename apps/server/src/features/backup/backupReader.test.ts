import { writeFile } from "node:fs/promises";
import path from "node:path";
import { text } from "node:stream/consumers";
import fc from "fast-check";
import { expect, test } from "vitest";
import { UsageError } from "../../platform/errors";
import { damagedBytes } from "../../testing/damagedBytes";
import { zipOf } from "../../testing/samples";
import { scratchFolder } from "../../testing/scratch";
import { fileListSha256, MANIFEST_ENTRY, tableEntry } from "./archive";
import { openBackup } from "./backupReader";

const file = path.join(scratchFolder(), "backup.zip");
const manifest = {
  createdAt: "2027-01-31T00:00:00.000Z",
  schemaVersion: 1,
  rows: { users: 1 },
  fileListSha256: fileListSha256([]),
};
const users = '"(1,Ana)"\n';

async function read(bytes: Buffer) {
  await writeFile(file, bytes);
  const backup = await openBackup(file);
  return { manifest: backup.manifest, users: await text(backup.read(tableEntry("users"))).finally(backup.close) };
}

test("a damaged backup is refused, or gives exactly what was written", async () => {
  const whole = await zipOf({ [MANIFEST_ENTRY]: JSON.stringify(manifest), [tableEntry("users")]: users });
  expect(await read(whole)).toEqual({ manifest, users });
  await fc.assert(
    fc.asyncProperty(damagedBytes(whole), async (bytes) => {
      const found = await read(bytes).catch((error) => error);
      if (!(found instanceof UsageError)) expect(found).toEqual({ manifest, users });
    }),
    { numRuns: 300 },
  );
});
