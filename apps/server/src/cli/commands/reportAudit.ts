import type { AuditRow } from "@companion/core/contracts/audit";
import { commandGroup, tenantCommand, type AddCommand, type TenantOptions } from "../command";
import { printReport, type ReportColumns } from "../printReport";

const columns: ReportColumns<AuditRow> = {
  "Time (UTC)": (row) => row.createdAt,
  By: (row) => row.actorEmail ?? "Back office",
  Action: (row) => row.action,
  Details: (row) => JSON.stringify(row.details),
};

export const reportAuditCommand: AddCommand = (program) => {
  tenantCommand(commandGroup(program, "report"), {
    usage: "audit",
    summary: "The audit log: every grade, regrade, revocation and back-office change, oldest first",
    rules: [
      'It also has each attendance mark, and each person whom an import added or changed. It cannot be edited. Administrators share one key, so it names them all "Back office".',
    ],
    example: "report audit --tenant acme > audit.csv",
    changesData: false,
  }).action((options: TenantOptions) => printReport(options, { path: "/reports/audit", columns }));
};
