import { lte } from "drizzle-orm";
import type { Sweep } from "../../platform/feature";
import { magicLinks, signIns, signInTries } from "./tables";

export const forgetExpired: Sweep = {
  name: "expired sign-ins",
  schedule: "0 43 * * * *",
  async run({ db, now }) {
    for (const table of [signIns, magicLinks, signInTries]) {
      await db.delete(table).where(lte(table.expiresAt, now().toISOString()));
    }
  },
};
