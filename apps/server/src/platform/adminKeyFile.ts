import path from "node:path";
import type { Settings } from "./settings";

/** The server writes the key here at each start, where a back office on the same machine finds it. */
export function adminKeyFile(settings: Settings): string {
  return path.join(settings.dataDir, "admin.key");
}
