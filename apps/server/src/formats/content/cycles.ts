/** Rings in which each key waits for the next. Empty only if there is no ring at all. */
export function findCycles(waitsFor: ReadonlyMap<string, readonly string[]>): string[][] {
  const cycles: string[][] = [];
  const cleared = new Set<string>();
  const trail = new Set<string>();

  function follow(key: string): void {
    if (cleared.has(key)) return;
    if (trail.has(key)) {
      const walked = [...trail];
      cycles.push(walked.slice(walked.indexOf(key)));
      return;
    }
    trail.add(key);
    new Set(waitsFor.get(key)).forEach(follow);
    trail.delete(key);
    cleared.add(key);
  }

  for (const key of waitsFor.keys()) follow(key);
  return cycles;
}

export function describeCycle(cycle: string[]): string {
  const [first, ...rest] = [...cycle, cycle[0]];
  return `${first} waits for ${rest.join(", which waits for ")}`;
}
