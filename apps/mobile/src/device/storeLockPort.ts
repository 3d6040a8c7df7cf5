interface LockRequest {
  /** Takes the lock from whoever has it. */
  takeOver: boolean;
  onLost(): void;
}

/** Makes this copy of the app the only one that writes a user's data. Gives the way to unlock, or null if it is taken. */
export type LockStore = (userId: string, request: LockRequest) => Promise<(() => void) | null>;
