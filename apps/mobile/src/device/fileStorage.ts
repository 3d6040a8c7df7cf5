import { File, Paths } from "expo-file-system";
import type { TextStorage } from "./keyValueStorage";

const fileFor = (key: string, stage: "draft" | "next" | "json"): File =>
  new File(Paths.document, "records", `${key}.${stage}`);

const wholeCopiesOf = (key: string): File[] =>
  [fileFor(key, "json"), fileFor(key, "next")].filter(({ exists }) => exists);

/** For large values, one file each. A key is a relative path. */
export const fileStorage: TextStorage = {
  getItem: async (key) => wholeCopiesOf(key)[0]?.text() ?? null,

  // Moving over a file deletes it first. With these steps, a crash at any point leaves a whole copy.
  async setItem(key, text) {
    const draft = fileFor(key, "draft");
    draft.create({ intermediates: true, overwrite: true });
    draft.write(text);
    draft.moveSync(fileFor(key, "next"), { overwrite: true });
    fileFor(key, "next").moveSync(fileFor(key, "json"), { overwrite: true });
  },

  removeItem: async (key) => wholeCopiesOf(key).forEach((file) => file.delete()),
};
