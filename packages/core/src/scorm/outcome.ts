import type { ScormVersion } from "../contracts/files";
import type { Cmi, ScormAttempt } from "../contracts/scorm";
import { durationSeconds } from "./duration";

export type ScormOutcome = Pick<
  ScormAttempt,
  "lessonStatus" | "completionStatus" | "successStatus" | "scoreRaw" | "totalTimeSec"
>;

export function isCompleted(version: ScormVersion, cmi: Cmi): boolean {
  return version === "1.2"
    ? cmi["cmi.core.lesson_status"] === "passed" || cmi["cmi.core.lesson_status"] === "completed"
    : cmi["cmi.completion_status"] === "completed" || cmi["cmi.success_status"] === "passed";
}

/** The figures that a ScormAttempt shows beside its cmi. */
export function outcomeOf(version: ScormVersion, cmi: Cmi): ScormOutcome {
  const core = version === "1.2" ? "cmi.core" : "cmi";
  const figures = {
    scoreRaw: numberOrNull(cmi[`${core}.score.raw`]),
    totalTimeSec: durationSeconds(cmi[`${core}.total_time`] ?? cmi[`${core}.session_time`] ?? ""),
  };
  if (version === "1.2") {
    const lessonStatus = cmi["cmi.core.lesson_status"] || "not attempted";
    return { ...figures, lessonStatus, completionStatus: null, successStatus: null };
  }
  const completionStatus = cmi["cmi.completion_status"] || "unknown";
  const successStatus = cmi["cmi.success_status"] || "unknown";
  const lessonStatus = successStatus === "unknown" ? completionStatus : successStatus;
  return { ...figures, lessonStatus, completionStatus, successStatus };
}

function numberOrNull(text: string | undefined): number | null {
  const value = Number.parseFloat(text ?? "");
  return Number.isFinite(value) ? value : null;
}
