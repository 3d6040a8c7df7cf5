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

export const routes: Routes = (app, platform) => {
  app.get("/quizzes/:id", { schema: { params: idParams, response: { 200: quizIntro } } }, ({ caller, params }) =>
    showQuiz(caller, params.id, platform),
  );

  app.post(
    "/quizzes/:id/attempts",
    { schema: { params: idParams, response: { 200: openAttempt } }, serializerCompiler: asBuilt },
    ({ caller, params }) => startAttempt(caller, params.id, platform),
  );

  app.get("/attempts/:id", { schema: { params: idParams, response: { 200: attempt } } }, ({ caller, params }) =>
    showAttempt(caller, params.id, platform),
  );

  app.put(
    "/attempts/:id/answers",
    { schema: { params: idParams, body: saveAnswersRequest, response: { 200: answersSaved } } },
    ({ caller, params, body }) => saveAnswers(caller, params.id, body, platform),
  );

  app.post(
    "/attempts/:id/submit",
    {
      schema: { params: idParams, body: submitRequest.nullish(), response: { 200: attemptResult } },
      serializerCompiler: asBuilt,
    },
    ({ caller, params, body }) => submitAttempt(caller, params.id, body?.answers ?? [], platform),
  );

  app.get(
    "/attempts/:id/practice",
    { schema: { params: idParams, response: { 200: practice } } },
    ({ caller, params }) => showPractice(caller, params.id, platform),
  );

  app.post(
    "/attempts/:id/practice",
    { schema: { params: idParams, body: answer, response: { 200: markedQuestion } } },
    ({ caller, params, body }) => markPractice(caller, params.id, body, platform),
  );
};
