import type { FileLink } from "@companion/core/contracts/files";

export type PdfOutcome = "saved" | "shared" | "cancelled";

export type PdfAction = (link: Pick<FileLink, "url" | "name">, title: string) => Promise<PdfOutcome>;

/** Hands a PDF on the server to the user, to keep outside the app. */
export type PdfFilePort = Record<"download" | "share", PdfAction>;
