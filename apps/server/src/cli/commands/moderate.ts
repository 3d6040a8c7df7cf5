import type { List } from "@companion/core/contracts/common";
import type { Moderated, Moderation, ReportedItem } from "@companion/core/contracts/community";
import { Option } from "commander";
import { tenantCommand, type AddCommand, type TenantOptions } from "../command";
import { connect } from "../connect";
import { printResult } from "../output";

/** Learners wrote this, so it may not start a line of its own or move the cursor. */
const quoted = (text: string): string => `"${text.replace(/\p{Cc}+/gu, " ")}"`;

function describe({ id, kind, authorEmail, postTitle, body, reports }: ReportedItem): string {
  return [
    `${id}  ${kind} by ${authorEmail}, in ${quoted(postTitle)}`,
    `  ${quoted(body)}`,
    ...reports.map(({ reporterEmail, reason }) => `  Reported by ${reporterEmail}${reason && `: ${quoted(reason)}`}`),
  ].join("\n");
}

async function listReported(options: TenantOptions): Promise<void> {
  const reported = await connect(options).request<List<ReportedItem>>("GET", "/moderation");
  printResult(options, reported, reported.items.map(describe).join("\n\n") || "Nothing is reported.");
}

async function decide(options: TenantOptions, id: string, verdict: Moderation["verdict"]): Promise<void> {
  const outcome = await connect(options).request<Moderated>("POST", `/moderation/${encodeURIComponent(id)}`, {
    verdict,
  });
  const done = { remove: `Removed the ${outcome.kind}.`, dismiss: `Kept the ${outcome.kind} and cleared its reports.` };
  printResult(options, outcome, outcome.changed ? done[verdict] : "Nothing to change.");
}

export const moderateCommand: AddCommand = (program) => {
  tenantCommand(program, {
    usage: "moderate",
    summary: "List reported posts and comments, or decide on one",
    rules: ["What is reported stays visible until you remove it."],
    example: "moderate --tenant acme --remove 0b9c1f6e-5d53-4a57-9a3e-6f1d2c7b8a40",
    changesData: true,
  })
    .option("--remove <id>", "delete this post or comment")
    .addOption(new Option("--dismiss <id>", "keep it, and clear its reports").conflicts("remove"))
    .action((options: TenantOptions & { remove?: string; dismiss?: string }) => {
      if (options.remove !== undefined) return decide(options, options.remove, "remove");
      if (options.dismiss !== undefined) return decide(options, options.dismiss, "dismiss");
      return listReported(options);
    });
};
