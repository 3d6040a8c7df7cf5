import { isDeepStrictEqual } from "node:util";
import type { Tx } from "../../platform/database/database";
import type { Ids } from "./findPublished";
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

/** Whether writing `fields` to the row would change it. */
export function differs<Row extends object>(row: Row, fields: Partial<Row>): boolean {
  return !isDeepStrictEqual(row, { ...row, ...fields });
}
