import { randomUUID } from "node:crypto";
import type { AccountStanding, ImportedPerson, ImportReport, PeopleImport } from "@companion/core/contracts/people";
import { sql } from "drizzle-orm";
import { describeFindings } from "../../formats/findings";
import { chunks } from "../../platform/chunks";
import { rowsOf, type Tx } from "../../platform/database/database";
import { ApiError } from "../../platform/errors";
import type { Admin } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { revokeSignIns } from "../accounts/revokeSignIns";
import { adminChange } from "../audit/adminChange";
import { recordBackOfficeEntries } from "../audit/recordAudit";
import { assignToNewMembers } from "../enrollments/groupAssignments";
import { entriesFor } from "./auditPeople";
import { savePasswords } from "./importedPasswords";
import { type Membership, saveGroups, saveMemberships } from "./saveMemberships";
import { type Details, savePeople } from "./savePeople";

/** Few enough that no statement, and no reading of its rows, keeps other requests waiting. */
const PEOPLE_AT_ONCE = 1_000;

interface Account extends Details {
  id: string;
  email: string;
  tenantId: string;
  standing: AccountStanding;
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
    const joined: Membership[] = [];
    let audited = 0;

    for (const chunk of chunks(list.people, PEOPLE_AT_ONCE)) {
      const people = chunk.map((person) => {
        const before = accounts.get(person.email);
        return { ...person, id: before?.id ?? randomUUID(), before };
      });
      await savePeople(tx, tenantId, people);
      const newPasswords = new Set(await savePasswords(tx, people));
      const signedOut = people.filter(({ id, before }) => before && newPasswords.has(id)).map(({ id }) => id);
      if (signedOut.length > 0) await revokeSignIns(tx, signedOut);
      const moves = await saveMemberships(tx, people, groups);
      for (const membership of moves.joined) joined.push(membership);

      const entries = entriesFor(people, { moves, groups, newPasswords });
      await recordBackOfficeEntries(tx, tenantId, entries);
      audited += entries.length;
    }

    const added = list.people.length - accounts.size;
    const updated = audited - added;
    return {
      changed: audited > 0,
      added,
      updated,
      unchanged: accounts.size - updated,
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
    const query = sql`
      select id, email, tenant_id as "tenantId", standing, display_name as name, role, timezone
      from users where email = any (${emails}::text[])`;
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
