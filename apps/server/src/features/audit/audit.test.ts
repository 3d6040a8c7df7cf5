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
    ["Back office", "people.import"],
  ]);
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
