const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

const spellings = [
  // SCORM 1.2: 0001:30:05.25
  { pattern: /^(\d{1,4}):(\d\d?):(\d\d?)(?:\.\d+)?$/, units: [HOUR, MINUTE, 1] },
  // SCORM 2004: PT1H30M5.25S
  {
    pattern:
      /^P(?:(\d{1,9})Y)?(?:(\d{1,9})M)?(?:(\d{1,9})D)?(?:T(?:(\d{1,9})H)?(?:(\d{1,9})M)?(?:(\d{1,9})(?:\.\d+)?S)?)?$/,
    units: [365 * DAY, 30 * DAY, DAY, HOUR, MINUTE, 1],
  },
];

/** Whole seconds in a length of time as either version spells it; 0 for anything else. */
export function durationSeconds(text: string): number {
  for (const { pattern, units } of spellings) {
    const match = pattern.exec(text);
    if (match) return units.reduce((sum, unit, index) => sum + unit * Number(match[index + 1] ?? 0), 0);
  }
  return 0;
}
