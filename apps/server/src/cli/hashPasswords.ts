import { availableParallelism } from "node:os";
import type { List } from "@companion/core/contracts/common";
import type { ImportedPassword } from "@companion/core/contracts/people";
import { hashPassword, isHashOf } from "../features/accounts/passwords";
import type { StaffMember } from "../formats/staff/readStaffList";
import { chunks } from "../platform/chunks";
import type { AdminClient } from "./adminClient";

/**
 * Hashes by email. A password that the last import gave keeps its hash, which tells the server that it is not new.
 * Each hash is slow on purpose, so a first password that many people share is worked on once.
 */
export async function hashPasswords(
  admin: AdminClient,
  people: StaffMember[],
  onProgress?: (text: string) => void,
): Promise<Map<string, string>> {
  const hashes = new Map<string, string>();
  const given = people.flatMap(({ email, password }) => (password ? [{ email, password }] : []));
  if (given.length === 0) return hashes;

  const { items } = await admin.request<List<ImportedPassword>>("GET", "/people/imported-passwords");
  const lastImported = new Map(items.map(({ email, passwordHash }) => [email, passwordHash]));
  const worked = new Map<string, Promise<string>>();
  async function hashOf(password: string, last = ""): Promise<string> {
    // Not `passwordMatches`, which keeps to two cores.
    return last && (await isHashOf(password, last)) ? last : hashPassword(password);
  }

  let reportedAt = Date.now();
  for (const batch of chunks(given, 16 * availableParallelism())) {
    await Promise.all(
      batch.map(async ({ email, password }) => {
        const last = lastImported.get(email);
        const job = `${last}\n${password}`;
        const hash = worked.get(job) ?? hashOf(password, last);
        worked.set(job, hash);
        hashes.set(email, await hash);
      }),
    );
    if (Date.now() - reportedAt < 5_000) continue;
    reportedAt = Date.now();
    onProgress?.(`Hashing passwords: ${hashes.size} of ${given.length}`);
  }
  return hashes;
}
