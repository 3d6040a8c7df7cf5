import { idParams, listOf, ok, okReply } from "@companion/core/contracts/common";
import {
  comment,
  commentText,
  feedPage,
  feedQuery,
  moderated,
  moderation,
  newComment,
  newPost,
  newReport,
  post,
  postChange,
  reportedItem,
  thread,
  topic,
} from "@companion/core/contracts/community";
import { z } from "zod";
import type { Routes } from "../../platform/feature";
import { addComment, deleteComment, editComment } from "./comments";
import { listReported, moderate, report } from "./moderation";
import { addPost, deletePost, editPost } from "./posts";
import { showFeed, showThread } from "./reading";
import { listTopics } from "./topics";

export const routes: Routes = (app, platform) => {
  app.get("/topics", { schema: { response: { 200: listOf(topic) } } }, ({ caller }) => listTopics(caller, platform));

  app.get("/posts", { schema: { querystring: feedQuery, response: { 200: feedPage } } }, ({ caller, query }) =>
    showFeed(caller, query, platform),
  );

  app.post("/posts", { schema: { body: newPost, response: { 200: post } } }, ({ caller, body }) =>
    addPost(caller, body, platform),
  );

  app.get("/posts/:id", { schema: { params: idParams, response: { 200: thread } } }, ({ caller, params }) =>
    showThread(caller, params.id, platform),
  );

  app.patch(
    "/posts/:id",
    { schema: { params: idParams, body: postChange, response: { 200: post } } },
    ({ caller, params, body }) => editPost(caller, params.id, body, platform),
  );

  app.delete("/posts/:id", { schema: { params: idParams, response: { 200: okReply } } }, ({ caller, params }) =>
    deletePost(caller, params.id, platform).then(ok),
  );

  app.post(
    "/posts/:id/comments",
    { schema: { params: idParams, body: newComment, response: { 200: comment } } },
    ({ caller, params, body }) => addComment(caller, params.id, body, platform),
  );

  app.patch(
    "/comments/:id",
    { schema: { params: idParams, body: commentText, response: { 200: comment } } },
    ({ caller, params, body }) => editComment(caller, params.id, body, platform),
  );

  app.delete("/comments/:id", { schema: { params: idParams, response: { 200: okReply } } }, ({ caller, params }) =>
    deleteComment(caller, params.id, platform).then(ok),
  );

  for (const kind of ["post", "comment"] as const) {
    app.post(
      `/${kind}s/:id/reports`,
      { schema: { params: idParams, body: newReport.nullish(), response: { 200: okReply } } },
      ({ caller, params, body }) => report(caller, { kind, id: params.id }, body ?? {}, platform).then(ok),
    );
  }
};

export const adminRoutes: Routes = (app, platform) => {
  app.get("/tenants/:tenant/moderation", { schema: { response: { 200: listOf(reportedItem) } } }, ({ admin }) =>
    listReported(admin, platform),
  );

  app.post(
    "/tenants/:tenant/moderation/:id",
    { schema: { params: idParams.extend({ tenant: z.string() }), body: moderation, response: { 200: moderated } } },
    ({ admin, params, body }) => moderate(admin, params.id, body, platform),
  );
};
