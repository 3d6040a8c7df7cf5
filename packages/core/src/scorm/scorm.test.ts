import fc from "fast-check";
import { describe, expect, test } from "vitest";
import type { PackageItem } from "../contracts/files";
import { withCommit, type PartRecord, type TimedCommit } from "./commits";
import { durationSeconds } from "./duration";
import { launchCmi } from "./launch";
import { isCompleted, outcomeOf } from "./outcome";
import { allPartsComplete } from "./parts";
import { oversizeValues } from "./sizeLimits";

describe("completion", () => {
  test.each([
    ["1.2", { "cmi.core.lesson_status": "passed" }, true],
    ["1.2", { "cmi.core.lesson_status": "completed" }, true],
    ["1.2", { "cmi.core.lesson_status": "failed" }, false],
    ["1.2", { "cmi.core.lesson_status": "browsed" }, false],
    ["1.2", { "cmi.completion_status": "completed" }, false],
    ["2004", { "cmi.completion_status": "completed", "cmi.success_status": "failed" }, true],
    ["2004", { "cmi.completion_status": "incomplete", "cmi.success_status": "passed" }, true],
    ["2004", { "cmi.completion_status": "incomplete", "cmi.success_status": "unknown" }, false],
    ["2004", { "cmi.core.lesson_status": "passed" }, false],
  ] as const)("SCORM %s with %j is complete: %s", (version, cmi, expected) => {
    expect(isCompleted(version, cmi)).toBe(expected);
  });

  test("a package completes when all its parts do, and never when it has none", () => {
    const parts = [{ id: "a" }, { id: "b" }];
    expect(allPartsComplete(parts, new Set(["a", "gone"]))).toBe(false);
    expect(allPartsComplete(parts, new Set(["a", "b"]))).toBe(true);
    expect(allPartsComplete([], new Set())).toBe(false);
  });
});

describe("an attempt's figures", () => {
  test("a score of zero is a score, and a blank is none", () => {
    expect(outcomeOf("1.2", { "cmi.core.score.raw": "0" }).scoreRaw).toBe(0);
    expect(outcomeOf("2004", { "cmi.score.raw": "" }).scoreRaw).toBeNull();
  });

  test.each([
    ["0001:30:05.25", 5405],
    ["00:00:07", 7],
    ["PT1H30M5.25S", 5405],
    ["P1DT2M", 86_520],
    ["soon", 0],
  ])("%s is %i seconds", (text, seconds) => {
    expect(durationSeconds(text)).toBe(seconds);
  });
});

describe("size limits", () => {
  test.each([
    ["1.2", "cmi.suspend_data", 4_096],
    ["1.2", "cmi.core.lesson_location", 255],
    ["1.2", "cmi.interactions.12.correct_responses.0.pattern", 255],
    ["2004", "cmi.suspend_data", 64_000],
    ["2004", "cmi.location", 1_000],
  ] as const)("SCORM %s allows %s up to %i characters", (version, element, limit) => {
    expect(oversizeValues(version, { [element]: "x".repeat(limit) })).toEqual([]);
    expect(oversizeValues(version, { [element]: "x".repeat(limit + 1) })).toEqual([{ element, limit }]);
  });
});

describe("launching", () => {
  const learner = { id: "u1", displayName: "Ana Silva" };
  const item = { masteryScore: 0, scaledPassingScore: 0.8, launchData: null } as PackageItem;

  test("a first launch starts afresh and knows the learner and the pass mark", () => {
    expect(launchCmi("1.2", item, learner, undefined)).toMatchObject({
      "cmi.core.entry": "ab-initio",
      "cmi.core.student_name": "Ana Silva",
      "cmi.student_data.mastery_score": "0",
    });
    expect(launchCmi("2004", item, learner, undefined)["cmi.scaled_passing_score"]).toBe("0.8");
  });

  test("a later launch keeps the bookmark and total time, but not the last session's own values", () => {
    const kept = { "cmi.location": "3", "cmi.total_time": "PT5M" };
    const stale = { "cmi.exit": "suspend", "cmi.session_time": "PT5M", "adl.nav.request": "exitAll" };
    const cmi = launchCmi("2004", item, learner, { ...kept, ...stale, "cmi.learner_id": "another" });
    expect(cmi).toMatchObject({ ...kept, "cmi.entry": "resume", "cmi.learner_id": "u1" });
    expect(Object.keys(stale).filter((element) => element in cmi)).toEqual([]);
  });

  test("a session that was cut short resumes, and one that ended with no bookmark does not", () => {
    expect(launchCmi("1.2", item, learner, { "cmi.suspend_data": "x" })["cmi.core.entry"]).toBe("resume");
    expect(launchCmi("1.2", item, learner, { "cmi.core.entry": "ab-initio" })["cmi.core.entry"]).toBeUndefined();
  });
});

describe("merging commits", () => {
  const merged = (commits: TimedCommit[]) =>
    commits.reduce<PartRecord | undefined>((record, commit) => withCommit("1.2", record, commit), undefined)!;
  const history = fc
    .array(fc.tuple(fc.constantFrom("phone", "tablet"), fc.constantFrom("incomplete", "failed", "passed")), {
      minLength: 1,
    })
    .map((steps) =>
      steps.map(([deviceId, status], index) => ({
        deviceId,
        clientSeq: index,
        committedAt: new Date(index * 1000),
        cmi: { "cmi.core.lesson_status": status, "cmi.core.lesson_location": String(index) },
      })),
    );

  test("in any order and with repeats, the newest cmi wins and completion is kept", () => {
    const deliveries = history.chain((made) =>
      fc.tuple(fc.constant(made), fc.shuffledSubarray([...made, ...made], { minLength: 2 * made.length })),
    );
    fc.assert(
      fc.property(deliveries, ([made, delivered]) => {
        const record = merged(delivered);
        expect(record.cmi).toEqual(made.at(-1)!.cmi);
        expect(record.completed).toBe(made.some(({ cmi }) => cmi["cmi.core.lesson_status"] === "passed"));
      }),
    );
  });

  test("a device whose clock was put back still overwrites its own commit", () => {
    const first = { deviceId: "phone", clientSeq: 1, committedAt: new Date(9000), cmi: { at: "1" } };
    expect(merged([first, { ...first, clientSeq: 2, committedAt: new Date(0), cmi: { at: "2" } }]).cmi.at).toBe("2");
  });

  test("a replay that arrives after another device's commit changes nothing", () => {
    const phone = { deviceId: "phone", clientSeq: 1, committedAt: new Date(1000), cmi: { at: "1" } };
    const record = merged([phone, { deviceId: "tablet", clientSeq: 1, committedAt: new Date(2000), cmi: {} }]);
    expect(withCommit("1.2", record, { ...phone, committedAt: new Date(3000) })).toBe(record);
  });
});
