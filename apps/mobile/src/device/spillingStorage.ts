import { fileStorage } from "./fileStorage";
import { keyValueStorage, type TextStorage } from "./keyValueStorage";

const MAX_CHARACTERS = 400_000;
const IN_FILE = "in-file";

/**
 * The key-value store, with a file for any value that outgrows it: Android takes an oversized value
 * but cannot read it back, which would lose a long Outbox.
 */
export function spillingStorage(): TextStorage {
  let writes: Promise<unknown> = Promise.resolve();

  async function write(key: string, text: string): Promise<void> {
    if (text.length <= MAX_CHARACTERS) return keyValueStorage.setItem(key, text);
    await fileStorage.setItem(key, text);
    await keyValueStorage.setItem(key, IN_FILE);
  }

  return {
    async getItem(key) {
      const text = await keyValueStorage.getItem(key);
      return text === IN_FILE ? fileStorage.getItem(key) : text;
    },
    setItem(key, text) {
      const written = writes.then(() => write(key, text));
      writes = written.catch(() => undefined);
      return written;
    },
    removeItem: (key) => keyValueStorage.removeItem(key),
  };
}
