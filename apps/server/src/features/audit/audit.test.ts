import { expect, test } from "vitest";
import { startTestServer } from "../../testing/testServer";
import { auditLog } from "./tables";

const server = await startTestServer();
const { db } = server.platform;

test("the export lists one tenant's changes in order, without dry runs or repeats", async () => {
  const [acme] = [await server.company(), await server.company("Other Ltd")];
  const people = [{ email: `ana@${acme.key}.example`, name: "Ana" }];
  for (const query of ["?dryRun=true", "", ""]) await acme.admin.post(`/people${query}`, { people });
  const { stdout } = await server.cli("report", "audit", "--tenant", acme.key);
  const lines = stdout
    .trim()
    .split("\r\n")
    .map((line) => line.split(",").slice(1, 3));
  expect(lines).toEqual([
    ["By", "Action"],
    ["Back office", "tenant.add"],
    ["Back office", "person.add"],
    ["Back office", "people.import"],
  ]);
});

test("the log says who was added, changed or deactivated, and in what, but holds no password", async () => {
  const { admin, key } = await server.company();
  const [ana, ben] = [`ana@${key}.example`, `ben@${key}.example`];
  const unchanged = { email: ben, name: "Ben" };
  const first = { email: ana, name: "Ana", groups: ["Yard"], passwordHash: "$argon2id$first" };
  await admin.post("/people", { people: [first, unchanged] });
  const second = { ...first, role: "instructor", groups: ["Leads"], passwordHash: "$argon2id$second" };
  await admin.post("/people", { people: [second, unchanged] });
  await admin.put("/people/standing", { emails: [ben], standing: "deactivated" });

  const { items } = await admin.get("/reports/audit");
  const defaults = { role: "learner", timezone: "UTC" };
  const role = { from: "learner", to: "instructor" };
  expect(items.slice(1).map(({ action, details }) => [action, details])).toEqual([
    ["person.add", { email: ana, name: "Ana", ...defaults, joined: ["Yard"], passwordSet: true }],
    ["person.add", { email: ben, name: "Ben", ...defaults }],
    ["people.import", expect.anything()],
    ["person.change", { email: ana, role, joined: ["Leads"], left: ["Yard"], passwordSet: true }],
    ["people.import", expect.anything()],
    ["people.deactivate", { outcome: { changed: true, emails: [ben] } }],
  ]);
  expect(JSON.stringify(items)).not.toContain("argon2");
});

test("a long log is exported whole", async () => {
  const { id: tenantId, key } = await server.company();
  await db
    .insert(auditLog)
    .values(Array.from({ length: 2_500 }, (_, n) => ({ tenantId, action: "test", details: { n } })));
  const { items } = JSON.parse((await server.cli("report", "audit", "--tenant", key, "--json")).stdout);
  expect(items.slice(1).map((row) => row.details.n)).toEqual([...Array(2_500).keys()]);
});

test("the log can be neither changed nor emptied", async () => {
  const refused = { cause: { message: "The audit log is append-only." } };
  await expect(db.update(auditLog).set({ action: "hidden" })).rejects.toMatchObject(refused);
  await expect(db.delete(auditLog)).rejects.toMatchObject(refused);
});
