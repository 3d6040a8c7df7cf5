import type { ProgressSave } from "../contracts/progress";
import { unionOfRanges } from "./watched";

function greatest(...values: (number | undefined)[]): number | undefined {
  const given = values.filter((value) => value !== undefined);
  return given.length > 0 ? Math.max(...given) : undefined;
}

/** Time is reported per day, so saves of different days have to stay apart. */
export function canMergeSaves(a: ProgressSave, b: ProgressSave): boolean {
  return a.lessonId === b.lessonId && a.deviceId === b.deviceId && a.day === b.day;
}

/** One save that leaves the server as both would have. */
export function mergeSaves(a: ProgressSave, b: ProgressSave): ProgressSave {
  const [older, newer] = a.clientSeq <= b.clientSeq ? [a, b] : [b, a];
  return {
    ...newer,
    status: older.status === "completed" ? older.status : (newer.status ?? older.status),
    lastPositionSec: newer.lastPositionSec ?? older.lastPositionSec,
    lastPage: newer.lastPage ?? older.lastPage,
    furthestPositionSec: greatest(a.furthestPositionSec, a.lastPositionSec, b.furthestPositionSec, b.lastPositionSec),
    furthestPage: greatest(a.furthestPage, a.lastPage, b.furthestPage, b.lastPage),
    watched: (a.watched ?? b.watched) && unionOfRanges([...(a.watched ?? []), ...(b.watched ?? [])]),
    timeSpentSec: greatest(a.timeSpentSec, b.timeSpentSec),
  };
}
