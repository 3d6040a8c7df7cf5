import type { Reducer } from "@reduxjs/toolkit";
import { createMigrate, persistReducer, type MigrationManifest } from "redux-persist";
import { fileStorage } from "@/device/fileStorage";
import type { TextStorage } from "@/device/keyValueStorage";
import { spillingStorage } from "@/device/spillingStorage";

interface KeepOptions<State> {
  /** Only these fields are stored. The default is all of them. */
  only?: (keyof State & string)[];
  /** Stores the slice in a file, for state that is usually past a few hundred kB. */
  large?: boolean;
  /** When the stored shape changes, add the step to it under the next number, starting from 2. */
  migrations?: MigrationManifest;
}

/** Makes a slice survive a restart. Its state must be an object. */
export type Keep = <State extends object>(
  name: string,
  reducer: Reducer<State>,
  options?: KeepOptions<State>,
) => Reducer<State>;

interface Failures {
  onReadFailed(error: unknown): void;
  onWriteFailed(): void;
}

/** redux-persist takes a failed read for an empty one, and then writes over what is stored. So it hears of none. */
function haltingOnFailedRead(storage: TextStorage, onReadFailed: Failures["onReadFailed"]): TextStorage {
  return { ...storage, getItem: (key) => new Promise((resolve) => storage.getItem(key).then(resolve, onReadFailed)) };
}

export function keepUnder(owner: string, { onReadFailed, onWriteFailed }: Failures): Keep {
  return <State extends object>(name: string, reducer: Reducer<State>, options: KeepOptions<State> = {}) => {
    const { only, large, migrations = {} } = options;
    const config = {
      keyPrefix: "",
      key: `${owner}/${name}`,
      storage: haltingOnFailedRead(large ? fileStorage : spillingStorage(), onReadFailed),
      whitelist: only,
      version: Math.max(1, ...Object.keys(migrations).map(Number)),
      migrate: createMigrate(migrations),
      writeFailHandler: onWriteFailed,
      // With a timeout, a slow read would start from empty and then overwrite what was stored.
      timeout: 0,
    };
    return persistReducer(config, reducer) as unknown as Reducer<State>;
  };
}
