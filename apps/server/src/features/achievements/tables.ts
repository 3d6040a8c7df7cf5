import { achievementCodes } from "@companion/core/contracts/achievements";
import { pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { instant, primaryId } from "../../platform/database/columns";
import { users } from "../accounts/tables";

export const achievements = pgTable(
  "achievements",
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    code: text({ enum: achievementCodes }).notNull(),
    earnedAt: instant().notNull(),
  },
  (table) => [unique().on(table.userId, table.code)],
);
