import type { ProgressReportRow } from "@companion/core/contracts/progressReport";
import { dayIn, type Day } from "@companion/core/time/zones";
import { UsageError } from "../../platform/errors";
import { commandGroup, tenantCommand, type AddCommand, type TenantOptions } from "../command";
import { printReport, type ReportColumns } from "../printReport";

const statusWords = {
  not_started: "Not started",
  in_progress: "In progress",
  out_of_attempts: "Out of attempts",
  awaiting_grading: "Awaiting grading",
  completed: "Completed",
  withdrawn: "Withdrawn",
};

/** By the learner's own calendar, so that the report and their phone name the same day. */
function dayOf(field: "enrolledAt" | "dueAt" | "completedAt"): (row: ProgressReportRow) => Day | null {
  return ({ [field]: moment, timezone }) => (moment === null ? null : dayIn(Date.parse(moment), timezone));
}

const columns: ReportColumns<ProgressReportRow> = {
  Email: (row) => row.email,
  Name: (row) => row.name,
  Account: (row) => row.account,
  Course: (row) => row.course,
  "Course title": (row) => row.courseTitle,
  Status: ({ status, standing }) => statusWords[status === "in_progress" ? (standing ?? status) : status],
  Percent: (row) => row.percent,
  Source: (row) => row.source,
  Assigned: dayOf("enrolledAt"),
  Due: dayOf("dueAt"),
  Overdue: (row) => (row.overdue ? "yes" : "no"),
  Completed: dayOf("completedAt"),
  "Best score": (row) => row.bestScore,
  Attempts: (row) => row.attempts,
  Certificate: (row) => row.certificateCode,
};

const rules = [
  "A row for each enrollment, withdrawn ones included. Days are in the learner's time zone, and --json gives exact moments.",
  "With several quizzes in a course, Best score is the mean of those that have one, and Attempts is their sum.",
];

export const reportProgressCommand: AddCommand = (program) => {
  tenantCommand(commandGroup(program, "report"), {
    usage: "progress",
    summary: "Each person's status, dates, best score and attempts in each course",
    rules,
    example: "report progress --tenant acme --course fire-safety > progress.csv",
    changesData: false,
  })
    .option("--course <key>", "only this course")
    .option("--group <name>", "only this group's members")
    .action((options: TenantOptions & { course?: string; group?: string }) =>
      printReport(options, {
        path: "/reports/progress",
        query: { course: options.course, group: options.group },
        columns,
      }),
    );

  tenantCommand(commandGroup(program, "people"), {
    usage: "transcript [email]",
    summary: "One person's record in every course, also after they have left",
    rules,
    example: "people transcript ana@example.com --tenant acme > ana.csv",
    changesData: false,
  })
    .option("--email <address>", "the same as naming the address")
    .action((named: string | undefined, options: TenantOptions & { email?: string }) => {
      const email = named ?? options.email;
      if (!email) throw new UsageError("Name the person by their email.");
      return printReport(options, { path: "/reports/progress", query: { email }, columns });
    });
};
