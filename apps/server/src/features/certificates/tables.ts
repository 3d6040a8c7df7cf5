import { sql } from "drizzle-orm";
import { boolean, index, integer, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { createdAt, instant, primaryId } from "../../platform/database/columns";
import { users } from "../accounts/tables";
import { courses } from "../courses/tables";

export const certificates = pgTable(
  "certificates",
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    courseId: uuid()
      .notNull()
      .references(() => courses.id),
    verifyCode: text().notNull().unique(),
    issuedAt: instant().notNull(),
    revoked: boolean().notNull().default(false),
    // What it says, as of the day that it was issued.
    heading: text().notNull(),
    issuer: text().notNull(),
    learnerName: text().notNull(),
    courseTitle: text().notNull(),
    timezone: text().notNull(),
    signer: text(),
    signerTitle: text(),
    // The PDF is made after the completion has committed, and tried again until it is there.
    pdfKey: text(),
    sha256: text(),
    pdfTries: integer().notNull().default(0),
    pdfDueAt: createdAt(),
  },
  (table) => [
    unique().on(table.userId, table.courseId),
    index("certificates_awaiting_pdf")
      .on(table.pdfDueAt)
      .where(sql`pdf_key is null`),
  ],
);

export type CertificateRow = typeof certificates.$inferSelect;
