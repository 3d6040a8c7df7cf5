import { earnCertificate } from "../../apps/server/src/testing/certified";
import { publishContent } from "../../apps/server/src/testing/publishContent";
import { sampleSession } from "../../apps/server/src/testing/sampleSession";
import { enlargeText } from "../support/largeText";
import { expect, scene } from "../support/scene";

const name = "Maria Fernanda Wolfeschlegelsteinhausen de Albuquerque";
const title = "Arbeitsplatzsicherheitsunterweisung for warehouse and yard team leaders";
const address = `https://intranet.example.com/${"handbook".repeat(6)}`;

scene("long names on a narrow phone, with large text", async ({ app, company, shoot }) => {
  const maria = await company.addPerson({ name, role: "instructor" });
  const certificate = await earnCertificate(company, maria, title);
  await publishContent(company, { sessions: [sampleSession({ title, mode: "virtual", meetingUrl: address })] });
  const [session] = (await maria.get("/sessions")).items;
  await (await company.addPerson({ name })).post(`/sessions/${session.id}/enrollment`);
  const post = await maria.post("/posts", { topic: "Questions about health, safety and sites", title, body: address });
  let parentId: string | undefined;
  for (const body of ["Yes.", "Where?", address]) {
    parentId = (await maria.post(`/posts/${post.id}/comments`, { body, parentId })).id;
  }

  await app.page.setViewportSize({ width: 320, height: 640 });
  await enlargeText(app.page);
  await app.signIn(maria);
  for (const [picture, path, words] of [
    ["profile", "/profile", "Albuquerque"],
    ["certificate", `/certificates/${certificate.id}`, "Verification code"],
    ["session", `/sessions/${session.id}`, "Meeting link"],
    ["roster", `/sessions/${session.id}/roster`, "Albuquerque"],
    ["community", "/community", "Albuquerque"],
    ["post", `/posts/${post.id}`, /^Comments$/],
    ["thread", `/posts/${post.id}?commentId=${parentId}`, "Where?"],
    ["password", "/profile/password", "Current password"],
  ] as const) {
    await app.open(path);
    await app.text(words).first().scrollIntoViewIfNeeded();
    await shoot(picture);
  }

  await app.cutOffServer();
  await app.field("New password").fill("a new long phrase");
  await app.tap("Save");
  await expect(app.page.getByRole("alert")).toBeVisible();
  await shoot("password-not-saved");
  await app.tap("Back");
  await shoot("discard");
  await app.open("/sessions");
  await expect(app.button("Retry")).toBeVisible();
  await shoot("sessions-server-down");
  await app.open("/progress");
  await expect(app.text("Connection needed")).toBeVisible();
  await shoot("progress-server-down");
});
