// Installs the package as a company would, into an empty folder, and uses it with nothing of the clone.
import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync, mkdirSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { promisify } from "node:util";
import { ApiClient } from "@companion/server/testing/apiClient";
import { environmentWith, repoRoot } from "@companion/server/testing/cli";
import { signIn } from "@companion/server/testing/company";
import { freePort, scratchFolder } from "@companion/server/testing/scratch";
import { afterAll, expect, test, vi } from "vitest";

const scratch = scratchFolder();
afterAll(() => rmSync(scratch, { recursive: true, force: true }));

// This test runs under npm, whose own variables would point an inner npm back at the clone.
const outsideNpm = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^(npm_|NODE_ENV|VITEST)/.test(name)),
);

async function npm(cwd: string, ...args: string[]) {
  return (await promisify(execFile)("npm", args, { cwd, env: outsideNpm, maxBuffer: Infinity })).stdout;
}

async function tarball() {
  const printed = await npm(repoRoot, "pack", "--silent", "--pack-destination", scratch);
  return path.join(scratch, printed.trim().split("\n").at(-1)!);
}

/** Runs an installed command that serves, until `use` is done with it. */
async function whileRunning(folder: string, command: string, use: (url: string, printed: any) => Promise<void>) {
  const env = environmentWith({ PORT: String(await freePort()), LOG_LEVEL: "silent" });
  const child = spawn("node_modules/.bin/companion", [command, "--json"], {
    cwd: folder,
    env,
    stdio: ["ignore", "pipe", "inherit"],
  });
  let stdout = "";
  child.stdout.on("data", (chunk) => (stdout += chunk));
  try {
    const printed = await vi.waitFor(() => JSON.parse(stdout), 180_000);
    await use(`http://127.0.0.1:${env.PORT}`, printed);
  } finally {
    if (child.kill()) await once(child, "close");
  }
}

async function expectWebApp(url: string) {
  const page = await new ApiClient(url).send("GET", "/app/courses", undefined, { accept: "text/html" });
  const script = await fetch(url + /<script src="([^"]+)"/.exec(page.text)![1]);
  expect([script.status, script.headers.get("content-encoding")]).toEqual([200, "gzip"]);
}

test.each([
  ["a tarball", tarball],
  ["a git URL", async () => `git+${pathToFileURL(repoRoot)}`],
])("installed from %s, serve and demo work", async (source, locate) => {
  const folder = path.join(scratch, source.replaceAll(" ", "-"));
  mkdirSync(folder);
  writeFileSync(path.join(folder, "package.json"), "{}");
  await npm(folder, "install", await locate());
  expect(existsSync(path.join(folder, "node_modules/expo"))).toBe(false);

  let demoAccount = { email: "", password: "" };
  await whileRunning(folder, "demo", async (url, { signIns }) => {
    demoAccount = signIns[0];
    const learner = await signIn({ url }, demoAccount.email, demoAccount.password);
    expect((await learner.get("/enrollments")).items.length).toBeGreaterThan(5);
    await vi.waitFor(async () => {
      const [{ pdfKey }] = (await learner.get("/certificates")).items;
      const pdf = await fetch(new URL((await learner.get(`/files/${pdfKey}`)).url, url));
      expect(await pdf.text()).toMatch(/^%PDF/);
    }, 30_000);
    await expectWebApp(url);
  });

  await whileRunning(folder, "serve", async (url) => {
    await expectWebApp(url);
    await expect(signIn({ url }, demoAccount.email, demoAccount.password)).rejects.toThrow("invalid_credentials");
  });
});
