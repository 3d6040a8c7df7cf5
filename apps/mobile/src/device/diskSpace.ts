import { Paths } from "expo-file-system";
import { DiskFull } from "./downloadPort";

/** Left free, so that the Outbox can still be written. */
const RESERVE_BYTES = 50 * 1024 * 1024;

export function requireRoomFor(bytes: number): void {
  if (Paths.availableDiskSpace < bytes + RESERVE_BYTES) throw new DiskFull();
}

/** The native libraries have no error of their own for a full disk. */
export function blameFullDisk(error: unknown): never {
  requireRoomFor(0);
  throw error;
}
