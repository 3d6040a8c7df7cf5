import path from "node:path";
import { limits } from "@companion/core/limits";
import { z } from "zod";
import { UsageError } from "./errors";

const origin = z
  .url({ protocol: /^https?$/, error: "Expected an address such as https://learn.example.com", abort: true })
  .refine((url) => new URL(url).pathname === "/", "Expected an address with no path")
  .transform((url) => new URL(url).origin);

const environment = z.object({
  PORT: z.coerce.number("Expected a port number").int().min(1).max(65_535).default(4000),
  HOST: z.string().default("127.0.0.1"),
  PUBLIC_URL: origin.optional(),
  CONTENT_URL: origin.optional(),
  DATA_DIR: z.string().default("data"),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "Expected postgres://user:password@host/database")
    .optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "Expected smtps://user:password@host:465" }).optional(),
  MAIL_FROM: z.string().optional(),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }).optional(),
  S3_REGION: z.string().default("us-east-1"),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  RATE_LIMIT: z.coerce.number("Expected requests a minute").int().positive().default(limits.requestsPerMinute),
  TRUST_PROXY: z.string().optional(),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
});
type Environment = z.infer<typeof environment>;

export interface S3Settings {
  bucket: string;
  endpoint: string | undefined;
  region: string;
  credentials: { accessKeyId: string; secretAccessKey: string };
}

export interface Settings {
  port: number;
  host: string;
  publicUrl: string;
  /** The second host name, from which alone packages are served. Null: a browser cannot run them. */
  contentUrl: string | null;
  dataDir: string;
  databaseUrl: string | undefined;
  smtpUrl: string | undefined;
  mailFrom: string;
  s3: S3Settings | undefined;
  rateLimit: number;
  trustProxy: string | undefined;
  logLevel: Environment["LOG_LEVEL"];
}

export function readSettings(variables: Record<string, string | undefined>): Settings {
  const parsed = environment.safeParse(Object.fromEntries(Object.entries(variables).filter(([, value]) => value)));
  if (!parsed.success) {
    throw new UsageError(parsed.error.issues.map((issue) => `${issue.path.join(".")}: ${issue.message}`).join("\n"));
  }
  const env = parsed.data;
  const publicUrl = env.PUBLIC_URL ?? `http://127.0.0.1:${env.PORT}`;
  return {
    port: env.PORT,
    host: env.HOST,
    publicUrl,
    contentUrl: contentUrlOf(env, new URL(publicUrl)),
    dataDir: path.resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM ?? `Learning Companion <no-reply@${new URL(publicUrl).hostname}>`,
    s3: s3SettingsOf(env),
    rateLimit: env.RATE_LIMIT,
    trustProxy: env.TRUST_PROXY,
    logLevel: env.LOG_LEVEL,
  };
}

function contentUrlOf(env: Environment, publicUrl: URL): string | null {
  if (!env.CONTENT_URL) return publicUrl.hostname === "127.0.0.1" ? `http://localhost:${env.PORT}` : null;
  if (new URL(env.CONTENT_URL).hostname === publicUrl.hostname) {
    throw new UsageError("CONTENT_URL: Use another host name than PUBLIC_URL's, or packages could read sign-ins.");
  }
  return env.CONTENT_URL;
}

function s3SettingsOf(env: Environment): S3Settings | undefined {
  const { S3_BUCKET: bucket, S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = env;
  if (!(bucket ?? accessKeyId ?? secretAccessKey ?? env.S3_ENDPOINT)) return undefined;
  if (!bucket || !accessKeyId || !secretAccessKey) {
    throw new UsageError("S3_BUCKET, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY are needed together.");
  }
  return { bucket, endpoint: env.S3_ENDPOINT, region: env.S3_REGION, credentials: { accessKeyId, secretAccessKey } };
}
