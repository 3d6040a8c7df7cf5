import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { readFileSync, rmSync } from "node:fs";
import path from "node:path";
import { companionBin, environmentWith, runCli, type CliRun, type Variables } from "./cli";
import { newCompany, type Company, type ServerAddress } from "./company";
import { freePort, scratchFolder } from "./scratch";

export interface SpawnedServer extends ServerAddress {
  dataDir: string;
  pid(): number;
  isRunning(): boolean;
  /** All that it has printed so far. */
  output(): string;
  company(name?: string): Promise<Company>;
  cli(...args: string[]): Promise<CliRun>;
  /** Ends the process and keeps its data, for `start` to open again on the same port. */
  stop(signal?: NodeJS.Signals): Promise<void>;
  start(): Promise<void>;
  /** Ends the process and deletes its data. */
  dispose(): Promise<void>;
}

/** The built `companion serve`, in a process of its own. */
export async function spawnServer(variables: Variables = {}): Promise<SpawnedServer> {
  const dataDir = variables.DATA_DIR ?? scratchFolder();
  const env = {
    PORT: String(await freePort()),
    LOG_LEVEL: "error",
    RATE_LIMIT: "1000000",
    ...variables,
    DATA_DIR: dataDir,
  };
  let child: ChildProcess;
  let output = "";

  const isRunning = () => child.exitCode === null && child.signalCode === null;

  function start(): Promise<void> {
    child = spawn(process.execPath, [companionBin, "serve"], { env: environmentWith(env) });
    const earlier = output.length;
    return new Promise((resolve, reject) => {
      child.stdout!.on("data", (chunk) => (output += chunk));
      child.stderr!.on("data", (chunk) => (output += chunk).includes("Learning Companion is at", earlier) && resolve());
      child.once("close", () => reject(new Error(`The server ended: ${output.slice(earlier)}`)));
    });
  }

  async function stop(signal: NodeJS.Signals = "SIGTERM"): Promise<void> {
    if (isRunning() && child.kill(signal)) await once(child, "close");
  }

  await start();
  const address = {
    url: `http://127.0.0.1:${env.PORT}`,
    adminKey: readFileSync(path.join(dataDir, "admin.key"), "utf8"),
  };
  return {
    ...address,
    dataDir,
    isRunning,
    pid: () => child.pid!,
    output: () => output,
    company: (name) => newCompany(address, name),
    cli: (...args) => runCli(args, env),
    stop,
    start,
    dispose: () => stop("SIGKILL").then(() => rmSync(dataDir, { recursive: true, force: true })),
  };
}
