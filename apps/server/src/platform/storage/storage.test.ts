import { readdirSync, rmSync } from "node:fs";
import path from "node:path";
import { Readable } from "node:stream";
import { text } from "node:stream/consumers";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { scratchFolder } from "../../testing/scratch";
import { seaweedAbsent, startSeaweed, type S3Store } from "../../testing/seaweed";
import { createLog } from "../log";
import { readSettings } from "../settings";
import { openStorage } from "./openStorage";
import type { Storage } from "./storage";

const DATA_DIR = scratchFolder();
afterAll(() => rmSync(DATA_DIR, { recursive: true }));

const storageWith = async (variables = {}) =>
  (await openStorage(readSettings({ DATA_DIR, ...variables }), createLog("silent"))).storage;

async function keysUnder(storage: Storage, folder: string) {
  const keys = [];
  for await (const key of storage.list(folder)) keys.push(key);
  return keys.sort();
}

function behavesAsStorage(current: () => Storage) {
  test("what is put is read back, whole or by range", async () => {
    await current().put("a/letters", Readable.from([Buffer.from("abc"), Buffer.from("def")]), 6);
    expect(await text(await current().read("a/letters"))).toBe("abcdef");
    expect(await text(await current().read("a/letters", { start: 1, end: 3 }))).toBe("bcd");
    expect(await current().sizeOf("a/letters")).toBe(6);
  });

  test("a folder lists its own keys alone, and a removed key is gone", async () => {
    for (const key of ["b/1", "b/deep/2", "b/3", "bb/4"]) await current().put(key, new Uint8Array(), 0);
    await current().remove("b/3");
    expect(await keysUnder(current(), "b/")).toEqual(["b/1", "b/deep/2"]);
    expect(await current().sizeOf("b/3")).toBeNull();
    await expect(current().read("b/3")).rejects.toThrow();
  });

  test("a stream that breaks stores nothing", async () => {
    async function* breaking() {
      yield Buffer.from("half");
      throw new Error("cut");
    }
    await expect(current().put("c/partial", Readable.from(breaking()), 8)).rejects.toThrow();
    expect(await keysUnder(current(), "c/")).toEqual([]);
    expect(readdirSync(path.join(DATA_DIR, "scratch"))).toEqual([]);
  });
}

describe("on disk", async () => {
  const storage = await storageWith();
  behavesAsStorage(() => storage);

  test("no key leaves the store", async () => {
    await expect(storage.read("../admin.key")).rejects.toThrow("left its folder");
  });
});

describe.skipIf(seaweedAbsent)("on S3 (needs SeaweedFS's weed on PATH)", () => {
  let store: S3Store;
  let storage: Storage;
  beforeAll(async () => {
    store = await startSeaweed();
    storage = await storageWith(store.variables);
    return store.dispose;
  });
  behavesAsStorage(() => storage);

  test("an outage is a clear 503", async () => {
    await store.stop();
    await expect(storage.read("a/letters")).rejects.toMatchObject({ status: 503, code: "storage_unavailable" });
  });
});
