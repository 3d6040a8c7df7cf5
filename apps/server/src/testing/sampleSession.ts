export const hoursAhead = (hours: number, now = Date.now()) => new Date(now + hours * 3_600_000).toISOString();

const places = {
  in_person: { venueName: "Training room 2", venueAddress: "14 Harbour Road, Bristol" },
  virtual: { meetingUrl: "https://meet.example.com/drill" },
};

/** An entry of sessions.yaml: an hour long, two days from now. */
export function sampleSession(fields: { mode?: keyof typeof places; [field: string]: unknown } = {}, now = Date.now()) {
  const { mode = "in_person" } = fields;
  const hours = { startAt: hoursAhead(48, now), endAt: hoursAhead(49, now) };
  return { key: "drill", title: "Fire drill", mode, capacity: 10, ...hours, ...places[mode], ...fields };
}
