import type { Assigned, AssignRequest } from "@companion/core/contracts/assigning";
import { ApiError } from "../../platform/errors";
import type { Admin } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { adminChange } from "../audit/adminChange";
import { dueRuleOf, seatsFor } from "./dueDates";
import { findAssignees } from "./findAssignees";
import { grant } from "./grant";
import { rememberForGroup } from "./groupAssignments";

export function assign(admin: Admin, request: AssignRequest, platform: Platform): Promise<Assigned> {
  return adminChange(admin, { action: "assign", details: request }, platform, async (tx) => {
    const now = platform.now();
    const { targets, groupIds, people } = await findAssignees(tx, admin.tenantId, request);
    const gone = people.find(({ named, active }) => named && !active);
    if (gone) throw new ApiError(409, "not_active", `${gone.email} is deactivated or removed, and cannot be assigned.`);

    const learners = people.filter(({ active }) => active);
    const seats = seatsFor(learners, request.due, now);
    const granted = await grant(tx, targets, seats, { now, dueRule: dueRuleOf(request.due) });
    for (const groupId of groupIds) {
      if (await rememberForGroup(tx, groupId, targets, request.due, now)) granted.changed = true;
    }
    return { ...granted, people: learners.length };
  });
}
