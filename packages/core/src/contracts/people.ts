import { z } from "zod";
import { limits } from "../limits";
import { isTimeZone } from "../time/zones";
import { displayName, email, roles } from "./accounts";

export const groupName = z.string().trim().min(1).max(200, "A group's name has at most 200 characters");

/** A field that is left out keeps what the person has. */
const importedPerson = z.strictObject({
  /** Where the staff list has them, for messages. */
  line: z.int().optional(),
  email,
  name: displayName,
  role: z.enum(roles).optional(),
  timezone: z.string().optional(),
  /** All of their groups: they leave any other. */
  groups: z.array(groupName).optional(),
  /** Hashed by the command, so that a long list takes no time from learners. */
  passwordHash: z.string().startsWith("$argon2id$").max(200).optional(),
});
export type ImportedPerson = z.infer<typeof importedPerson>;

export const peopleImport = z.object({
  file: z.string().max(1_000).default("people"),
  people: z
    .array(importedPerson)
    .max(limits.staffListRows)
    .refine((people) => new Set(people.map((person) => person.email)).size === people.length, "An email is repeated")
    .refine(
      (people) => [...new Set(people.map(({ timezone = "UTC" }) => timezone))].every(isTimeZone),
      "Unknown time zone",
    ),
});
export type PeopleImport = z.infer<typeof peopleImport>;

export const importReport = z.object({
  changed: z.boolean(),
  added: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  /** In the list, but deactivated or removed. An import never lets them back in. */
  inactive: z.int(),
  groupsAdded: z.int(),
  /** Made because someone joined a group that had been assigned courses. */
  enrollmentsAdded: z.int(),
});
export type ImportReport = z.infer<typeof importReport>;

export const importedPassword = z.object({ email: z.string(), passwordHash: z.string() });
export type ImportedPassword = z.infer<typeof importedPassword>;

export const accountStandings = ["active", "deactivated", "removed"] as const;
export type AccountStanding = (typeof accountStandings)[number];

export const standingChange = z.object({
  emails: z.array(email).min(1, "Name at least one person").max(1_000, "Name at most 1,000 people at a time"),
  standing: z.enum(accountStandings),
});
export type StandingChange = z.infer<typeof standingChange>;

export const standingReport = z.object({ changed: z.boolean(), emails: z.array(z.string()) });
export type StandingReport = z.infer<typeof standingReport>;
