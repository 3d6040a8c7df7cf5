/** America/New_York reads "New York, America". */
export function zoneName(timeZone: string): string {
  return timeZone.replaceAll("_", " ").split("/").reverse().join(", ");
}
