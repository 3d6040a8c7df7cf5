import fc from "fast-check";
import { expect, test } from "vitest";
import { placeReply, readingOrder } from "./threads";

type Written = { id: string; parentId: string | null; depth: number; deleted: boolean };

const threads = fc.array(fc.record({ answers: fc.nat(), deleted: fc.boolean() }), { maxLength: 40 }).map((steps) => {
  const comments: Written[] = [];
  for (const [index, { answers, deleted }] of steps.entries()) {
    comments.push({ id: String(index), deleted, ...placeReply(comments[answers % (index + 1)]) });
  }
  return comments;
});

const ancestry = (comment: Written, all: Written[]): number[] =>
  comment.parentId === null ? [+comment.id] : [...ancestry(all[+comment.parentId]!, all), +comment.id];

test("a reply to the third level attaches beside it", () => {
  expect(placeReply({ id: "c", parentId: "b", depth: 2 })).toEqual({ parentId: "b", depth: 2 });
});

test("a comment is one level below its parent, and never below the third", () => {
  fc.assert(
    fc.property(threads, (all) => {
      for (const comment of all) {
        expect(comment.depth).toBe(ancestry(comment, all).length - 1);
        expect(comment.depth).toBeLessThanOrEqual(2);
      }
    }),
  );
});

test("a thread shows every living comment with its ancestors, and nothing else, in the order of an outline", () => {
  fc.assert(
    fc.property(threads, (all) => {
      const needed = new Set(all.filter(({ deleted }) => !deleted).flatMap((comment) => ancestry(comment, all)));
      const outlineNumber = (comment: Written) => String.fromCharCode(...ancestry(comment, all));
      const expected = all
        .filter(({ id }) => needed.has(+id))
        .sort((a, b) => (outlineNumber(a) < outlineNumber(b) ? -1 : 1));
      expect(readingOrder(all)).toEqual(expected);
    }),
  );
});
