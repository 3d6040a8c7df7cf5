import { displayName, email, newPassword, type Role, roles } from "@companion/core/contracts/accounts";
import { groupName } from "@companion/core/contracts/people";
import { limits } from "@companion/core/limits";
import type { z } from "zod";
import { DateError, readTimeZone } from "../dates";
import type { Findings } from "../findings";
import { readTable, type TableRow } from "../tables/readTable";
import { faultOf, UnreadableFile } from "../unreadableFile";

/** A field that is undefined is one that the list says nothing about, so the person keeps what they have. */
export interface StaffMember {
  line: number;
  email: string;
  name: string;
  role?: Role;
  groups?: string[];
  timezone?: string;
  password?: string;
}

export interface StaffList extends Findings {
  people: StaffMember[];
}

const columns = {
  email: [
    "email address",
    "mail",
    "work email",
    "work email address",
    "business email",
    "company email",
    "primary email",
    "employee email",
    "user email",
    "email id",
  ],
  name: ["full name", "display name", "employee name", "staff name"],
  firstName: ["given name", "forename"],
  lastName: ["surname", "family name"],
  role: ["user role"],
  groups: ["group", "group name", "group names"],
  timezone: ["tz"],
  password: ["initial password", "temporary password"],
};
type Row = TableRow<keyof typeof columns>;

/** #N/A, #REF! and the rest. A CSV has them in the language of the spreadsheet: #NV, #¡VALOR!, #NOM? */
const SPREADSHEET_ERROR = /^#(N\/[ABD]|NV|Н\/Д|[¡¿]?[\p{Lu}/0.]{3,}[!?])$/u;

export async function readStaffList(bytes: Uint8Array, file: string, codePage?: string): Promise<StaffList> {
  const list: StaffList = { people: [], faults: [], notes: [] };
  try {
    const table = await readTable(bytes, { columns, required: ["email"], maxRows: limits.staffListRows }, codePage);
    const cells = table.rows[0]?.cells;
    if (!cells) throw new UnreadableFile("There is nobody under the header.", table.headerLine);
    if (cells.name === undefined && (cells.firstName === undefined || cells.lastName === undefined)) {
      throw new UnreadableFile('The header needs a "name" column, or "first name" and "last name".', table.headerLine);
    }
    list.notes = table.notes.map((note) => ({ file, ...note }));
    list.people = readPeople(table.rows, (line, reason) => list.faults.push({ file, line, reason }));
  } catch (error) {
    list.faults.push(faultOf(error, file));
  }
  return list;
}

function readPeople(rows: Row[], fault: (line: number, reason: string) => void): StaffMember[] {
  const people = new Map<string, StaffMember>();
  const zones = new Map<string, string>();
  for (const row of rows) {
    const reasons = row.fault ? [row.fault] : failedFormulas(row);
    const person = reasons.length > 0 ? null : readPerson(row, zones, reasons);
    const earlier = person && people.get(person.email);
    if (earlier) reasons.push(...mergeRepeat(earlier, person));
    else if (person) people.set(person.email, person);
    for (const reason of reasons) fault(row.line, reason);
  }
  return [...people.values()];
}

/** A password may look like one, and those in English are too short to pass for a password. */
function failedFormulas({ cells }: Row): string[] {
  return Object.entries(cells)
    .filter(([column, cell]) => column !== "password" && SPREADSHEET_ERROR.test(cell))
    .map(([column, cell]) => `${column}: ${cell} is a formula's error. Mend the formula, or empty the cell.`);
}

function readPerson({ line, cells }: Row, zones: Map<string, string>, reasons: string[]): StaffMember | null {
  function checked(schema: z.ZodType<string>, value: string, shownAs: string): string {
    const { data, error } = schema.safeParse(value);
    if (error) reasons.push(`${shownAs}: ${error.issues[0]?.message}.`);
    return data ?? "";
  }

  const person: StaffMember = {
    line,
    email: checked(email, cells.email ?? "", cells.email ? `email "${cells.email}"` : "email"),
    name: checked(displayName, tidy(cells.name || `${cells.firstName ?? ""} ${cells.lastName ?? ""}`), "name"),
    password: cells.password ? checked(newPassword, cells.password, "password") : undefined,
    groups: cells.groups
      ?.split(/[;\n]/)
      .map(tidy)
      .filter(Boolean)
      .map((group) => checked(groupName, group, "groups")),
  };
  if (cells.role !== undefined) {
    person.role = roles.find((role) => role === (cells.role?.toLowerCase() || "learner"));
    if (!person.role) reasons.push(`role: Expected ${roles.join(" or ")}, not "${cells.role}".`);
  }
  if (cells.timezone) {
    try {
      // Checking a zone takes longer than the rest of the row, and a company has few of them.
      person.timezone = zones.get(cells.timezone) ?? readTimeZone(cells.timezone);
      zones.set(cells.timezone, person.timezone);
    } catch (error) {
      if (!(error instanceof DateError)) throw error;
      reasons.push(`timezone: ${error.message}`);
    }
  }
  return reasons.length > 0 ? null : person;
}

/** Some exports give a person one row for each of their groups. Rows that differ in more are a mistake. */
function mergeRepeat(earlier: StaffMember, repeat: StaffMember): string[] {
  const differing = (["name", "role", "timezone", "password"] as const).find(
    (field) => earlier[field] !== repeat[field],
  );
  if (differing) return [`${repeat.email} is also on line ${earlier.line}, with another ${differing}.`];
  earlier.groups?.push(...(repeat.groups ?? []));
  return [];
}

function tidy(text: string): string {
  return text
    .normalize("NFC")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
}
