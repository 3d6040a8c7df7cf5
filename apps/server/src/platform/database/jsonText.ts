// SQL that writes JSON by joining text, which is quicker than `row_to_json`. It escapes nothing itself, so it has no
// function for text that people write. Arguments are SQL expressions from our own source.
import { sql, type SQL } from "drizzle-orm";

/** SQL expressions whose values, joined, are one JSON value. */
type Pieces = readonly string[];

export const number = (value: string): Pieces => [value];

/** A boolean, or a column of type `json`. */
export const literal = (value: string): Pieces => [`${value}::text`];

/** An id, or a member of an enum. */
export const word = (value: string): Pieces => [`'"'`, value, `'"'`];

/** A moment as text, in the form of `Date.toISOString`. */
export const isoText = (value: string): string =>
  `to_char(${value} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

export const instant = (value: string): Pieces => word(isoText(value));

export const orNull = (pieces: Pieces): Pieces => [`coalesce(${pieces.join(" || ")}, 'null')`];

/** An object's members, without its braces. The type checker sees that no field of `Shape` is missing. */
export function members<Shape>(fields: Record<keyof Shape, Pieces>): SQL {
  const pieces = Object.entries<Pieces>(fields).flatMap(([key, value], index) => [
    `'${index === 0 ? "" : ","}"${key}":'`,
    ...value,
  ]);
  // Neighbouring constants become one, as each argument has a cost in every row.
  return sql.raw(`concat(${pieces.join(",\n").replaceAll("',\n'", "")})`);
}
