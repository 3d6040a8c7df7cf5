import type { ScormVersion } from "../contracts/files";
import type { Cmi } from "../contracts/scorm";
import { isCompleted } from "./outcome";

export interface TimedCommit {
  deviceId: string;
  clientSeq: number;
  committedAt: Date;
  cmi: Cmi;
}

/** What is kept of all the commits to one part. */
export interface PartRecord {
  cmi: Cmi;
  /** The device whose commit `cmi` is, and when it was made. */
  deviceId: string;
  committedAt: Date;
  completed: boolean;
  /** The highest `clientSeq` of each recent device, by which a replay is known. */
  seen: { deviceId: string; clientSeq: number }[];
}

const DEVICES_REMEMBERED = 10;

/**
 * The newest commit wins: by `clientSeq` on one device, and by time between two. Any commit can complete the
 * part, however late it arrives, and none undoes that. A commit that changes nothing gives `record` back.
 */
export function withCommit(version: ScormVersion, record: PartRecord | undefined, commit: TimedCommit): PartRecord {
  const { deviceId, clientSeq, committedAt, cmi } = commit;
  const completed = record?.completed || isCompleted(version, cmi);
  if (!record) return { cmi, deviceId, committedAt, completed, seen: [{ deviceId, clientSeq }] };

  const known = record.seen.find((device) => device.deviceId === deviceId);
  if (known && known.clientSeq >= clientSeq) return completed === record.completed ? record : { ...record, completed };

  const others = record.seen.filter((device) => device !== known);
  const seen = [{ deviceId, clientSeq }, ...others].slice(0, DEVICES_REMEMBERED);
  const isNewest = record.deviceId === deviceId || committedAt >= record.committedAt;
  return isNewest ? { cmi, deviceId, committedAt, completed, seen } : { ...record, completed, seen };
}
