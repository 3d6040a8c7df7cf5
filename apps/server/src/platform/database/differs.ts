import { isDeepStrictEqual } from "node:util";

/** Whether writing `fields` to the row would change it. */
export function differs<Row extends object>(row: Row, fields: Partial<Row>): boolean {
  return !isDeepStrictEqual(row, { ...row, ...fields });
}
