import { Option, type Command } from "commander";

/** Each file in commands/ exports one. It loads its heavy modules inside its action, so that `--help` is quick. */
export type AddCommand = (program: Command) => void;

export interface OutputOptions {
  json?: boolean;
}

export interface ServerOptions extends OutputOptions {
  url?: string;
  dryRun?: boolean;
}

export interface TenantOptions extends ServerOptions {
  tenant: string;
}

const groups = {
  tenant: "The companies on this server",
  people: "Staff and their accounts",
  questions: "Question banks",
  quiz: "Extra time, extra attempts and regrading",
  report: "Records, as CSV in which no cell runs as a formula",
  certificate: "Issued certificates",
} as const;

/** The parent of commands such as `people import`, shared by the files that add to it. */
export function commandGroup(program: Command, name: keyof typeof groups): Command {
  return program.commands.find((command) => command.name() === name) ?? program.command(name).description(groups[name]);
}

export interface Help {
  /** The name and arguments, such as "import <file>". */
  usage: string;
  summary: string;
  /** Paragraphs for the command's own `--help`, which the manual does not repeat. */
  rules?: string[];
  /** What follows "companion" on a real command line. */
  example: string;
}

export function localCommand(parent: Command, { usage, summary, rules = [], example }: Help): Command {
  return parent
    .command(usage)
    .summary(summary)
    .description([summary, ...rules].join("\n\n"))
    .option("--json", "print the result as JSON")
    .addHelpText("after", `\nExample:\n  companion ${example}`);
}

export function serverCommand(parent: Command, help: Help & { changesData: boolean }): Command {
  const command = localCommand(parent, help).option("--url <address>", "a server elsewhere, whose key is in ADMIN_KEY");
  return help.changesData ? command.option("--dry-run", "show what would change, and change nothing") : command;
}

export function tenantCommand(parent: Command, help: Help & { changesData: boolean }): Command {
  return serverCommand(parent, help).addOption(new Option("--tenant <key>", "the company").makeOptionMandatory());
}

/** The parser of an option that may be given several times. */
export function collect(value: string, earlier: string[] = []): string[] {
  return [...earlier, value];
}
