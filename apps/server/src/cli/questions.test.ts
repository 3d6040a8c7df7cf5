import { writeFileSync } from "node:fs";
import path from "node:path";
import { limits } from "@companion/core/limits";
import iconv from "iconv-lite";
import { expect, test } from "vitest";
import { runCli } from "../testing/cli";
import { scratchFolder } from "../testing/scratch";

function check(name: string, text: string | Buffer, ...options: string[]) {
  const file = path.join(scratchFolder(), name);
  writeFileSync(file, text);
  return runCli(["questions", "check", file, ...options]);
}

const BANK = "Hot? {T}\n\n::Year::When? {#1822}";

test("a readable bank passes the check with no server, even when a question is skipped", async () => {
  const { exitCode, stdout } = await check("bank.gift", BANK, "--json");
  expect(exitCode).toBe(0);
  expect(JSON.parse(stdout)).toEqual({
    questions: [{ type: "true_false", prompt: "Hot?", points: 1, correct: true }],
    skipped: [{ line: 3, reason: '"Year": The question type "numerical" is not supported.' }],
    notes: [],
  });
});

test("the report gives each remark's file and line, then the counts", async () => {
  const { stdout } = await check("bank.gift", BANK);
  expect(stdout).toMatch(/bank\.gift:3: skipped: .*\nQuestions: 1 \(1 true_false\)\. Skipped: 1\. Notes: 0\./);
});

test("an unreadable file fails with its name, line and cause", async () => {
  const { exitCode, stderr } = await check("bank.csv", "who,what\na,b");
  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/bank\.csv:1: No header row/);
});

test("a bank past 50 MB is refused by its size", async () => {
  const { stderr } = await check("bank.gift", Buffer.alloc(limits.questionBankBytes + 1));
  expect(stderr).toContain("the limit of 50 MB");
});

test("a missing file is named", async () => {
  expect(await runCli(["questions", "check", "gone.gift"])).toMatchObject({
    exitCode: 1,
    stderr: "gone.gift: There is no such file.\n",
  });
});

test("--encoding takes the names that people know, and refuses others", async () => {
  const bank = iconv.encode("Dvořák? {T}", "cp1250");
  expect((await check("bank.gift", bank)).stderr).toMatch(/bank\.gift:1: The file is not UTF-8/);
  expect((await check("bank.gift", bank, "--encoding", "Windows-1250", "--json")).stdout).toContain("Dvořák?");
  expect((await check("bank.gift", bank, "--encoding", "czech")).stderr).toContain("such as windows-1250");
});
