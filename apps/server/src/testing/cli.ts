import { execFile } from "node:child_process";
import path from "node:path";
import { packageRootAbove } from "../platform/packageRoot";

export const repoRoot = packageRootAbove(process.cwd());
export const companionBin = path.join(repoRoot, "bin/companion.js");

export type Variables = Record<string, string | undefined>;

export interface CliRun {
  exitCode: number;
  stdout: string;
  stderr: string;
}

/** Only the given settings, so that a developer's own DATABASE_URL never reaches a test. */
export function environmentWith(variables: Variables): NodeJS.ProcessEnv {
  return { PATH: process.env.PATH, TMPDIR: process.env.TMPDIR, NODE_ENV: "production", ...variables };
}

export function runCli(args: string[], variables: Variables = {}): Promise<CliRun> {
  return new Promise((resolve) => {
    const options = { env: environmentWith(variables), maxBuffer: Infinity };
    execFile(process.execPath, [companionBin, ...args], options, (error, stdout, stderr) =>
      resolve({ exitCode: error ? Number(error.code ?? 1) : 0, stdout, stderr }),
    );
  });
}
