import { existsSync } from "node:fs";
import path from "node:path";

/** The folder of the installed package or the clone, found from any folder inside it. */
export function packageRootAbove(folder: string): string {
  if (existsSync(path.join(folder, "bin/companion.js"))) return folder;
  if (folder === path.dirname(folder)) throw new Error("bin/companion.js is missing from this installation.");
  return packageRootAbove(path.dirname(folder));
}
