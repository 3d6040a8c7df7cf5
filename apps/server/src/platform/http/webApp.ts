import { existsSync } from "node:fs";
import fastifyStatic from "@fastify/static";
import { ApiError, notFound } from "../errors";
import type { App } from "../feature";
import type { Settings } from "../settings";
import { shippedFiles } from "../shippedFiles";

function contentSecurityPolicy({ publicUrl, contentUrl }: Settings): string {
  return [
    "default-src 'self'",
    "script-src 'self' 'wasm-unsafe-eval'",
    "style-src 'self' 'unsafe-inline'",
    "worker-src 'self' blob:",
    "font-src 'self' data:",
    "img-src 'self' data: blob:",
    "media-src 'self' blob:",
    `connect-src 'self' data: blob: ${publicUrl.replace("http", "ws")}`,
    `frame-src https: ${contentUrl ?? ""}`,
    "object-src 'none'",
    "base-uri 'self'",
    "frame-ancestors 'none'",
  ].join("; ");
}

function cachingOf(file: string): string {
  if (/[.-][0-9a-f]{32}\./.test(file)) return "max-age=31536000, immutable";
  // Browsers ask for the icon again at every change of screen, with or without a network.
  return file.includes("favicon.ico") ? "max-age=604800" : "no-cache";
}

/** The web build, under /app. Its screens have no files of their own, so they all get the one page. */
export async function serveWebApp(app: App, settings: Settings): Promise<void> {
  const policy = contentSecurityPolicy(settings);
  const contentHost = settings.contentUrl && new URL(settings.contentUrl).hostname;

  app.addHook("onRequest", async (request, reply) => {
    // Signing in on the packages' host would put the token within their reach.
    if (request.hostname === contentHost) return reply.redirect(settings.publicUrl + request.url);
    if (!existsSync(shippedFiles.webApp)) throw new ApiError(404, "not_built", "Build the web app: npm run build");
    void reply.header("content-security-policy", policy);
  });
  await app.register(fastifyStatic, {
    root: shippedFiles.webApp,
    redirect: true,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, file) => reply.setHeader("cache-control", cachingOf(file)),
  });
  app.setNotFoundHandler((request, reply) => {
    if (!request.headers.accept?.includes("text/html")) throw notFound("file");
    return reply.sendFile("index.html");
  });
}
