import { eq } from "drizzle-orm";
import { auditLog } from "../features/audit/tables";
import type { Company, Person } from "./company";
import type { TestServer } from "./testServer";

/** The company's audit log, oldest first, for these actions. */
export async function auditedIn(server: TestServer, company: Company, actions: RegExp) {
  const entries = await server.platform.db
    .select()
    .from(auditLog)
    .where(eq(auditLog.tenantId, company.id))
    .orderBy(auditLog.id);
  return entries.filter((entry) => actions.test(entry.action));
}

/** What the person was told of their results, newest first. */
export async function resultsToldTo(person: Person): Promise<{ title: string; body: string }[]> {
  return (await person.get("/notifications")).items.filter(({ kind }: { kind: string }) => kind === "quiz_result");
}
