import { readSettings } from "../../platform/settings";
import { localCommand, type AddCommand, type ServerOptions } from "../command";
import { printResult, whileWaiting } from "../output";

export const restoreCommand: AddCommand = (program) => {
  localCommand(program, {
    usage: "restore <file>",
    summary: "Load a backup into the empty database and file store that the settings name, before starting the server",
    example: "restore companion-2027-01-31.zip",
  })
    .option("--dry-run", "check the whole backup, and keep nothing")
    .action(async (file: string, options: ServerOptions) => {
      const { restoreBackup } = await import("../../features/backup/restoreBackup");
      const restored = await whileWaiting(restoreBackup(file, readSettings(process.env), options.dryRun ?? false));
      printResult(
        options,
        restored,
        `Restored ${restored.rows} rows and ${restored.files} files, as of ${restored.createdAt}.`,
      );
    });
};
