import { stripVTControlCharacters } from "node:util";
import { Command, CommanderError } from "commander";
import { ApiError, UsageError } from "../platform/errors";
import { version } from "../platform/version";
import { commands } from "./commands";

const program = new Command("companion")
  .description("The Learning Companion server and its back office.")
  .version(version)
  .exitOverride()
  .showHelpAfterError("Add --help for the options and an example.");
for (const addCommand of commands) addCommand(program);

// A reader such as `head` may stop early, which is no fault.
process.stdout.on("error", (error: NodeJS.ErrnoException) => {
  if (error.code !== "EPIPE") throw error;
  process.exit();
});

function fail(code: string, message: string): void {
  if (process.argv.includes("--json")) console.log(JSON.stringify({ code, message }, null, 2));
  process.exitCode = 1;
}

try {
  await program.parseAsync();
} catch (error) {
  if (error instanceof CommanderError) {
    // Commander has printed it. It also ends --help and --version this way.
    const message = error.code === "commander.help" ? "Name a command." : error.message.replace(/^error: /, "");
    if (error.exitCode !== 0) fail("usage", message);
  } else if (
    error instanceof UsageError ||
    error instanceof ApiError ||
    (error instanceof Error && "syscall" in error)
  ) {
    // A system error, such as a missing file, says all that is needed. Anything else is our fault, and keeps its stack.
    console.error(stripVTControlCharacters(error.message));
    fail(error instanceof ApiError ? error.code : "failed", error.message);
  } else throw error;
}
