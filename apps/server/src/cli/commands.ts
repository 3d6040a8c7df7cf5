import type { AddCommand } from "./command";
import { assignCommand } from "./commands/assign";
import { backupCommand } from "./commands/backup";
import { certificateCommand } from "./commands/certificate";
import { demoCommand } from "./commands/demo";
import { moderateCommand } from "./commands/moderate";
import { peopleCommand } from "./commands/people";
import { publishCommand } from "./commands/publish";
import { questionsCommand } from "./commands/questions";
import { quizCommand } from "./commands/quiz";
import { quizReportsCommand } from "./commands/quizReports";
import { reportAuditCommand } from "./commands/reportAudit";
import { reportProgressCommand } from "./commands/reportProgress";
import { restoreCommand } from "./commands/restore";
import { serveCommand } from "./commands/serve";
import { tenantAddCommand } from "./commands/tenant";
import { unassignCommand } from "./commands/unassign";

export const commands: readonly AddCommand[] = [
  assignCommand,
  backupCommand,
  certificateCommand,
  demoCommand,
  moderateCommand,
  peopleCommand,
  publishCommand,
  questionsCommand,
  quizCommand,
  quizReportsCommand,
  reportAuditCommand,
  reportProgressCommand,
  restoreCommand,
  serveCommand,
  tenantAddCommand,
  unassignCommand,
];
