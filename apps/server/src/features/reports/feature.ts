import { progressReportQuery, progressReportRow } from "@companion/core/contracts/progressReport";
import { pageOf } from "@companion/core/contracts/common";
import type { Feature } from "../../platform/feature";
import { reportProgress } from "./reportProgress";

export const reportsFeature: Feature = {
  adminRoutes(app, platform) {
    app.get(
      "/tenants/:tenant/reports/progress",
      { schema: { querystring: progressReportQuery, response: { 200: pageOf(progressReportRow) } } },
      ({ admin, query }) => reportProgress(admin, query, platform),
    );
  },
};
