import type { StandingChange, StandingReport } from "@companion/core/contracts/people";
import { and, eq, inArray } from "drizzle-orm";
import { ApiError } from "../../platform/errors";
import type { Admin } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { revokeSignIns } from "../accounts/revokeSignIns";
import { groupMembers, users } from "../accounts/tables";
import { adminChange } from "../audit/adminChange";
import { assignToNewMembers } from "../enrollments/groupAssignments";
import { releaseSeats } from "../sessions/releaseSeats";

const actions = { active: "people.reactivate", deactivated: "people.deactivate", removed: "people.remove" };

export function changeStanding(
  admin: Admin,
  { emails, standing }: StandingChange,
  platform: Platform,
): Promise<StandingReport> {
  return adminChange(admin, { action: actions[standing], details: {} }, platform, async (tx) => {
    const people = await tx
      .select({ id: users.id, email: users.email, standing: users.standing })
      .from(users)
      .where(and(eq(users.tenantId, admin.tenantId), inArray(users.email, emails)));
    const unknown = emails.filter((email) => !people.some((person) => person.email === email));
    if (unknown.length > 0)
      throw new ApiError(404, "not_found", `Nobody in this tenant has the email ${unknown.join(" or ")}.`);

    const changing = people.filter((person) => person.standing !== standing);
    const ids = changing.map(({ id }) => id);
    if (ids.length === 0) return { changed: false, emails: [] };
    await tx.update(users).set({ standing }).where(inArray(users.id, ids));
    if (standing === "active") {
      // They get what their groups were assigned while they were away.
      await assignToNewMembers(
        tx,
        await tx.select().from(groupMembers).where(inArray(groupMembers.userId, ids)),
        platform.now(),
      );
    } else {
      // Deleted, not just refused, so that a lost phone stays signed out after a reactivation.
      await revokeSignIns(tx, ids);
      await releaseSeats(tx, ids, platform.now());
    }
    return { changed: true, emails: changing.map(({ email }) => email).sort() };
  });
}
