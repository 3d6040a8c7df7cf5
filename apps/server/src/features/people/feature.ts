import { displayName, email, roles, timezone } from "@companion/core/contracts/accounts";
import { z } from "zod";
import type { Feature } from "../../platform/feature";
import { hashPassword } from "../accounts/passwords";
import { users } from "../accounts/tables";
import { adminChange } from "../audit/adminChange";

const person = z.object({
  email,
  name: displayName,
  role: z.enum(roles).optional(),
  timezone: timezone.optional(),
  password: z.string(),
});

export const peopleFeature: Feature = {
  adminRoutes(app, platform) {
    app.post(
      "/tenants/:tenant/people",
      { schema: { body: z.object({ people: z.array(person) }) } },
      ({ admin, body }) =>
        adminChange(admin, { action: "people.import", details: {} }, platform, async (tx) => {
          for (const { name, password, ...fields } of body.people) {
            const passwordHash = await hashPassword(password);
            await tx.insert(users).values({ ...fields, displayName: name, passwordHash, tenantId: admin.tenantId });
          }
          return { changed: body.people.length > 0 };
        }),
    );
  },
};
