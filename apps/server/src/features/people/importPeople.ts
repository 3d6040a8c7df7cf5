import { randomUUID } from "node:crypto";
import type { ImportedPerson, ImportReport, PeopleImport, Standing } from "@companion/core/contracts/people";
import { sql } from "drizzle-orm";
import { describeFindings } from "../../formats/findings";
import { chunks } from "../../platform/chunks";
import { rowsOf, type Tx } from "../../platform/database/database";
import { ApiError } from "../../platform/errors";
import type { Admin } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { revokeSignIns } from "../accounts/revokeSignIns";
import { adminChange } from "../audit/adminChange";
import { assignToNewMembers } from "../enrollments/groupAssignments";
import { savePasswords } from "./importedPasswords";
import { type Membership, saveGroups, saveMemberships } from "./saveMemberships";

/** Few enough that no statement, and no reading of its rows, keeps other requests waiting. */
const PEOPLE_AT_ONCE = 1_000;

interface Account {
  id: string;
  email: string;
  tenantId: string;
  standing: Standing;
}

/** Adds and updates the people in the list. Those who are not in it are left alone. */
export function importPeople(admin: Admin, list: PeopleImport, platform: Platform): Promise<ImportReport> {
  const { tenantId } = admin;
  return adminChange(admin, { action: "people.import", details: { file: list.file } }, platform, async (tx) => {
    const accounts = await accountsOf(tx, list.people);
    refuseOtherTenants(list, accounts, tenantId);
    const groups = await saveGroups(
      tx,
      tenantId,
      list.people.flatMap((person) => person.groups ?? []),
    );
    const existingIds = new Set([...accounts.values()].map(({ id }) => id));
    const updated = new Set<string>();
    const joined: Membership[] = [];

    for (const chunk of chunks(list.people, PEOPLE_AT_ONCE)) {
      const people = chunk.map((person) => ({ ...person, id: accounts.get(person.email)?.id ?? randomUUID() }));
      await addPeople(
        tx,
        tenantId,
        people.filter(({ id }) => !existingIds.has(id)),
      );
      const newDetails = await updatePeople(
        tx,
        people.filter(({ id }) => existingIds.has(id)),
      );
      const newPasswords = (await savePasswords(tx, people)).filter((id) => existingIds.has(id));
      if (newPasswords.length > 0) await revokeSignIns(tx, newPasswords);
      const moves = await saveMemberships(tx, people, groups.ids);
      for (const membership of moves.joined) joined.push(membership);

      const moved = [...moves.joined, ...moves.left].map(({ userId }) => userId);
      for (const id of [...newDetails, ...newPasswords, ...moved]) if (existingIds.has(id)) updated.add(id);
    }

    const added = list.people.length - accounts.size;
    return {
      changed: added + updated.size > 0,
      added,
      updated: updated.size,
      unchanged: accounts.size - updated.size,
      inactive: [...accounts.values()].filter(({ standing }) => standing !== "active").length,
      groupsAdded: groups.added,
      enrollmentsAdded: await assignToNewMembers(tx, joined, platform.now()),
    };
  });
}

async function accountsOf(tx: Tx, people: ImportedPerson[]): Promise<Map<string, Account>> {
  const accounts = new Map<string, Account>();
  for (const chunk of chunks(people, PEOPLE_AT_ONCE)) {
    const emails = sql.param(chunk.map(({ email }) => email));
    const query = sql`select id, email, tenant_id as "tenantId", standing from users where email = any (${emails}::text[])`;
    for (const account of await rowsOf<Account>(tx, query)) accounts.set(account.email, account);
  }
  return accounts;
}

function refuseOtherTenants({ file, people }: PeopleImport, accounts: Map<string, Account>, tenantId: string): void {
  const faults = people
    .filter(({ email }) => (accounts.get(email)?.tenantId ?? tenantId) !== tenantId)
    .map(({ line = null, email }) => ({ file, line, reason: `${email} already has an account in another tenant.` }));
  if (faults.length > 0) throw new ApiError(409, "email_taken", `${describeFindings(faults)}\nNobody was imported.`);
}

function asRows(people: ImportedPerson[]): ReturnType<typeof sql> {
  return sql`json_to_recordset(${JSON.stringify(people)}::text::json) as given (id uuid, email text, name text, role text, timezone text)`;
}

async function addPeople(tx: Tx, tenantId: string, people: ImportedPerson[]): Promise<void> {
  if (people.length === 0) return;
  const added = await rowsOf(
    tx,
    sql`
      insert into users (id, tenant_id, email, display_name, role, timezone)
      select id, ${tenantId}, email, name, coalesce(role, 'learner'), coalesce(timezone, 'UTC') from ${asRows(people)}
      on conflict (email) do nothing returning 1`,
  );
  if (added.length < people.length) {
    throw new ApiError(
      409,
      "email_taken",
      "Another tenant has just taken one of these emails. Import again to see which.",
    );
  }
}

/** Gives the ids of those whose details differed. */
async function updatePeople(tx: Tx, people: ImportedPerson[]): Promise<string[]> {
  if (people.length === 0) return [];
  const details = sql`(given.name, coalesce(given.role, users.role), coalesce(given.timezone, users.timezone))`;
  const updated = await rowsOf<{ id: string }>(
    tx,
    sql`
      update users set (display_name, role, timezone) = ${details} from ${asRows(people)}
      where users.id = given.id and (users.display_name, users.role, users.timezone) <> ${details} returning users.id`,
  );
  return updated.map(({ id }) => id);
}
