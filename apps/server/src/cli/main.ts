import { stripVTControlCharacters } from "node:util";
import { Command } from "commander";
import { ApiError, UsageError } from "../platform/errors";
import { version } from "../platform/version";
import { commands } from "./commands";

const program = new Command("companion")
  .description("The Learning Companion server and its back office.")
  .version(version)
  .showHelpAfterError("Add --help for the options and an example.");
for (const addCommand of commands) addCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  // A system error, such as a missing file, says all that is needed. Anything else is our fault, and keeps its stack.
  if (!(error instanceof UsageError || error instanceof ApiError || (error instanceof Error && "syscall" in error)))
    throw error;
  const code = error instanceof ApiError ? error.code : "failed";
  if (process.argv.includes("--json")) console.log(JSON.stringify({ code, message: error.message }, null, 2));
  console.error(stripVTControlCharacters(error.message));
  process.exitCode = 1;
}
