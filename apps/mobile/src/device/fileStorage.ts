import { File, Paths } from "expo-file-system";
import type { TextStorage } from "./keyValueStorage";

const fileFor = (key: string, extension = "json"): File => new File(Paths.document, "records", `${key}.${extension}`);

/** For large values, one file each. A key is a relative path. */
export const fileStorage: TextStorage = {
  async getItem(key) {
    const file = fileFor(key);
    return file.exists ? file.text() : null;
  },

  // Written beside the file and then moved over it, so that a crash never leaves half a record.
  async setItem(key, text) {
    const draft = fileFor(key, "draft");
    draft.create({ intermediates: true, overwrite: true });
    draft.write(text);
    draft.moveSync(fileFor(key), { overwrite: true });
  },

  async removeItem(key) {
    const file = fileFor(key);
    if (file.exists) file.delete();
  },
};
