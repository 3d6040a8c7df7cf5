import { earnCertificate } from "../../apps/server/src/testing/certified";
import { expect, scene } from "../support/scene";

scene("certificates", async ({ app, company, learner, shoot }) => {
  await app.signIn(learner, "/certificates");
  await expect(app.text("No certificates yet")).toBeVisible();
  await shoot("empty");

  const revoked = await earnCertificate(company, learner, "Forklift refresher");
  await company.admin.post("/certificates/revoke", { code: revoked.verifyCode });
  await earnCertificate(company, learner, "Data protection essentials for people who handle customer records");
  const valid = await earnCertificate(company, learner, "Fire safety");
  await expect(app.button(/^Fire safety,/)).toBeVisible();
  await shoot("list");

  await app.tap(/^Fire safety,/);
  await expect(app.page.getByRole("document", { name: /^Certificate for/ })).toContainText("Fire safety");
  await shoot("detail");

  await app.tap("Back");
  await app.tap(/^Forklift refresher,/);
  await expect(app.text("no longer valid")).toBeVisible();
  await shoot("revoked");

  await app.page.goto(valid.verifyUrl);
  await shoot("verify");
});
