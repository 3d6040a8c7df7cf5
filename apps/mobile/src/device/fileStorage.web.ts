import { createStore, del, get, set } from "idb-keyval";
import type { TextStorage } from "./keyValueStorage";

const records = createStore("records", "records");

export const fileStorage: TextStorage = {
  getItem: async (key) => (await get<string>(key, records)) ?? null,
  setItem: (key, text) => set(key, text, records),
  removeItem: (key) => del(key, records),
};
