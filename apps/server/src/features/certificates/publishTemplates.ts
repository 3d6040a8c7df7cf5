import type { PublishedTemplate, PublishOutcome } from "@companion/core/contracts/publishing";
import { eq } from "drizzle-orm";
import type { Tx } from "../../platform/database/database";
import { certificateTemplates } from "../courses/tables";

const wording = ["title", "issuer", "signer", "signerTitle"] as const;

/** Certificates that were already issued keep the wording that they had. */
export async function publishTemplates(
  tx: Tx,
  tenantId: string,
  templates: readonly PublishedTemplate[],
): Promise<PublishOutcome[]> {
  const stored = await tx.select().from(certificateTemplates).where(eq(certificateTemplates.tenantId, tenantId));
  const byKey = new Map(stored.map((template) => [template.key, template]));

  const outcomes: PublishOutcome[] = [];
  for (const template of templates) {
    const known = byKey.get(template.key);
    if (!known) {
      await tx.insert(certificateTemplates).values({ ...template, tenantId });
      outcomes.push("added");
    } else if (wording.some((field) => known[field] !== template[field])) {
      await tx.update(certificateTemplates).set(template).where(eq(certificateTemplates.id, known.id));
      outcomes.push("updated");
    } else {
      outcomes.push("unchanged");
    }
  }
  return outcomes;
}
