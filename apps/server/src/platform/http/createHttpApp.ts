import { limits } from "@companion/core/limits";
import rateLimit from "@fastify/rate-limit";
import swagger from "@fastify/swagger";
import fastify, { LogController, type FastifyBaseLogger } from "fastify";
import { jsonSchemaTransform, serializerCompiler, type ZodTypeProvider } from "fastify-type-provider-zod";
import helmet from "helmet";
import { ApiError, notFound } from "../errors";
import type { App } from "../feature";
import type { Platform } from "../platform";
import { version } from "../version";
import { replyWithError } from "./errorReplies";
import { validateRequest } from "./validation";

/** Fastify with what every route shares: validation, errors, headers, logs and the OpenAPI document. */
export async function createHttpApp({ settings, log }: Platform): Promise<App> {
  const app = fastify({
    loggerInstance: log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: limits.requestBytes,
    trustProxy: settings.trustProxy ?? false,
    routerOptions: { maxParamLength: 1024 },
    frameworkErrors: replyWithError,
    // Requests that arrive during a shutdown are served, as Fastify's own refusal lacks our error shape.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  // Scripts often call every route with this type, even those that take no body.
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser("application/json", { parseAs: "string" }, (request, body: string, done) =>
    body === "" ? done(null) : parseJson(request, body, done),
  );
  app.setValidatorCompiler(validateRequest);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw notFound("address");
  });
  app.decorateRequest("caller");
  app.decorateRequest("admin");

  app.addHook("onResponse", ({ method, routeOptions, caller, ip }, { statusCode: status, elapsedTime }, done) => {
    log.info({ method, route: routeOptions.url, status, ms: Math.round(elapsedTime), user: caller?.id, ip }, "Request");
    done();
  });

  // Made once, where Helmet's Fastify plugin would make it for every request.
  const setSecurityHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: "'none'", styleSrc: "'unsafe-inline'", imgSrc: "data:", frameAncestors: "'none'" },
    },
    // These speak only to Flash, Internet Explorer and filters that browsers have dropped.
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
    xDnsPrefetchControl: false,
    strictTransportSecurity: settings.publicUrl.startsWith("https:") && { includeSubDomains: false },
  });
  app.addHook("onRequest", (request, reply, done) => setSecurityHeaders(request.raw, reply.raw, () => done()));
  await app.register(rateLimit, {
    global: false,
    max: settings.rateLimit,
    timeWindow: "1 minute",
    cache: 50_000,
    addHeadersOnExceeding: { "x-ratelimit-limit": false, "x-ratelimit-remaining": false, "x-ratelimit-reset": false },
    keyGenerator: (request) => request.caller?.id ?? request.ip,
    errorResponseBuilder: (_request, { max }) =>
      new ApiError(429, "rate_limited", `Too many requests: the limit is ${max} a minute. Try again shortly.`),
  });
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Learning Companion", version },
      components: {
        securitySchemes: { token: { type: "http", scheme: "bearer" }, adminKey: { type: "http", scheme: "bearer" } },
      },
    },
    transform: jsonSchemaTransform,
  });
  return app;
}
