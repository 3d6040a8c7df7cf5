import type { Refusal } from "@companion/core/assignments/fileRules";
import { ApiError } from "../../platform/errors";

const STATUSES: Record<string, number> = { too_large: 413, past_due: 409, cannot_withdraw: 409 };

/** Throws the refusal that a rule gave, if it gave one. */
export function refuse(refusal: Refusal | null): void {
  if (refusal) throw new ApiError(STATUSES[refusal.code] ?? 400, refusal.code, refusal.message);
}
