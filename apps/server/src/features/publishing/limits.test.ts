import { limits } from "@companion/core/limits";
import { expect, test } from "vitest";
import { AdminClient } from "../../cli/adminClient";
import { startTestServer } from "../../testing/testServer";

const server = await startTestServer();

test("a publish with more than 200 MB of text is refused, and the command hears why", async () => {
  const admin = new AdminClient({ ...server, tenant: (await server.company()).key });
  const publication = { courses: ["x".repeat(limits.backOfficeRequestBytes)] };
  await expect(admin.request("POST", "/content", publication)).rejects.toThrow("the limit of 200 MB");
});
