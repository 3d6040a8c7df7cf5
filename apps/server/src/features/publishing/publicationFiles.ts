import type { PackageContents } from "@companion/core/contracts/files";
import type { ContentFile, Publication, PublishedFile, PublishedLesson } from "@companion/core/contracts/publishing";
import { lessonsOfCourse } from "../../formats/content/courseFaults";
import type { Platform } from "../../platform/platform";
import { unpackPackage } from "../files/unpackPackage";
import type { KeyOfFile } from "./stagedFiles";

/** By lesson. A dry run lacks those whose files are new. */
export type Packages = ReadonlyMap<PublishedLesson, PackageContents>;

function lessonsOf({ courses }: Publication): PublishedLesson[] {
  return courses.flatMap(lessonsOfCourse);
}

export function filesOf(publication: Publication): (ContentFile & PublishedFile)[] {
  const lessons = lessonsOf(publication);
  const pictures = [
    ...publication.courses.flatMap(({ cover }) => cover ?? []),
    ...lessons.flatMap((lesson) => (lesson.type === "quiz" ? lesson.quiz.pictures : [])),
  ];
  return [
    ...pictures.map((file) => ({ ...file, purpose: "picture" as const })),
    ...lessons.flatMap((lesson) =>
      "file" in lesson && lesson.file ? { ...lesson.file, purpose: "lesson" as const } : [],
    ),
  ];
}

/** This can take a while, so it comes before the transaction. */
export async function unpackAll(publication: Publication, keyOf: KeyOfFile, platform: Platform): Promise<Packages> {
  const packages = new Map<PublishedLesson, PackageContents>();
  for (const lesson of lessonsOf(publication)) {
    if (lesson.type !== "interactive" && lesson.type !== "scorm12" && lesson.type !== "scorm2004") continue;
    const key = lesson.file && keyOf({ purpose: "lesson", sha256: lesson.file.sha256 });
    if (key) packages.set(lesson, await unpackPackage(platform, key, lesson.type));
  }
  return packages;
}
