import { z } from "zod";
import { displayName } from "./accounts";

export const tenantKey = z
  .string()
  .toLowerCase()
  .regex(/^[a-z0-9][a-z0-9_-]{0,62}$/, "Use letters, digits, - and _, such as acme");

export const newTenant = z.object({ key: tenantKey, name: displayName });
export type NewTenant = z.infer<typeof newTenant>;

export const addedTenant = z.object({ id: z.string(), key: z.string(), name: z.string(), changed: z.boolean() });
export type AddedTenant = z.infer<typeof addedTenant>;

export const dryRunQuery = z.object({ dryRun: z.stringbool().default(false) });
