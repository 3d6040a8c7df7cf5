import type { LockStore } from "./storeLockPort";

/** A phone runs one copy of the app. */
export const lockStore: LockStore = async () => () => undefined;
