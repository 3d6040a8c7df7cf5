import { auditQuery, auditRow } from "@companion/core/contracts/audit";
import { pageOf } from "@companion/core/contracts/common";
import type { Feature } from "../../platform/feature";
import { listAudit } from "./listAudit";

export const auditFeature: Feature = {
  adminRoutes(app, platform) {
    app.get(
      "/tenants/:tenant/reports/audit",
      { schema: { querystring: auditQuery, response: { 200: pageOf(auditRow) } } },
      ({ admin, query }) => listAudit(admin, query.cursor, platform),
    );
  },
};
