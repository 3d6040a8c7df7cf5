import type { PackageItem } from "@companion/core/contracts/files";
import type { Cmi } from "@companion/core/contracts/scorm";
import { launchCmi } from "@companion/core/scorm/launch";
import { isCompleted } from "@companion/core/scorm/outcome";
import { allPartsComplete, scoParts } from "@companion/core/scorm/parts";
import { oversizeValues } from "@companion/core/scorm/sizeLimits";
import { useRef, useState } from "react";
import { shallowEqual } from "react-redux";
import { useAppDispatch } from "@/store/hooks";
import { keepSavedParts, type SavedPart } from "@/store/lessons/savedParts";
import { queueScormCommit } from "@/store/outbox/queue";
import type { LessonInCourse } from "../courses/useLesson";
import { toast } from "../toast";
import { useUser } from "../useUser";
import type { ScormContent } from "./useLessonContent";

export interface ScormParts {
  saved: readonly SavedPart[];
  cmiToLaunch(item: PackageItem): Cmi;
  commit(item: PackageItem, cmi: Cmi): void;
}

/** Keeps each part's cmi on the device, and sends it through the Outbox. */
export function useScormParts({ course, lesson }: LessonInCourse, { contents, savedParts }: ScormContent): ScormParts {
  const dispatch = useAppDispatch();
  const learner = useUser();
  const version = contents.version ?? "1.2";
  const [saved, setSaved] = useState(savedParts);
  // Commits can come faster than renders.
  const latest = useRef(savedParts);
  const partOf = (item: PackageItem): SavedPart | undefined => latest.current.find(({ partId }) => partId === item.id);

  function commit(item: PackageItem, reported: Cmi): void {
    const known = partOf(item);
    // The runtime refuses these already, but a package can post whatever it likes.
    const oversize = new Set(oversizeValues(version, reported).map(({ element }) => element));
    const cmi = Object.fromEntries(Object.entries(reported).filter(([element]) => !oversize.has(element)));
    if (item.type !== "sco" || shallowEqual(cmi, known?.cmi)) return;

    const completed = known?.completed || isCompleted(version, cmi);
    const part = { partId: item.id, cmi, completed, committedAt: new Date().toISOString() };
    const parts = [...latest.current.filter((other) => other !== known), part];
    latest.current = parts;
    setSaved(parts);

    const completedIds = new Set(parts.filter((each) => each.completed).map(({ partId }) => partId));
    const scormCompleted = allPartsComplete(scoParts(contents), completedIds);
    const ids = { courseId: course.id, lessonId: lesson.id, partId: item.id };
    dispatch(queueScormCommit({ ...ids, version, cmi, scormCompleted }, lesson.title));
    dispatch(keepSavedParts(lesson.id, parts)).catch(() => toast.error("This device couldn’t keep your place."));
  }

  return { saved, commit, cmiToLaunch: (item) => launchCmi(version, item, learner, partOf(item)?.cmi) };
}
