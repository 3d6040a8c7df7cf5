import { eq } from "drizzle-orm";
import { randomToken } from "../tokens";
import { onlyRow, type Db } from "./database";
import { secrets } from "./tables";

export async function keptSecret(db: Db, name: (typeof secrets.$inferSelect)["name"]): Promise<string> {
  await db.insert(secrets).values({ name, value: randomToken() }).onConflictDoNothing();
  return onlyRow(await db.select().from(secrets).where(eq(secrets.name, name))).value;
}
