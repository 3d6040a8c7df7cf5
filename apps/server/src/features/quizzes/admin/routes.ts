import { listOf, pageOf } from "@companion/core/contracts/common";
import {
  extraAttemptOutcome,
  extraAttemptRequest,
  extraTimeOutcome,
  extraTimeRequest,
  questionRow,
  quizAddress,
  quizReportQuery,
  regradeOutcome,
  resultRow,
  resultsQuery,
} from "@companion/core/contracts/quizAdmin";
import type { Routes } from "../../../platform/feature";
import { giveExtraAttempt, giveExtraTime } from "./allowances";
import { regrade } from "./regrade";
import { reportQuestions } from "./reportQuestions";
import { reportResults } from "./reportResults";

export const adminRoutes: Routes = (app, platform) => {
  app.post(
    "/tenants/:tenant/quizzes/extra-time",
    { schema: { body: extraTimeRequest, response: { 200: extraTimeOutcome } } },
    ({ admin, body }) => giveExtraTime(admin, body, platform),
  );

  app.post(
    "/tenants/:tenant/quizzes/extra-attempt",
    { schema: { body: extraAttemptRequest, response: { 200: extraAttemptOutcome } } },
    ({ admin, body }) => giveExtraAttempt(admin, body, platform),
  );

  app.post(
    "/tenants/:tenant/quizzes/regrade",
    { schema: { body: quizAddress, response: { 200: regradeOutcome } } },
    ({ admin, body }) => regrade(admin, body, platform),
  );

  app.get(
    "/tenants/:tenant/reports/results",
    { schema: { querystring: resultsQuery, response: { 200: pageOf(resultRow) } } },
    ({ admin, query }) => reportResults(admin, query, platform),
  );

  app.get(
    "/tenants/:tenant/reports/questions",
    { schema: { querystring: quizReportQuery, response: { 200: listOf(questionRow) } } },
    ({ admin, query }) => reportQuestions(admin, query, platform),
  );
};
