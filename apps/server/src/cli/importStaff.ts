import type { ImportReport, PeopleImport } from "@companion/core/contracts/people";
import { limits } from "@companion/core/limits";
import type { Finding } from "../formats/findings";
import { readStaffList } from "../formats/staff/readStaffList";
import type { AdminClient } from "./adminClient";
import { hashPasswords } from "./hashPasswords";
import { readNamedFile } from "./readNamedFile";
import { refuseIfFaulty } from "./refusal";

export async function importStaff(
  admin: AdminClient,
  file: string,
  { encoding, onProgress }: { encoding?: string; onProgress?: (text: string) => void } = {},
): Promise<ImportReport & { notes: Finding[] }> {
  const list = await readStaffList(await readNamedFile(file, limits.staffListBytes), file, encoding);
  refuseIfFaulty(list.faults, "Nobody was imported.");

  const hashes = await hashPasswords(admin, list.people, onProgress);
  const people = list.people.map(({ password, ...person }) => ({ ...person, passwordHash: hashes.get(person.email) }));
  const request: PeopleImport = { file, people };
  return { ...(await admin.request<ImportReport>("POST", "/people", request)), notes: list.notes };
}
