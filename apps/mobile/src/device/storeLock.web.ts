import type { LockStore } from "./storeLockPort";

/** After a reload, the page that went before may hold on for a moment. */
const PATIENCE_MS = 1_000;

export const lockStore: LockStore = (userId, { takeOver, onLost }) =>
  new Promise((resolve) => {
    const options = takeOver ? { steal: true } : { signal: AbortSignal.timeout(PATIENCE_MS) };
    let isHeld = false;
    navigator.locks
      .request(`store/${userId}`, options, () => {
        isHeld = true;
        return new Promise<void>((unlock) => resolve(unlock));
      })
      .catch(() => (isHeld ? onLost() : resolve(null)));
  });
