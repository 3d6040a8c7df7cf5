import fc from "fast-check";
import { expect, test } from "vitest";
import type { SaveAnswersRequest } from "../contracts/quizzes";
import { EMPTY_SHEET, mergeSave, valuesOf } from "./answerSheet";

function save(deviceId: string, revision: number, values: Record<string, string>, flagged?: string[]) {
  const answers = Object.entries(values).map(([questionId, value]) => ({ questionId, value }));
  return { deviceId, revision, answers, flagged };
}

function after(saves: SaveAnswersRequest[]) {
  const sheet = saves.reduce(mergeSave, EMPTY_SHEET);
  return { values: Object.fromEntries(valuesOf(sheet.answers)), flagged: sheet.flagged.questionIds };
}

test("one device's saves give the same sheet in any order of arrival, repeats included", () => {
  const questionId = fc.constantFrom("a", "b", "c");
  const change = fc.tuple(fc.dictionary(questionId, fc.string()), fc.option(fc.array(questionId), { nil: undefined }));
  const sentAndArrived = fc.array(change, { maxLength: 8 }).chain((changes) => {
    const sent = changes.map(([values, flagged], index) => save("phone", index * 3, values, flagged));
    return fc.tuple(fc.constant(sent), fc.shuffledSubarray([...sent, ...sent], { minLength: sent.length * 2 }));
  });
  fc.assert(fc.property(sentAndArrived, ([sent, arrived]) => void expect(after(arrived)).toEqual(after(sent))));
});

test("a second device is not taken for a stale one", () => {
  expect(after([save("old", 90, { a: "1", b: "1" }), save("new", 1, { a: "2" })]).values).toEqual({ a: "2", b: "1" });
});

test("a delayed save does not overwrite what another device wrote since", () => {
  const saves = [save("old", 5, { a: "1" }), save("new", 1, { b: "2" }, ["b"]), save("old", 4, { b: "1" }, [])];
  expect(after(saves)).toEqual({ values: { a: "1", b: "2" }, flagged: ["b"] });
});
