import type { AddCommand } from "./command";
import { assignCommand } from "./commands/assign";
import { backupCommand } from "./commands/backup";
import { moderateCommand } from "./commands/moderate";
import { peopleCommand } from "./commands/people";
import { publishCommand } from "./commands/publish";
import { questionsCommand } from "./commands/questions";
import { restoreCommand } from "./commands/restore";
import { serveCommand } from "./commands/serve";
import { tenantCommand } from "./commands/tenant";
import { unassignCommand } from "./commands/unassign";

export const commands: readonly AddCommand[] = [
  assignCommand,
  backupCommand,
  moderateCommand,
  peopleCommand,
  publishCommand,
  questionsCommand,
  restoreCommand,
  serveCommand,
  tenantCommand,
  unassignCommand,
];
