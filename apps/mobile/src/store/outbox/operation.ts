import type { ApiRequest } from "@/api/baseQuery";
import type { AppThunk } from "../types";

/** One kind of write that can wait for a connection. Sending it twice must change nothing. */
export interface Operation<Payload, Reply = unknown> {
  request(payload: Payload): ApiRequest;
  /** Unsent payloads with the same key are offered to `merge`. */
  mergeKey?(payload: Payload): string;
  /** One payload that does the work of both, or null to keep them apart. The default keeps the newer. */
  merge?(older: Payload, newer: Payload): Payload | null;
  /** Runs once the server has taken it, just before it leaves the Outbox. */
  onSent?(payload: Payload, reply: Reply): AppThunk;
  /** The tags to invalidate when the Outbox next falls quiet. */
  refreshes?(payload: Payload, reply: Reply): string[];
}
