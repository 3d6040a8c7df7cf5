/** Node lists these cities by names that they have since given up, which nobody there would search for. */
const renamed: Record<string, string> = {
  "Africa/Asmera": "Africa/Asmara",
  "America/Godthab": "America/Nuuk",
  "Asia/Calcutta": "Asia/Kolkata",
  "Asia/Katmandu": "Asia/Kathmandu",
  "Asia/Rangoon": "Asia/Yangon",
  "Asia/Saigon": "Asia/Ho_Chi_Minh",
  "Europe/Kiev": "Europe/Kyiv",
};

export const timeZones = [
  "UTC",
  ...Intl.supportedValuesOf("timeZone")
    .map((zone) => renamed[zone] ?? zone)
    .sort(),
];
