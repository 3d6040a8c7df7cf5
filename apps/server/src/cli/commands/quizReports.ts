import type { QuestionRow, QuizReportQuery, ResultRow } from "@companion/core/contracts/quizAdmin";
import type { Command } from "commander";
import type { Cell } from "../../platform/csv";
import { commandGroup, tenantCommand, type AddCommand, type TenantOptions } from "../command";
import { printReport, type ReportColumns } from "../printReport";

interface QuizReport<Row> {
  name: string;
  summary: string;
  columns: ReportColumns<Row>;
}

const yesOrNo = (truth: boolean | null): Cell => (truth === null ? null : truth ? "yes" : "no");
const points = (score: number | null): Cell => score && Number(score.toFixed(4));

const results: QuizReport<ResultRow> = {
  name: "results",
  summary: "Every attempt at a course's quizzes",
  columns: {
    Email: (row) => row.email,
    Name: (row) => row.name,
    Account: (row) => row.account,
    Quiz: (row) => row.quiz,
    Attempt: (row) => row.attempt,
    Status: (row) => row.status.replace("_", " "),
    Started: (row) => row.startedAt,
    Submitted: (row) => row.submittedAt,
    Score: (row) => points(row.score),
    Total: (row) => points(row.total),
    Percent: (row) => row.percent,
    Passed: (row) => yesOrNo(row.passed),
    Counts: (row) => yesOrNo(row.counts),
    "Timed out": (row) => yesOrNo(row.timedOut),
  },
};

const questions: QuizReport<QuestionRow> = {
  name: "questions",
  summary: "How often each question is answered rightly, in the attempts that count",
  columns: {
    Quiz: (row) => row.quiz,
    Number: (row) => row.number,
    Name: (row) => row.name,
    Type: (row) => row.type,
    Prompt: (row) => row.prompt,
    Asked: (row) => row.asked,
    Correct: (row) => row.correct,
    "Partly correct": (row) => row.partial,
    Incorrect: (row) => row.incorrect,
    Unanswered: (row) => row.unanswered,
    "Awaiting grading": (row) => row.awaitingGrading,
    "Success percent": (row) => row.successPercent,
    "Points percent": (row) => row.pointsPercent,
  },
};

function addReport<Row>(program: Command, { name, summary, columns }: QuizReport<Row>): void {
  const example = `report ${name} --tenant acme --course fire-safety > ${name}.csv`;
  tenantCommand(commandGroup(program, "report"), { usage: name, summary, example, changesData: false })
    .requiredOption("--course <key>", "the course")
    .option("--quiz <key>", "only this quiz lesson")
    .action((options: TenantOptions & QuizReportQuery) =>
      printReport(options, {
        path: `/reports/${name}`,
        query: { course: options.course, quiz: options.quiz },
        columns,
      }),
    );
}

export const quizReportsCommand: AddCommand = (program) => {
  addReport(program, results);
  addReport(program, questions);
};
