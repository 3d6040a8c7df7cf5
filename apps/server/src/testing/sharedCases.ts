import { existsSync } from "node:fs";
import path from "node:path";
import { repoRoot } from "./cli";

const folder = path.join(repoRoot, "../shared/cases");

/** Files that other people wrote. They are kept beside the repository, and tests that need them skip without them. */
export const sharedCases = {
  absent: !existsSync(folder),
  whySkipped: "needs the outside files in ../shared/cases",
  path: (...parts: string[]) => path.join(folder, ...parts),
};
