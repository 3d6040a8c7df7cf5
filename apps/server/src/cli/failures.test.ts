import { spawn } from "node:child_process";
import { once } from "node:events";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { createServer, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { companionBin, runCli } from "../testing/cli";
import { scratchFolder } from "../testing/scratch";

test.each([
  [["publish", "content"], "required option '--tenant <key>'"],
  [["tenant", "add", "--name", "Acme"], "missing required argument 'key'"],
  [["backup", "a.zip", "--fast"], "unknown option '--fast'"],
  [["pubish"], "unknown command 'pubish'"],
])("a slip in %j is JSON too, under --json", async (args, cause) => {
  const { exitCode, stdout, stderr } = await runCli([...args, "--json"]);
  expect([exitCode, JSON.parse(stdout)]).toEqual([1, { code: "usage", message: expect.stringContaining(cause) }]);
  expect(stderr).toContain(cause);
});

test("asking for help is no failure", async () => {
  expect(await runCli(["backup", "--help"])).toMatchObject({ exitCode: 0, stderr: "" });
});

test("nor is a reader that stops early", async () => {
  const command = spawn(process.execPath, [companionBin, "publish", "--help"]);
  command.stdout.destroy();
  expect(await once(command, "exit")).toEqual([0, null]);
});

async function runAgainst(answer: (reply: ServerResponse) => void, ...args: string[]) {
  const server = createServer((_, reply) => answer(reply)).listen(0, "127.0.0.1");
  onTestFinished(() => void server.close());
  await once(server, "listening");
  return runCli([...args, "--url", `http://127.0.0.1:${(server.address() as AddressInfo).port}`], { ADMIN_KEY: "key" });
}

const breakOff = (reply: ServerResponse) => reply.write("PK", () => reply.destroy());
const sendPage = (reply: ServerResponse) => reply.end("<h1>Sign in</h1>");

test.each([
  ["breaks off", breakOff, /^The answer from .* was cut short\..*\n$/],
  ["is a proxy's page", sendPage, /^The download is not a whole Learning Companion backup.*\n$/],
])("a backup that %s fails in one line, and leaves the last one alone", async (_, answer, message) => {
  const file = path.join(scratchFolder(), "backup.zip");
  writeFileSync(file, "the last one");
  expect(await runAgainst(answer, "backup", file)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(message),
  });
  expect([readdirSync(path.dirname(file)), readFileSync(file, "utf8")]).toEqual([["backup.zip"], "the last one"]);
});

test.each([
  [breakOff, /^.* was cut short\..*\n$/],
  [sendPage, /^.* Check the address\.\n$/],
])("so does any other command (%#)", async (answer, message) => {
  expect((await runAgainst(answer, "tenant", "add", "acme", "--name", "Acme")).stderr).toMatch(message);
});
