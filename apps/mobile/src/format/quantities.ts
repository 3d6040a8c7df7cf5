const upToTwoDecimals = new Intl.NumberFormat(undefined, { maximumFractionDigits: 2 });

/** 1,250 or 2.67, in the device's locale. */
export function formatNumber(value: number): string {
  return upToTwoDecimals.format(value);
}

/** 1 lesson, 5 lessons. */
export function countOf(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

function inTwoUnits(total: number, large: string, small: string): string {
  const [whole, rest] = [Math.floor(total / 60), total % 60];
  if (whole === 0) return `${rest} ${small}`;
  return rest === 0 ? `${formatNumber(whole)} ${large}` : `${formatNumber(whole)} ${large} ${rest} ${small}`;
}

/** 45 min, 1 h 30 min. */
export function formatMinutes(minutes: number): string {
  return inTwoUnits(Math.round(minutes), "h", "min");
}

/** 40 s, 6 min 12 s, 1 h 30 min. */
export function formatSeconds(seconds: number): string {
  const whole = Math.round(seconds);
  return whole < 3600 ? inTwoUnits(whole, "min", "s") : formatMinutes(whole / 60);
}

/** 2:30, 1:02:30. */
export function formatClock(seconds: number): string {
  const whole = Math.max(0, Math.floor(seconds));
  const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
  const padded = (value: number): string => String(value).padStart(2, "0");
  return `${hours > 0 ? `${hours}:${padded(minutes)}` : minutes}:${padded(whole % 60)}`;
}

/** 640 kB, 12.5 MB. A megabyte is 1,024 kB here, as in the limits. */
export function formatBytes(bytes: number): string {
  const units = ["B", "kB", "MB", "GB"];
  const power = Math.min(Math.floor(Math.log2(Math.max(bytes, 1)) / 10), units.length - 1);
  const decimals = power >= 2 ? 1 : 0;
  return `${formatNumber(Number((bytes / 1024 ** power).toFixed(decimals)))} ${units[power]}`;
}
