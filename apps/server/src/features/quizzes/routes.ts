import { idParams } from "@companion/core/contracts/common";
import {
  answer,
  answersSaved,
  attempt,
  attemptResult,
  markedQuestion,
  openAttempt,
  practice,
  quizIntro,
  saveAnswersRequest,
  submitRequest,
} from "@companion/core/contracts/quizzes";
import type { Routes } from "../../platform/feature";
import { asBuilt } from "../../platform/http/writtenReplies";
import { markPractice, showPractice } from "./practice";
import { saveAnswers } from "./saveAnswers";
import { showAttempt } from "./showAttempt";
import { showQuiz } from "./showQuiz";
import { startAttempt } from "./startAttempt";
import { submitAttempt } from "./submitAttempt";

/** Each route begins by reading the caller's record. */
const config = { usesSignedInRead: true } as const;

export const routes: Routes = (app, platform) => {
  app.get(
    "/quizzes/:id",
    { schema: { params: idParams, response: { 200: quizIntro } }, config },
    ({ caller, params }) => showQuiz(caller, params.id, platform),
  );

  app.post(
    "/quizzes/:id/attempts",
    { schema: { params: idParams, response: { 200: openAttempt } }, config, serializerCompiler: asBuilt },
    ({ caller, params }) => startAttempt(caller, params.id, platform),
  );

  app.get("/attempts/:id", { schema: { params: idParams, response: { 200: attempt } }, config }, ({ caller, params }) =>
    showAttempt(caller, params.id, platform),
  );

  app.put(
    "/attempts/:id/answers",
    { schema: { params: idParams, body: saveAnswersRequest, response: { 200: answersSaved } }, config },
    ({ caller, params, body }) => saveAnswers(caller, params.id, body, platform),
  );

  app.post(
    "/attempts/:id/submit",
    {
      schema: { params: idParams, body: submitRequest.nullish(), response: { 200: attemptResult } },
      config,
      serializerCompiler: asBuilt,
    },
    ({ caller, params, body }) => submitAttempt(caller, params.id, body?.answers ?? [], platform),
  );

  app.get(
    "/attempts/:id/practice",
    { schema: { params: idParams, response: { 200: practice } }, config },
    ({ caller, params }) => showPractice(caller, params.id, platform),
  );

  app.post(
    "/attempts/:id/practice",
    { schema: { params: idParams, body: answer, response: { 200: markedQuestion } }, config },
    ({ caller, params, body }) => markPractice(caller, params.id, body, platform),
  );
};
