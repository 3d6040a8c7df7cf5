import type { AuditEntry } from "../audit/recordAudit";
import type { Groups, Membership, Moves } from "./saveMemberships";
import { DETAILS, detailsOf, type ListedPerson } from "./savePeople";

interface Saved {
  moves: Moves;
  groups: Groups;
  /** The ids of those who got one. */
  newPasswords: ReadonlySet<string>;
}

/** An entry for each person who was added or changed. It says that a password was set, and never what to. */
export function entriesFor(
  people: ListedPerson[],
  { moves, groups, newPasswords }: Saved,
): Pick<AuditEntry, "action" | "details">[] {
  const [joined, left] = [groupNamesByPerson(moves.joined, groups), groupNamesByPerson(moves.left, groups)];
  return people.flatMap((person) => {
    const { id, email, before } = person;
    const after = detailsOf(person);
    const more = { joined: joined.get(id), left: left.get(id), passwordSet: newPasswords.has(id) || undefined };
    if (!before) return { action: "person.add", details: { email, ...after, ...more } };

    const differing = DETAILS.filter((field) => before[field] !== after[field]);
    if (differing.length === 0 && !Object.values(more).some(Boolean)) return [];
    const changes = Object.fromEntries(differing.map((field) => [field, { from: before[field], to: after[field] }]));
    return { action: "person.change", details: { email, ...changes, ...more } };
  });
}

function groupNamesByPerson(memberships: Membership[], { names }: Groups): Map<string, string[]> {
  const byPerson = new Map<string, string[]>();
  for (const { userId, groupId } of memberships) {
    const known = byPerson.get(userId) ?? [];
    known.push(names.get(groupId) ?? groupId);
    byPerson.set(userId, known);
  }
  return byPerson;
}
