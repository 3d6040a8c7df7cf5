import { spawn, spawnSync, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { S3 } from "@aws-sdk/client-s3";
import { freePorts, scratchFolder } from "./scratch";

export const seaweedAbsent = Boolean(spawnSync("weed", ["version"]).error);

export interface S3Store {
  /** The server's settings for this store. */
  variables: Record<string, string>;
  stop(): Promise<void>;
  start(): Promise<void>;
  dispose(): Promise<void>;
}

/** A real S3-compatible store, SeaweedFS, on loopback alone. */
export async function startSeaweed(): Promise<S3Store> {
  const folder = scratchFolder();
  const services = ["s3", "master", "volume", "filer"].flatMap((name) => [`${name}.port`, `${name}.port.grpc`]);
  const ports = await freePorts(services.length);
  const endpoint = `http://127.0.0.1:${ports[0]}`;
  const credentials = { accessKeyId: "test-key", secretAccessKey: "test-secret" };
  const identity = {
    name: "test",
    actions: ["Admin"],
    credentials: [{ accessKey: "test-key", secretKey: "test-secret" }],
  };
  writeFileSync(path.join(folder, "s3.json"), JSON.stringify({ identities: [identity] }));
  const flags = {
    ip: "127.0.0.1",
    "ip.bind": "127.0.0.1",
    dir: ".",
    "s3.config": "s3.json",
    "s3.port.iceberg": 0,
    "s3.localSocket": "s3.sock",
    "filer.localSocket": "filer.sock",
    "master.telemetry": false,
    "master.volumeSizeLimitMB": 64,
    "volume.max": 32,
    "volume.preStopSeconds": 0,
    ...Object.fromEntries(services.map((service, index) => [service, ports[index]])),
  };
  const args = ["server", "-s3", ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`)];
  const s3 = new S3({
    endpoint,
    credentials,
    region: "us-east-1",
    forcePathStyle: true,
    maxAttempts: 1,
    defaultsMode: "standard",
  });
  let weed: ChildProcess;

  async function takesWrites(): Promise<boolean> {
    const probe = { Bucket: "files", Key: "probe" };
    await s3.createBucket(probe).catch(() => undefined);
    return s3
      .putObject({ ...probe, Body: "ready" })
      .then(() => s3.deleteObject(probe))
      .then(
        () => true,
        () => false,
      );
  }

  async function start(): Promise<void> {
    weed = spawn("weed", args, { cwd: folder, stdio: "ignore" });
    for (let tries = 0; !(await takesWrites()); tries++) {
      if (tries > 400 || weed.exitCode !== null) throw new Error("SeaweedFS did not start.");
      await sleep(200);
    }
  }

  async function stop(): Promise<void> {
    if (weed.exitCode === null && weed.signalCode === null && weed.kill("SIGKILL")) await once(weed, "close");
  }

  await start();
  return {
    variables: {
      S3_ENDPOINT: endpoint,
      S3_BUCKET: "files",
      S3_ACCESS_KEY_ID: "test-key",
      S3_SECRET_ACCESS_KEY: "test-secret",
    },
    start,
    stop,
    dispose: () => stop().then(() => rmSync(folder, { recursive: true, force: true })),
  };
}
