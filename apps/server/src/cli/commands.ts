import type { AddCommand } from "./command";
import { backupCommand } from "./commands/backup";
import { moderateCommand } from "./commands/moderate";
import { questionsCommand } from "./commands/questions";
import { restoreCommand } from "./commands/restore";
import { serveCommand } from "./commands/serve";
import { tenantCommand } from "./commands/tenant";

export const commands: readonly AddCommand[] = [
  backupCommand,
  moderateCommand,
  questionsCommand,
  restoreCommand,
  serveCommand,
  tenantCommand,
];
