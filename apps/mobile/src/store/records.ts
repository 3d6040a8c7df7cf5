import { fileStorage } from "@/device/fileStorage";

/** One user's JSON files, for what is read on demand rather than at start. A name is a path: `outlines/<id>`. */
export interface Records {
  read<Value>(name: string): Promise<Value | null>;
  write(name: string, value: unknown): Promise<void>;
  remove(name: string): Promise<void>;
}

export function recordsOf(owner: string): Records {
  return {
    read: async (name) => JSON.parse((await fileStorage.getItem(`${owner}/${name}`)) ?? "null"),
    write: (name, value) => fileStorage.setItem(`${owner}/${name}`, JSON.stringify(value)),
    remove: (name) => fileStorage.removeItem(`${owner}/${name}`),
  };
}
