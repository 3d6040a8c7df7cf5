import { assignment, assignmentDeadline, draftRequest, handInRequest } from "@companion/core/contracts/assignments";
import { idParams, listOf } from "@companion/core/contracts/common";
import type { Routes } from "../../platform/feature";
import { listDeadlines } from "./listDeadlines";
import { showAssignment } from "./showAssignment";
import { handIn, saveDraft, withdraw } from "./submitting";
import { uploadRoute } from "./uploadRoute";

export const routes: Routes = async (app, platform) => {
  const schema = { params: idParams, response: { 200: assignment } };

  app.get("/assignments", { schema: { response: { 200: listOf(assignmentDeadline) } } }, ({ caller }) =>
    listDeadlines(caller, platform),
  );

  app.get("/assignments/:id", { schema }, ({ caller, params }) =>
    showAssignment(caller, params.id, platform.now(), platform.db),
  );

  app.put("/assignments/:id/submission", { schema: { ...schema, body: draftRequest } }, ({ caller, params, body }) =>
    saveDraft(caller, params.id, body, platform),
  );

  app.post(
    "/assignments/:id/submit",
    { schema: { ...schema, body: handInRequest.nullish() } },
    ({ caller, params, body }) => handIn(caller, params.id, body ?? {}, platform),
  );

  app.post("/assignments/:id/withdraw", { schema }, ({ caller, params }) => withdraw(caller, params.id, platform));

  await uploadRoute(app, platform);
};
