import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { rename, rm, stat, writeFile } from "node:fs/promises";
import { dirname } from "node:path";
import { sizeInWords } from "../../formats/sizeInWords";
import { UsageError } from "../../platform/errors";
import { serverCommand, type AddCommand, type ServerOptions } from "../command";
import { connect } from "../connect";
import { printResult, whileWaiting } from "../output";

/** A backup that is cut short must never pass for a whole one, nor replace the last. */
async function download(file: string, options: ServerOptions): Promise<void> {
  const partial = `${file}.${randomUUID()}.partial`;
  try {
    await writeFile(partial, connect(options).download("GET", "/backup"), { mode: 0o600, flush: true });
    // A proxy can end a download early without saying so.
    const { openBackup } = await import("../../features/backup/backupReader");
    (await openBackup(partial, "The download")).close();
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}

export const backupCommand: AddCommand = (program) => {
  serverCommand(program, {
    usage: "backup <file>",
    summary: "Save every tenant's records and files from a running server into one zip",
    example: "backup companion-2027-01-31.zip",
    changesData: false,
  }).action(async (file: string, options: ServerOptions) => {
    if (!existsSync(dirname(file))) throw new UsageError(`${dirname(file)}: There is no such folder.`);
    if ((await stat(file).catch(() => null))?.isDirectory())
      throw new UsageError(`${file}: This is a folder. Name a file in it.`);
    await whileWaiting(download(file, options));
    const { size } = await stat(file);
    printResult(options, { file, bytes: size }, `Saved ${file} (${sizeInWords(size)}).`);
  });
};
