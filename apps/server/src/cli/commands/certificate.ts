import type { RevokedCertificate } from "@companion/core/contracts/certificates";
import { commandGroup, tenantCommand, type AddCommand, type TenantOptions } from "../command";
import { connect } from "../connect";
import { printResult } from "../output";

export const certificateCommand: AddCommand = (program) => {
  tenantCommand(commandGroup(program, "certificate"), {
    usage: "revoke <code>",
    summary: "Revoke a certificate for good, by the code that it and the progress report show",
    rules: ["The course stays completed."],
    example: 'certificate revoke 7KQ2M9XWPA4D --tenant acme --reason "Issued in error"',
    changesData: true,
  })
    .option("--reason <text>", "for the audit log; the Verify page does not show it")
    .action(async (code: string, options: TenantOptions & { reason?: string }) => {
      const request = { code, reason: options.reason };
      const result = await connect(options).request<RevokedCertificate>("POST", "/certificates/revoke", request);
      const which = `${result.verifyCode}, issued to ${result.learnerName} for “${result.courseTitle}”.`;
      printResult(options, result, `${result.changed ? "Revoked" : "Already revoked:"} ${which}`);
    });
};
