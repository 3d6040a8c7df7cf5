import type { Tx } from "../../platform/database/database";
import { issueCertificates } from "../certificates/issueCertificates";

/** Every completion of a course passes here once, in the transaction that stored it on the enrollment. */
export async function onCourseCompleted(tx: Tx, courseId: string, userIds: readonly string[]): Promise<void> {
  await issueCertificates(tx, courseId, userIds);
}
