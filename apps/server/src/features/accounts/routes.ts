import {
  loginRequest,
  magicLinkRequest,
  magicLinkToken,
  passwordChange,
  photoChange,
  profileChange,
  signedIn,
  user,
} from "@companion/core/contracts/accounts";
import { listOf, ok, okReply } from "@companion/core/contracts/common";
import { addedTenant, dryRunQuery, newTenant } from "@companion/core/contracts/tenants";
import { z } from "zod";
import type { Routes } from "../../platform/feature";
import { addTenant } from "./addTenant";
import { changePhoto } from "./changePhoto";
import { magicLinkPage } from "./magicLinkPage";
import { requestMagicLink, signInWithMagicLink } from "./magicLinks";
import { changePassword, changeProfile, showProfile } from "./profile";
import { signInWithPassword, signOut } from "./signIn";
import { timeZones } from "./timeZones";

export const publicRoutes: Routes = (app, platform) => {
  app.addHook("onRequest", app.rateLimit());

  app.post("/auth/login", { schema: { body: loginRequest, response: { 200: signedIn } } }, ({ body }) =>
    signInWithPassword(body, platform),
  );

  app.post("/auth/magic-link", { schema: { body: magicLinkRequest, response: { 200: okReply } } }, ({ body }) =>
    requestMagicLink(body.email, platform).then(ok),
  );

  app.get("/auth/magic-link", { schema: { querystring: magicLinkToken } }, ({ query }, reply) =>
    reply.type("text/html; charset=utf-8").header("cache-control", "no-store").send(magicLinkPage(query.token)),
  );

  app.post("/auth/magic-link/verify", { schema: { body: magicLinkToken, response: { 200: signedIn } } }, ({ body }) =>
    signInWithMagicLink(body.token, platform),
  );
};

export const routes: Routes = (app, platform) => {
  app.post("/auth/logout", { schema: { response: { 200: okReply } } }, ({ caller }) =>
    signOut(caller, platform).then(ok),
  );

  app.get("/me", { schema: { response: { 200: user } } }, ({ caller }) => showProfile(caller, platform));

  app.get("/time-zones", { schema: { response: { 200: listOf(z.string()) } } }, () => ({ items: timeZones }));

  app.patch("/me", { schema: { body: profileChange, response: { 200: user } } }, ({ caller, body }) =>
    changeProfile(caller, body, platform),
  );

  app.put("/me/photo", { schema: { body: photoChange, response: { 200: user } } }, ({ caller, body }) =>
    changePhoto(caller, body, platform),
  );

  app.put("/me/password", { schema: { body: passwordChange, response: { 200: user } } }, ({ caller, body }) =>
    changePassword(caller, body, platform),
  );
};

export const adminRoutes: Routes = (app, platform) => {
  app.post(
    "/tenants",
    { schema: { querystring: dryRunQuery, body: newTenant, response: { 200: addedTenant } } },
    ({ body, query }) => addTenant(body, query.dryRun, platform),
  );
};
