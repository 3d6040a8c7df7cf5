import { achievementRules } from "@companion/core/achievements/achievements";
import { recentWeeks, totalSeconds } from "@companion/core/achievements/weeks";
import { achievementCodes, type Effort } from "@companion/core/contracts/achievements";
import { dayIn } from "@companion/core/time/zones";
import { eq, sql } from "drizzle-orm";
import { prepared } from "../../platform/database/database";
import type { Caller } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { learningHistory } from "./learningHistory";
import { achievements } from "./tables";

const achievementsOf = prepared((db) =>
  db
    .select()
    .from(achievements)
    .where(eq(achievements.userId, sql.placeholder("userId")))
    .prepare("achievements_of"),
);

/**
 * Achievements follow from records that are never deleted, so they are stored here, dated by those records,
 * and finishing a lesson pays nothing for them.
 */
export async function showEffort(caller: Caller, { db, now }: Platform): Promise<Effort> {
  const userId = caller.id;
  const history = await learningHistory(caller, db);
  let held = await achievementsOf(db).execute({ userId });

  // What a day of learning earns is dated at its end, which for today is still to come.
  const latest = now().toISOString();
  const fresh = achievementCodes
    .filter((code) => !held.some((achievement) => achievement.code === code))
    .flatMap((code) => {
      const earnedAt = achievementRules[code].earnedAt(history);
      return earnedAt ? { userId, code, earnedAt: earnedAt < latest ? earnedAt : latest } : [];
    });
  if (fresh.length > 0) {
    await db.insert(achievements).values(fresh).onConflictDoNothing();
    held = await achievementsOf(db).execute({ userId });
  }

  return {
    timeSpentSec: totalSeconds(history.days),
    weeks: recentWeeks(history.days, dayIn(now(), caller.timezone)),
    achievements: held,
  };
}
