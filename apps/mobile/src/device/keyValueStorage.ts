import AsyncStorage from "@react-native-async-storage/async-storage";

export interface TextStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, text: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** For small values: Android holds about 2 MB under one key and 6 MB in all. */
export const keyValueStorage: TextStorage = AsyncStorage;
