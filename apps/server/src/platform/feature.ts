import type { Role } from "@companion/core/contracts/accounts";
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import type { Platform } from "./platform";

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export type Routes = (app: App, platform: Platform) => void | Promise<void>;

/** Scheduled work. Every server runs it, so it claims its rows with `FOR UPDATE SKIP LOCKED`. */
export interface Sweep {
  name: string;
  /** A cron pattern, with seconds. */
  schedule: string;
  run(platform: Platform): Promise<void>;
}

export interface Feature {
  /** For signed-in people: `request.caller`. */
  routes?: Routes;
  /** Open to anyone. */
  publicRoutes?: Routes;
  /** Under `/admin`, for the admin key. A path with `/tenants/:tenant` has `request.admin`. */
  adminRoutes?: Routes;
  sweeps?: readonly Sweep[];
}

export interface Caller {
  id: string;
  tenantId: string;
  role: Role;
  displayName: string;
  timezone: string;
  /** Identifies this sign-in, among the person's devices. */
  tokenHash: string;
}

/** The administrator of one tenant, for one request. */
export interface Admin {
  tenantId: string;
  dryRun: boolean;
}

declare module "fastify" {
  interface FastifyRequest {
    caller: Caller;
    admin: Admin;
  }
}
