import { truncateSync, writeFileSync } from "node:fs";
import path from "node:path";
import { limits } from "@companion/core/limits";
import { expect, test } from "vitest";
import { runCli } from "../testing/cli";
import { scratchFolder } from "../testing/scratch";

test("a staff list past 50 MB is refused before any server is asked", async () => {
  const file = path.join(scratchFolder(), "staff.csv");
  writeFileSync(file, "email,name\n");
  truncateSync(file, limits.staffListBytes + 1);
  expect(await runCli(["people", "import", file, "--tenant", "acme"], { ADMIN_KEY: "unused" })).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining("staff.csv: The file is larger than the limit of 50 MB."),
  });
});
