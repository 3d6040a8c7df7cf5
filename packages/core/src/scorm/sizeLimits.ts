import type { ScormVersion } from "../contracts/files";
import type { Cmi } from "../contracts/scorm";

/** The longest value, in characters, of each free-text element. `n` stands for any index. */
export const cmiSizeLimits: Record<ScormVersion, Readonly<Record<string, number>>> = {
  "1.2": {
    "cmi.suspend_data": 4_096,
    "cmi.comments": 4_096,
    "cmi.core.lesson_location": 255,
    "cmi.student_preference.language": 255,
    "cmi.objectives.n.id": 255,
    "cmi.interactions.n.id": 255,
    "cmi.interactions.n.objectives.n.id": 255,
    "cmi.interactions.n.correct_responses.n.pattern": 255,
    "cmi.interactions.n.student_response": 255,
  },
  "2004": {
    "cmi.suspend_data": 64_000,
    "cmi.location": 1_000,
    "cmi.learner_preference.language": 250,
    "cmi.comments_from_learner.n.comment": 4_000,
    "cmi.comments_from_learner.n.location": 250,
    "cmi.objectives.n.id": 4_000,
    "cmi.objectives.n.description": 250,
    "cmi.interactions.n.id": 4_000,
    "cmi.interactions.n.objectives.n.id": 4_000,
    "cmi.interactions.n.description": 250,
  },
};

export interface OversizeValue {
  element: string;
  limit: number;
}

export function oversizeValues(version: ScormVersion, cmi: Cmi): OversizeValue[] {
  return Object.entries(cmi).flatMap(([element, value]) => {
    const limit = cmiSizeLimits[version][element.replace(/\.\d+\./g, ".n.")];
    return limit !== undefined && value.length > limit ? [{ element, limit }] : [];
  });
}
