import type { Tx } from "../../platform/database/database";
import type { Ids } from "./ids";
import type { Packages } from "./publicationFiles";

/** What every course of one publish shares. */
export interface Publishing {
  tx: Tx;
  tenantId: string;
  now: Date;
  templates: Ids;
  instructors: Ids;
  packages: Packages;
  lessonFileKey(sha256: string): string;
  pictureUrl(sha256: string): string;
}
