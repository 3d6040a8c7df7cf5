import type { PackageItem, ScormVersion } from "../contracts/files";
import type { Cmi } from "../contracts/scorm";

export interface Learner {
  id: string;
  displayName: string;
}

/** What holds for one session only, or is the platform's to say anew at each launch. */
const NOT_CARRIED_OVER =
  /^cmi\.(core\.)?(exit|session_time|launch_data|scaled_passing_score|student_data\.mastery_score)$|^(?!cmi\.)/;

/** The data model that a SCO finds when it opens: what it last committed, under what the platform tells it. */
export function launchCmi(version: ScormVersion, item: PackageItem, learner: Learner, saved: Cmi | undefined): Cmi {
  const carried = Object.entries(saved ?? {}).filter(([element]) => !NOT_CARRIED_OVER.test(element));
  const told: Cmi =
    version === "1.2"
      ? {
          "cmi.core.student_id": learner.id,
          "cmi.core.student_name": learner.displayName,
          "cmi.core.credit": "credit",
          "cmi.core.lesson_mode": "normal",
          "cmi.core.entry": entryOf(saved, ["cmi.core.exit", "cmi.core.lesson_location"]),
          "cmi.student_data.mastery_score": String(item.masteryScore ?? ""),
        }
      : {
          "cmi.learner_id": learner.id,
          "cmi.learner_name": learner.displayName,
          "cmi.credit": "credit",
          "cmi.mode": "normal",
          "cmi.entry": entryOf(saved, ["cmi.exit", "cmi.location"]),
          "cmi.scaled_passing_score": String(item.scaledPassingScore ?? ""),
        };
  const all: Cmi = { ...Object.fromEntries(carried), ...told, "cmi.launch_data": item.launchData ?? "" };
  return Object.fromEntries(Object.entries(all).filter(([, value]) => value !== ""));
}

/** A phone can end a session before the SCO says "suspend", so a bookmark is enough to resume. */
function entryOf(saved: Cmi | undefined, [exit, location]: [string, string]): string {
  if (!saved) return "ab-initio";
  return saved[exit] === "suspend" || saved[location] || saved["cmi.suspend_data"] ? "resume" : "";
}
