const MAX_COMMENT_DEPTH = 2;

export interface Placement {
  parentId: string | null;
  depth: number;
}

interface Placed extends Placement {
  id: string;
}

/** Where a reply goes. Threads have three levels, so a reply to the third sits beside it. */
export function placeReply(answered: Placed | undefined): Placement {
  if (!answered) return { parentId: null, depth: 0 };
  if (answered.depth >= MAX_COMMENT_DEPTH) return { parentId: answered.parentId, depth: MAX_COMMENT_DEPTH };
  return { parentId: answered.id, depth: answered.depth + 1 };
}

/**
 * Puts each comment, given oldest first, before its replies. A deleted comment holds its place only
 * while something below it is left to read.
 */
export function readingOrder<Item extends Placed & { deleted: boolean }>(comments: readonly Item[]): Item[] {
  const replies = new Map<string | null, Item[]>();
  for (const comment of comments) {
    const siblings = replies.get(comment.parentId) ?? [];
    siblings.push(comment);
    replies.set(comment.parentId, siblings);
  }
  const below = (parentId: string | null): Item[] =>
    (replies.get(parentId) ?? []).flatMap((comment) => {
      const rest = below(comment.id);
      return comment.deleted && rest.length === 0 ? [] : [comment, ...rest];
    });
  return below(null);
}
