import { mkdir, readdir, rm, stat } from "node:fs/promises";
import path from "node:path";
import { DAY_MS } from "@companion/core/time/zones";
import type { Sweep } from "../feature";
import type { Log } from "../log";
import type { Settings } from "../settings";
import { diskStorage } from "./diskStorage";
import type { Storage } from "./storage";

export async function openStorage(settings: Settings, log: Log): Promise<{ storage: Storage; scratchDir: string }> {
  const scratchDir = path.join(settings.dataDir, "scratch");
  await mkdir(scratchDir, { recursive: true });
  const storage = settings.s3
    ? (await import("./s3Storage")).s3Storage(settings.s3, log)
    : diskStorage(path.join(settings.dataDir, "files"), scratchDir);
  return { storage, scratchDir };
}

export const clearScratch: Sweep = {
  name: "scratch files",
  schedule: "0 17 * * * *",
  async run({ scratchDir, now }) {
    for (const name of await readdir(scratchDir)) {
      const leftover = path.join(scratchDir, name);
      if ((await stat(leftover)).mtimeMs < now().getTime() - DAY_MS) await rm(leftover, { recursive: true });
    }
  },
};
