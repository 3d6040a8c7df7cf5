import { scormAttempt, scormAttempts, scormCommit, scormParams } from "@companion/core/contracts/scorm";
import { validatorCompiler } from "fastify-type-provider-zod";
import type { Feature } from "../../platform/feature";
import { listAttempts } from "./attempts";
import { commitPart } from "./commitPart";

export const scormFeature: Feature = {
  routes(app, platform) {
    // Without the usual refusal of characters that are not text: compressed suspend data holds them.
    app.setValidatorCompiler(validatorCompiler);

    app.get(
      "/scorm/:lessonId",
      { schema: { params: scormParams, response: { 200: scormAttempts } } },
      ({ caller, params }) => listAttempts(caller, params.lessonId, platform.db),
    );
    app.post(
      "/scorm/:lessonId/commit",
      { schema: { params: scormParams, body: scormCommit, response: { 200: scormAttempt } } },
      ({ caller, params, body }) => commitPart(caller, params.lessonId, body, platform),
    );
  },
};
