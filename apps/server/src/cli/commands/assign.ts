import type { Assigned, DueDate } from "@companion/core/contracts/assigning";
import { DAY_MS } from "@companion/core/time/zones";
import { Option } from "commander";
import { DateError, readDayOrMoment, readDays } from "../../formats/dates";
import { UsageError } from "../../platform/errors";
import { assigneesOf, withAssigneeOptions, type AssigneeOptions } from "../assignees";
import { tenantCommand, type AddCommand } from "../command";
import { connect } from "../connect";
import { printProgress, printResult } from "../output";

type AssignOptions = AssigneeOptions & { due?: string; dueIn?: string };

function dueDateOf({ due, dueIn }: AssignOptions): DueDate | undefined {
  try {
    if (dueIn !== undefined) return { inDays: readDays(dueIn) };
    if (due === undefined) return undefined;
    const when = readDayOrMoment(due);
    return "day" in when ? when : { at: when.at.toISOString() };
  } catch (error) {
    throw error instanceof DateError
      ? new UsageError(`${due === undefined ? "--due-in" : "--due"}: ${error.message}`)
      : error;
  }
}

/** A day has ended everywhere 36 hours after it began in UTC. */
function hasPassed(due: DueDate | undefined): boolean {
  if (!due || "inDays" in due) return false;
  return ("at" in due ? Date.parse(due.at) : Date.parse(due.day) + 1.5 * DAY_MS) < Date.now();
}

export const assignCommand: AddCommand = (program) => {
  const command = tenantCommand(program, {
    usage: "assign",
    summary: "Assign courses or learning paths to people or groups",
    rules: [
      "A due day ends at 23:59:59 in the time zone that each learner has now. A path enrolls in all its courses, each with the path's due date.",
      "Someone already enrolled keeps their progress and, if unfinished, takes the new due date. The same command again changes nothing, even --due-in 30d a week later: to extend a date, give a different one.",
    ],
    example: "assign --tenant acme --course fire-safety --group Warehouse --due 2027-03-31",
    changesData: true,
  });
  withAssigneeOptions(command)
    .option("--due <date>", "due at the end of this day, in each learner's time zone")
    .addOption(new Option("--due-in <days>", "due this long from today, such as 30d or 2w").conflicts("due"))
    .action(async (options: AssignOptions) => {
      const request = { ...assigneesOf(options), due: dueDateOf(options) };
      const result = await connect(options).request<Assigned>("POST", "/assign", request);
      if (hasPassed(request.due))
        printProgress(`Note: ${options.due} has passed, so unfinished work is overdue at once.`);
      const figures = `People: ${result.people}. New enrollments: ${result.added}. Updated: ${result.updated}.`;
      printResult(
        options,
        result,
        `${result.changed ? "Assigned." : "Already assigned: nothing to change."} ${figures}`,
      );
    });
};
