import { z } from "zod";

/** An id in a request. Ids in replies are plain strings: the database has already vouched for them. */
export const id = z.guid("Expected an id");

export const idParams = z.object({ id });

/** A moment in a request, such as 2027-03-31T09:00:00Z. */
export const instantInput = z.iso.datetime({ offset: true });

/** A moment in a reply, in ISO 8601 and UTC. */
export const instant = z.string().meta({ format: "date-time" });

export const pageQuery = z.object({ cursor: z.string().max(200).optional() });

export const errorReply = z.object({ code: z.string(), message: z.string() });
export type ErrorReply = z.infer<typeof errorReply>;

export const okReply = z.object({ ok: z.literal(true) });
export type OkReply = z.infer<typeof okReply>;

export function ok(): OkReply {
  return { ok: true };
}

export interface List<Item> {
  items: Item[];
}

export interface Page<Item> extends List<Item> {
  nextCursor: string | null;
}

export function listOf<Item extends z.ZodType>(item: Item): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(item) });
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return listOf(item).extend({ nextCursor: z.string().nullable() });
}
