/** Rounded down, so that only a finished course reads 100. Multiplying first keeps 29 of 50 at 58. */
export function percentComplete(completed: number, total: number): number {
  return total === 0 ? 0 : Math.floor((100 * completed) / total);
}
