import type { AddCommand } from "./command";
import { serveCommand } from "./commands/serve";
import { tenantCommand } from "./commands/tenant";

export const commands: readonly AddCommand[] = [serveCommand, tenantCommand];
