import type { AccountStanding, ImportReport, StandingReport } from "@companion/core/contracts/people";
import { describeFinding } from "../../formats/findings";
import { type AddCommand, type Help, collect, commandGroup, tenantCommand, type TenantOptions } from "../command";
import { connect } from "../connect";
import { encodingOption, type EncodingOptions } from "../encodingOption";
import { counted, printProgress, printResult } from "../output";

interface StandingCommand extends Pick<Help, "summary" | "rules"> {
  name: string;
  standing: AccountStanding;
  done: string;
}

const leaving =
  "Takes up to 1,000 people. They are signed out at once, their seats in coming sessions go to the waitlist, and they never count as overdue. Only `people reactivate` lets them back in.";

const standingCommands: StandingCommand[] = [
  {
    name: "deactivate",
    standing: "deactivated",
    summary: "Sign people out and keep them out; their records stay",
    rules: [leaving],
    done: "Deactivated",
  },
  {
    name: "remove",
    standing: "removed",
    summary: "Take people out of the company; their records stay",
    rules: [leaving, "At sign-in they are told that their account belongs to no company."],
    done: "Removed",
  },
  {
    name: "reactivate",
    standing: "active",
    summary: "Let deactivated or removed people sign in again",
    rules: ["They get what their groups were assigned meanwhile."],
    done: "Reactivated",
  },
];

export const peopleCommand: AddCommand = (program) => {
  const people = commandGroup(program, "people");

  tenantCommand(people, {
    usage: "import <file>",
    summary: "Add and update people and their groups from a CSV or XLSX staff list",
    rules: [
      "Import the list again whenever it changes. A column or person that is left out stays as it was, and a new email is a new person.",
      "Someone who joins a group gets its assignments, with as many days as its first members had. Someone who leaves one keeps their courses.",
      "A password is set, and its owner signed out, only when it differs from the one last imported. Each distinct one takes about 20 ms to hash on this machine, in a dry run too.",
    ],
    example: "people import staff.csv --tenant acme",
    changesData: true,
  })
    .addOption(encodingOption())
    .action(async (file: string, options: TenantOptions & EncodingOptions) => {
      const { importStaff } = await import("../importStaff");
      const report = await importStaff(connect(options), file, { ...options, onProgress: printProgress });
      const notes = report.notes.map((note) => `Note: ${describeFinding(note)}`);
      printResult(options, report, [...notes, ...describeImport(report)].join("\n"));
    });

  for (const { name, standing, done, ...help } of standingCommands) {
    tenantCommand(people, {
      usage: `${name} [emails...]`,
      ...help,
      example: `people ${name} ana@example.com --tenant acme`,
      changesData: true,
    })
      .option("--email <address>", "the same as naming the address; may be repeated", collect)
      .action(async (named: string[], options: TenantOptions & { email?: string[] }) => {
        const emails = [...named, ...(options.email ?? [])];
        const report = await connect(options).request<StandingReport>("PUT", "/people/standing", { emails, standing });
        printResult(options, report, report.changed ? `${done} ${report.emails.join(", ")}.` : "Nothing to change.");
      });
  }
};

function describeImport({
  added,
  updated,
  unchanged,
  inactive,
  groupsAdded,
  enrollmentsAdded,
}: ImportReport): string[] {
  return [
    `${counted(added, "person", "people")} added, ${updated.toLocaleString("en")} updated, ${unchanged.toLocaleString("en")} unchanged.`,
    groupsAdded > 0 && `${counted(groupsAdded, "group")} added.`,
    enrollmentsAdded > 0 && `${counted(enrollmentsAdded, "enrollment")} added for those who joined a group.`,
    inactive > 0 &&
      `${counted(inactive, "person", "people")} in the list still cannot sign in: see "people reactivate".`,
  ].filter((line) => line !== false);
}
