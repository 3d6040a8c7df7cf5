import type { AddedTenant } from "@companion/core/contracts/tenants";
import { commandGroup, serverCommand, type AddCommand, type ServerOptions } from "../command";
import { connect } from "../connect";
import { printResult } from "../output";

export const tenantAddCommand: AddCommand = (program) => {
  serverCommand(commandGroup(program, "tenant"), {
    usage: "add <key>",
    summary: "Add a company, or rename one",
    example: 'tenant add acme --name "Acme Ltd"',
    changesData: true,
  })
    .requiredOption("--name <name>", "the name that learners and certificates show")
    .action(async (key: string, options: ServerOptions & { name: string }) => {
      const tenant = await connect(options).request<AddedTenant>("POST", "/tenants", { key, name: options.name });
      printResult(
        options,
        tenant,
        `${tenant.changed ? "Saved" : "Nothing to change for"} ${tenant.name} (${tenant.key}).`,
      );
    });
};
