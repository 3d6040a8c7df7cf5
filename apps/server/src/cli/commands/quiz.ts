import type {
  ExtraAttemptOutcome,
  ExtraTimeOutcome,
  QuizAddress,
  RegradeOutcome,
  Verdict,
} from "@companion/core/contracts/quizAdmin";
import { InvalidArgumentError, type Command } from "commander";
import { commandGroup, tenantCommand, type AddCommand, type Help, type TenantOptions } from "../command";
import { connect } from "../connect";
import { printResult } from "../output";

type QuizOptions = TenantOptions & QuizAddress;
type LearnerOptions = QuizOptions & { email: string };

function wholeNumber(text: string): number {
  if (!/^\d+$/.test(text)) throw new InvalidArgumentError("Expected a whole number.");
  return Number(text);
}

function addQuizCommand(program: Command, help: Omit<Help, "example">, moreOptions: string): Command {
  const example = `quiz ${help.usage} --tenant acme --course fire-safety --quiz check ${moreOptions}`;
  return tenantCommand(commandGroup(program, "quiz"), { ...help, example, changesData: true })
    .requiredOption("--course <key>", "the course")
    .requiredOption("--quiz <key>", "the quiz lesson's key in course.yaml");
}

async function giveExtraTime(options: LearnerOptions & { minutes: number }): Promise<void> {
  const { course, quiz, email, minutes } = options;
  const body = { course, quiz, email, minutes };
  const outcome = await connect(options).request<ExtraTimeOutcome>("POST", "/quizzes/extra-time", body);
  const limit = `${Number((outcome.timeLimitSec / 60).toFixed(1))} min`;
  const open = outcome.deadlineAt ? ` Their open attempt ends at ${outcome.deadlineAt}.` : "";
  printResult(
    options,
    outcome,
    `${email} ${outcome.changed ? "now" : "already"} has ${limit} for each attempt.${open}`,
  );
}

async function giveExtraAttempt(options: LearnerOptions & { attempts: number }): Promise<void> {
  const { course, quiz, email, attempts } = options;
  const body = { course, quiz, email, attempts };
  const outcome = await connect(options).request<ExtraAttemptOutcome>("POST", "/quizzes/extra-attempt", body);
  const { changed, attemptsUsed, attemptsLeft, warnings } = outcome;
  const lines = [
    `${email} has used ${attemptsUsed} and ${changed ? "now" : "still"} has ${attemptsLeft} left.`,
    ...(changed ? [] : [`Nothing was changed. For one more, give --attempts ${attemptsLeft + 1}.`]),
    ...warnings.map((warning) => `Warning: ${warning}`),
  ];
  printResult(options, outcome, lines.join("\n"));
}

function describeVerdict({ percent, passed }: Verdict): string {
  return `${percent}% (${passed === null ? "awaiting grading" : passed ? "passed" : "not passed"})`;
}

function listed(heading: string, items: string[]): string[] {
  return items.length === 0 ? [] : [heading, ...items.map((item) => `  ${item}`)];
}

async function regrade(options: QuizOptions): Promise<void> {
  const { course, quiz } = options;
  const outcome = await connect(options).request<RegradeOutcome>("POST", "/quizzes/regrade", { course, quiz });
  const { changed, attemptsChecked, changes, passesLost, notRegraded } = outcome;
  const lines = [
    changed
      ? `Attempts checked: ${attemptsChecked}. Scores that change: ${changes.length}.`
      : "Every attempt already has the published keys. To correct one, publish it first.",
    ...changes.map(
      ({ name, email, attempt, before, after }) =>
        `  ${name} <${email}>, attempt ${attempt}: ${describeVerdict(before)} → ${describeVerdict(after)}`,
    ),
    ...listed(
      "These passes would now fail. Their completions and certificates stay:",
      passesLost.map(({ name, email }) => `${name} <${email}>`),
    ),
    ...listed("These questions were reworded or removed, so they keep their marks:", notRegraded),
  ];
  printResult(options, outcome, lines.join("\n"));
}

const helpFor = {
  extraTime: {
    usage: "extra-time",
    summary: "Give one learner more time on a quiz",
    rules: ["This also moves the deadline of their open attempt."],
  },
  extraAttempt: { usage: "extra-attempt", summary: "Let one learner take a quiz again" },
  regrade: {
    usage: "regrade",
    summary: "Mark past attempts by the keys as published now",
    rules: [
      "To correct a wrong key, change it and publish first. Leave the prompt and options alone, since a question that reads differently keeps its old marks.",
      "Learners whose score changed are told, and a new pass completes the lesson. Essays and pass marks are left alone, and no completion or certificate is withdrawn.",
    ],
  },
};

export const quizCommand: AddCommand = (program) => {
  addQuizCommand(program, helpFor.extraTime, "--email ana@example.com --minutes 10")
    .requiredOption("--email <address>", "the learner")
    .requiredOption("--minutes <number>", "all of their extra time; 0 takes it away", wholeNumber)
    .action(giveExtraTime);

  addQuizCommand(program, helpFor.extraAttempt, "--email ana@example.com")
    .requiredOption("--email <address>", "the learner")
    .option("--attempts <number>", "how many attempts they should have left", wholeNumber, 1)
    .action(giveExtraAttempt);

  addQuizCommand(program, helpFor.regrade, "--dry-run").action(regrade);
};
