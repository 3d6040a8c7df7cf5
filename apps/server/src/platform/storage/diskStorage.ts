import { randomUUID } from "node:crypto";
import { mkdir, open, readdir, rename, rm, stat, writeFile } from "node:fs/promises";
import path from "node:path";
import type { Storage } from "./storage";

const ABSENT = new Set(["ENOENT", "ENOTDIR", "ENAMETOOLONG"]);

function nullIfAbsent(error: NodeJS.ErrnoException): null {
  if (ABSENT.has(error.code ?? "")) return null;
  throw error;
}

/** `scratchDir` shares a disk with `root`, so that a finished file moves into place in one step. */
export function diskStorage(root: string, scratchDir: string): Storage {
  function pathOf(key: string): string {
    const file = path.join(root, key);
    if (!(file + path.sep).startsWith(root + path.sep)) throw new Error("A storage key left its folder.");
    return file;
  }

  return {
    async put(key, content) {
      const file = pathOf(key);
      const partial = path.join(scratchDir, randomUUID());
      try {
        await writeFile(partial, content, { flush: true });
        await mkdir(path.dirname(file), { recursive: true });
        await rename(partial, file);
      } catch (error) {
        await rm(partial, { force: true });
        throw error;
      }
    },
    read: async (key, range) => (await open(pathOf(key))).createReadStream(range),
    async sizeOf(key) {
      const found = await stat(pathOf(key)).catch(nullIfAbsent);
      return found?.isFile() ? found.size : null;
    },
    remove: (key) => rm(pathOf(key), { force: true }),
    async *list(folder) {
      for (const entry of (await readdir(pathOf(folder), { withFileTypes: true }).catch(nullIfAbsent)) ?? []) {
        if (entry.isDirectory()) yield* this.list(`${folder}${entry.name}/`);
        else yield folder + entry.name;
      }
    },
  };
}
