import type { WatchedRange } from "../contracts/progress";

/** The same seconds, as ranges that are in order and neither overlap nor touch. */
export function unionOfRanges(ranges: readonly WatchedRange[]): WatchedRange[] {
  const union: WatchedRange[] = [];
  for (const [from, to] of ranges.filter(([from, to]) => from < to).sort(([a], [b]) => a - b)) {
    const last = union.at(-1);
    if (last && from <= last[1]) last[1] = Math.max(last[1], to);
    else union.push([from, to]);
  }
  return union;
}

export function rangesWithin(ranges: readonly WatchedRange[], durationSec: number): WatchedRange[] {
  return unionOfRanges(ranges.map(([from, to]) => [from, Math.min(to, durationSec)]));
}

/** Counted in whole milliseconds, so that float error cannot leave a viewer a hair short. */
export function watchedShare(ranges: readonly WatchedRange[], durationSec: number): number {
  const seconds = rangesWithin(ranges, durationSec).reduce((sum, [from, to]) => sum + to - from, 0);
  return Math.round(seconds * 1000) / Math.round(durationSec * 1000);
}
