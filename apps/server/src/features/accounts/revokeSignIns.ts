import { and, inArray, ne } from "drizzle-orm";
import type { Tx } from "../../platform/database/database";
import { signIns } from "./tables";

/** Signs people out on every device, but for the one sign-in that may be spared. */
export async function revokeSignIns(tx: Tx, userIds: string[], sparedTokenHash = ""): Promise<void> {
  await tx.delete(signIns).where(and(inArray(signIns.userId, userIds), ne(signIns.tokenHash, sparedTokenHash)));
  tx.emit({ userIds, signal: { type: "signed_out" } });
}
