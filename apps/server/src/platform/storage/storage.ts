import type { Readable } from "node:stream";

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Where files live. Keys are ours, with `/` between their parts, and never leave the store's root. */
export interface Storage {
  /** All or nothing, and durable once it resolves. */
  put(key: string, content: Readable | Uint8Array, size: number): Promise<void>;
  /** Rejects when there is no such key. */
  read(key: string, range?: ByteRange): Promise<Readable>;
  /** Null when there is no such key. */
  sizeOf(key: string): Promise<number | null>;
  remove(key: string): Promise<void>;
  /** Every key under a folder such as `packages/abc/`, or under `""`. */
  list(folder: string): AsyncIterable<string>;
}
