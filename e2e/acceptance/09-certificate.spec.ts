import { hash } from "node:crypto";
import { readFile } from "node:fs/promises";
import { standardTemplate } from "../../apps/server/src/testing/certified";
import { publishContent } from "../../apps/server/src/testing/publishContent";
import { samplePdf } from "../../apps/server/src/testing/samples";
import { accessibilityFaults } from "../support/axe";
import { expect, test } from "../support/test";

test("Certificate: finishing the last lesson gives one, its PDF downloads, and Verify shows Valid", async ({
  app,
  company,
  learner,
}) => {
  const lesson = { key: "plan", title: "The exit plan", type: "pdf", file: samplePdf(2) } as const;
  const { courses } = await publishContent(company, {
    certificates: [standardTemplate],
    courses: { fire: { title: "Fire safety", certificate: standardTemplate.key, lessons: [lesson] } },
  });
  await company.admin.post("/assign", { courses: ["fire"], emails: [learner.email] });

  await app.signIn(learner, `/courses/${courses.fire!.id}`);
  await app.tap(/^The exit plan,/);
  await app.tap("Next page");
  await expect(app.page.getByRole("document", { name: "The exit plan" })).toContainText("Page 2 of 2");
  await app.tap("Back");
  await app.tap(/^Certificate earned/);
  await expect(app.page.getByRole("document", { name: "Certificate for Fire safety" })).toContainText("Ana Silva");

  const [download] = await Promise.all([app.page.waitForEvent("download"), app.tap("Download")]);
  const [certificate] = (await learner.get("/certificates")).items;
  expect(hash("sha256", await readFile(await download.path()))).toBe(certificate.sha256);

  const [verify] = await Promise.all([app.page.context().waitForEvent("page"), app.tap(/^Verify/)]);
  await expect(verify.getByRole("heading")).toHaveText("Valid");
  expect(await accessibilityFaults(verify)).toEqual([]);

  await company.admin.post("/certificates/revoke", { code: certificate.verifyCode });
  await verify.reload();
  await expect(verify.getByRole("heading")).toHaveText("Revoked");
  await expect(app.text("This certificate is no longer valid")).toBeVisible();
});
