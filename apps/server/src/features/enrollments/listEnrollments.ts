import { sql } from "drizzle-orm";
import type { Caller } from "../../platform/feature";
import { listJson } from "../../platform/http/writtenReplies";
import type { Platform } from "../../platform/platform";
import { signedInRead } from "../accounts/signedInRead";
import { cardRows, cardsJson, type CardRow } from "./cards";

// In no set order, since the app sorts for itself. Rows that nobody has written come the same way, so the ETag holds.
const allCards = signedInRead<object, CardRow>("all_cards", sql`select * from ${cardRows} card`);

export async function listEnrollments(caller: Caller, platform: Platform): Promise<Buffer> {
  return listJson(await cardsJson(platform.db, await allCards(caller, {}, platform)));
}
