// paths.yaml, sessions.yaml and certificates.yaml: each is a list of entries with keys.
import type { PublishedSession } from "@companion/core/contracts/publishing";
import { momentOf, timeZoneOf } from "./dateFields";
import type { Field } from "./Field";
import type { FolderReading } from "./folderReading";
import { openYaml } from "./readYaml";
import { entries, sessionFields } from "./schemas";

export interface KeyedList<Entry> {
  /** Those without a fault. */
  sound: Entry[];
  /** All of them, by key. */
  fields: Map<string, Field>;
}

export async function readList<Entry>(
  reading: FolderReading,
  file: string | undefined,
  readEntry: (field: Field) => Entry | null,
): Promise<KeyedList<Entry>> {
  const list = file ? await openYaml(reading, file) : null;
  list?.parse(entries.optional());
  const items = list?.items() ?? [];
  return { sound: items.flatMap((item) => readEntry(item) ?? []), fields: entriesByKey(items) };
}

export function readSession(field: Field): PublishedSession | null {
  const fields = field.parse(sessionFields);
  if (!fields) return null;
  const { timezone, ...session } = fields;
  const zone = timeZoneOf(field);
  const startAt = momentOf(field.at("startAt"), zone);
  const endAt = momentOf(field.at("endAt"), zone);

  if (session.mode === "virtual" && !session.meetingUrl) {
    field.note("The session has no meetingUrl, so learners cannot join it until one is published.");
  }
  if (session.mode === "in_person" && !session.venueName && !session.venueAddress) {
    field.note("The session has no venueName or venueAddress, so learners will not see where it is.");
  }
  if (!startAt || !endAt) return null;
  if (endAt <= startAt) field.at("endAt").fault("The session must end after it starts.");
  return { ...session, startAt, endAt };
}

/** Reports each key that an earlier entry has taken, and gives the first entry of each. */
function entriesByKey(entries: Field[]): Map<string, Field> {
  const byKey = new Map<string, Field>();
  for (const entry of entries) {
    const key = entry.at("key").text();
    const earlier = key && byKey.get(key);
    if (earlier) entry.at("key").fault(`The key "${key}" is already used on line ${earlier.line}.`);
    else if (key) byKey.set(key, entry);
  }
  return byKey;
}
