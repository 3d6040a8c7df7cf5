import type { RevokedCertificate, RevokeRequest } from "@companion/core/contracts/certificates";
import { and, eq, getTableColumns } from "drizzle-orm";
import { ApiError } from "../../platform/errors";
import type { Admin } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { adminChange } from "../audit/adminChange";
import { courses } from "../courses/tables";
import { certificates } from "./tables";
import { readVerifyCode } from "./verifyCode";

export function revokeCertificate(
  admin: Admin,
  request: RevokeRequest,
  platform: Platform,
): Promise<RevokedCertificate> {
  return adminChange(admin, { action: "certificate.revoke", details: request }, platform, async (tx) => {
    const [certificate] = await tx
      .select(getTableColumns(certificates))
      .from(certificates)
      .innerJoin(courses, and(eq(courses.id, certificates.courseId), eq(courses.tenantId, admin.tenantId)))
      .where(eq(certificates.verifyCode, readVerifyCode(request.code)));
    if (!certificate) throw new ApiError(404, "not_found", `This company has no certificate "${request.code}".`);

    const { id, userId, revoked, verifyCode, learnerName, courseTitle } = certificate;
    if (!revoked) {
      await tx.update(certificates).set({ revoked: true }).where(eq(certificates.id, id));
      tx.emit({ userIds: [userId], signal: { type: "courses_changed" } });
    }
    return { verifyCode, learnerName, courseTitle, changed: !revoked };
  });
}
