import { idParams } from "@companion/core/contracts/common";
import { gradeRequest, gradeSaved, gradingItem, gradingQuery, gradingQueue } from "@companion/core/contracts/grading";
import type { Routes } from "../../platform/feature";
import { gradeItem } from "./gradeItem";
import { showQueue } from "./queue";
import { showItem } from "./showItem";

export const routes: Routes = (app, platform) => {
  app.get("/grading", { schema: { querystring: gradingQuery, response: { 200: gradingQueue } } }, ({ caller, query }) =>
    showQueue(caller, query, platform),
  );

  app.get("/grading/:id", { schema: { params: idParams, response: { 200: gradingItem } } }, ({ caller, params }) =>
    showItem(caller, params.id, platform.db),
  );

  const schema = { params: idParams, body: gradeRequest, response: { 200: gradeSaved } };

  app.post("/grading/:id/grade", { schema }, ({ caller, params, body }) =>
    gradeItem(caller, params.id, "grade", body, platform),
  );

  app.put("/grading/:id/grade", { schema }, ({ caller, params, body }) =>
    gradeItem(caller, params.id, "correct", body, platform),
  );
};
