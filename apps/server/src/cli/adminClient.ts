import http, { type IncomingMessage } from "node:http";
import https from "node:https";
import { Readable } from "node:stream";
import { json } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import type { ErrorReply } from "@companion/core/contracts/common";
import { ApiError, UsageError } from "../platform/errors";
import { whileWaiting } from "./output";

export interface AdminAddress {
  url: string;
  adminKey: string;
  /** With one, paths are below `/admin/tenants/<tenant>`; without, below `/admin`. */
  tenant?: string;
  dryRun?: boolean;
}

/** The back office's way to the server. It uses node:http, as fetch gives up on work that takes five minutes. */
export class AdminClient {
  constructor(private readonly address: AdminAddress) {}

  /** A stream is sent as bytes, anything else as JSON. A refusal is thrown as an ApiError. */
  async request<Reply>(method: string, path: string, body?: object): Promise<Reply> {
    const bytes = this.download(method, path, body);
    return whileWaiting(json(bytes) as Promise<Reply>).catch((error: unknown) => {
      if (!(error instanceof SyntaxError)) throw error;
      throw new UsageError(
        `${this.address.url} did not answer as a Learning Companion server does. Check the address.`,
      );
    });
  }

  /** The reply's bytes, as they come. */
  async *download(method: string, path: string, body?: object): AsyncGenerator<Buffer> {
    const reply = await this.open(method, path, body);
    try {
      yield* reply;
    } catch {
      throw new UsageError(`The answer from ${this.address.url} was cut short. See the server's log, and try again.`);
    }
  }

  private async open(method: string, path: string, body?: object): Promise<IncomingMessage> {
    const { url, adminKey, tenant, dryRun } = this.address;
    const target = new URL(`/admin${tenant === undefined ? "" : `/tenants/${encodeURIComponent(tenant)}`}${path}`, url);
    if (dryRun) target.searchParams.set("dryRun", "true");

    const reply = await new Promise<IncomingMessage>((resolve, reject) => {
      const request = (target.protocol === "https:" ? https : http).request(target, { method }, resolve);
      request.setHeader("authorization", `Bearer ${adminKey}`);
      request.on("error", (error) =>
        reject(new UsageError(`No answer from ${url} (${error.message}). Is the server running?`)),
      );
      if (body instanceof Readable)
        pipeline(body, request.setHeader("content-type", "application/octet-stream")).catch(reject);
      else if (body) {
        const bytes = Buffer.from(JSON.stringify(body));
        request.setHeader("content-type", "application/json").setHeader("content-length", bytes.length).end(bytes);
      } else request.end();
    });

    const status = reply.statusCode ?? 0;
    if (status < 300) return reply;
    const refusal = (await json(reply).catch(() => ({}))) as Partial<ErrorReply>;
    throw new ApiError(status, refusal.code ?? "refused", refusal.message ?? `${url} answered with status ${status}.`);
  }
}
