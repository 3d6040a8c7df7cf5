import { okReply } from "@companion/core/contracts/common";
import { sql } from "drizzle-orm";
import type { FastifyError } from "fastify";
import { features } from "./features";
import { requireAdminKey } from "./features/accounts/requireAdminKey";
import { checkBeforeRefusing, identifyCaller } from "./features/accounts/signedInRead";
import type { App, Feature } from "./platform/feature";
import { createHttpApp } from "./platform/http/createHttpApp";
import { serveWebApp } from "./platform/http/webApp";
import type { Platform } from "./platform/platform";

type Audience = Exclude<keyof Feature, "sweeps">;

export async function buildApp(platform: Platform, adminKey: string): Promise<App> {
  const app = await createHttpApp(platform);

  /** Each feature gets a scope of its own, so that its parsers and hooks reach no other. */
  function addRoutes(scope: App, audience: Audience, securityScheme?: string): void {
    scope.addHook("onRoute", (route) => {
      route.schema = { ...route.schema, security: securityScheme ? [{ [securityScheme]: [] }] : [] };
    });
    for (const { [audience]: routes } of features) {
      if (routes) void scope.register(async (own: App) => routes(own, platform));
    }
  }

  await app.register(async (scope: App) => {
    addRoutes(scope, "publicRoutes");
    scope.get("/health", { schema: { response: { 200: okReply } } }, async () => {
      await platform.db.execute(sql`select 1`);
      return { ok: true as const };
    });
  });

  await app.register(async (scope: App) => {
    scope.addHook("onRequest", async (request, reply) => {
      request.caller = await identifyCaller(request, platform);
      void reply.header("cache-control", "private, no-cache");
    });
    scope.addHook("onRequest", app.rateLimit());
    scope.setErrorHandler<FastifyError>((error, request) => checkBeforeRefusing(error, request, platform));
    addRoutes(scope, "routes", "token");
  });

  await app.register(
    async (scope: App) => {
      scope.addHook("onRequest", requireAdminKey(adminKey, platform));
      addRoutes(scope, "adminRoutes", "adminKey");
    },
    { prefix: "/admin" },
  );

  await app.register((scope: App) => serveWebApp(scope, platform.settings), { prefix: "/app" });
  app.get("/", { schema: { hide: true } }, (_request, reply) => reply.redirect("/app/"));
  app.get("/openapi.json", { schema: { hide: true } }, () => app.swagger());
  return app;
}
