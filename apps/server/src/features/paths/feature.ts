import { idParams, listOf } from "@companion/core/contracts/common";
import { learningPath } from "@companion/core/contracts/paths";
import type { Feature, Routes } from "../../platform/feature";
import { asBuilt } from "../../platform/http/writtenReplies";
import { showPath, showPaths } from "./showPaths";

const routes: Routes = (app, platform) => {
  app.get(
    "/paths",
    { schema: { response: { 200: listOf(learningPath) } }, serializerCompiler: asBuilt },
    ({ caller }) => showPaths(caller, platform),
  );

  app.get("/paths/:id", { schema: { params: idParams, response: { 200: learningPath } } }, ({ caller, params }) =>
    showPath(caller, params.id, platform),
  );
};

export const pathsFeature: Feature = { routes };
