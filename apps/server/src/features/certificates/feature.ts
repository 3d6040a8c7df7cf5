import { certificate, revokedCertificate, revokeRequest, verifyParams } from "@companion/core/contracts/certificates";
import { idParams, listOf } from "@companion/core/contracts/common";
import type { Feature, Routes } from "../../platform/feature";
import { makePdfs } from "./makePdfs";
import { revokeCertificate } from "./revokeCertificate";
import { listCertificates, showCertificate } from "./showCertificates";
import { verifyPage } from "./verifyPage";

const routes: Routes = (app, platform) => {
  app.get("/certificates", { schema: { response: { 200: listOf(certificate) } } }, ({ caller }) =>
    listCertificates(caller, platform),
  );

  app.get("/certificates/:id", { schema: { params: idParams, response: { 200: certificate } } }, ({ caller, params }) =>
    showCertificate(caller, params.id, platform),
  );
};

const publicRoutes: Routes = (app, platform) => {
  app.addHook("onRequest", app.rateLimit());

  app.get("/verify/:code", { schema: { params: verifyParams } }, async ({ params }, reply) => {
    const { status, html } = await verifyPage(params.code, platform);
    return reply.code(status).type("text/html; charset=utf-8").header("cache-control", "no-store").send(html);
  });
};

const adminRoutes: Routes = (app, platform) => {
  app.post(
    "/tenants/:tenant/certificates/revoke",
    { schema: { body: revokeRequest, response: { 200: revokedCertificate } } },
    ({ admin, body }) => revokeCertificate(admin, body, platform),
  );
};

export const certificatesFeature: Feature = { routes, publicRoutes, adminRoutes, sweeps: [makePdfs] };
