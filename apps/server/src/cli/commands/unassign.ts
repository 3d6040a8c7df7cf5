import type { Unassigned } from "@companion/core/contracts/assigning";
import { assigneesOf, withAssigneeOptions, type AssigneeOptions } from "../assignees";
import { tenantCommand, type AddCommand } from "../command";
import { connect } from "../connect";
import { printResult } from "../output";

export const unassignCommand: AddCommand = (program) => {
  const command = tenantCommand(program, {
    usage: "unassign",
    summary: "Withdraw unfinished enrollments, and keep their records",
    rules: [
      "A group's later members no longer get the course. It stays if one of the learner's paths needs it or, with --group, if another of their groups is assigned it.",
    ],
    example: "unassign --tenant acme --course fire-safety --group Warehouse",
    changesData: true,
  });
  withAssigneeOptions(command).action(async (options: AssigneeOptions) => {
    const result = await connect(options).request<Unassigned>("POST", "/unassign", assigneesOf(options));
    const lines = [
      `${result.changed ? "Unassigned." : "Nothing to change."} People: ${result.people}. Withdrawn: ${result.withdrawn}.`,
      ...(result.kept > 0 ? [`Kept, as a path or another assignment still requires them: ${result.kept}.`] : []),
    ];
    printResult(options, result, lines.join("\n"));
  });
};
