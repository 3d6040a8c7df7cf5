import type { ContentFile, Publication } from "@companion/core/contracts/publishing";
import type { CourseReport, PublishReport } from "@companion/core/contracts/publishReport";
import { publicationFaults } from "../../formats/content/publicationFaults";
import { ApiError } from "../../platform/errors";
import type { Admin } from "../../platform/feature";
import type { Platform } from "../../platform/platform";
import { adminChange } from "../audit/adminChange";
import { publishTemplates } from "../certificates/publishTemplates";
import { certificateTemplates, courses } from "../courses/tables";
import { picturePath } from "../files/storedFiles";
import { publishPaths } from "../paths/publishPaths";
import { publishSessions } from "../sessions/publishSessions";
import { findPublished } from "./findPublished";
import { idOf, idsByKey, instructorIds } from "./ids";
import { filesOf, unpackAll } from "./publicationFiles";
import { publishCourse } from "./publishCourse";
import type { Publishing } from "./publishing";
import { findKeys, keepFiles } from "./stagedFiles";

/** Adds and updates all that the publication holds, or none of it. What it does not hold is left alone. */
export async function publish(admin: Admin, publication: Publication, platform: Platform): Promise<PublishReport> {
  const { tenantId, dryRun } = admin;
  const files = filesOf(publication);
  const packages = await unpackAll(publication, await findKeys(platform.db, tenantId, files), platform);

  return adminChange(admin, { action: "content.publish", details: {} }, platform, async (tx) => {
    const faults = publicationFaults(publication, await findPublished(tx, tenantId));
    if (faults.length > 0) throw refusal(faults);

    await keepFiles(tx, tenantId, files);
    const keyOf = await findKeys(tx, tenantId, files);
    function storedKey(file: ContentFile): string {
      // A dry run has uploaded nothing, so a new file's hash stands in for its key.
      const key = keyOf(file) ?? (dryRun ? file.sha256 : undefined);
      if (!key) throw refusal([`The file with the SHA-256 ${file.sha256} has not been uploaded.`]);
      return key;
    }

    const templateOutcomes = await publishTemplates(tx, tenantId, publication.certificates);
    const publishing: Publishing = {
      tx,
      tenantId,
      now: platform.now(),
      templates: await idsByKey(tx, certificateTemplates, tenantId),
      instructors: await instructorIds(tx, tenantId),
      packages,
      lessonFileKey: (sha256) => storedKey({ purpose: "lesson", sha256 }),
      pictureUrl: (sha256) => picturePath(storedKey({ purpose: "picture", sha256 })),
    };
    const courseReports: CourseReport[] = [];
    for (const course of publication.courses) courseReports.push(await publishCourse(publishing, course));

    const lists = {
      courses: courseReports,
      certificates: withOutcomes(publication.certificates, templateOutcomes),
      ...(await publishPathsAndSessions(publishing, publication)),
    };
    return {
      changed: Object.values(lists).some((list) => list.some(({ outcome }) => outcome !== "unchanged")),
      ...lists,
    };
  });
}

async function publishPathsAndSessions(
  { tx, tenantId, now, instructors }: Publishing,
  publication: Publication,
): Promise<Pick<PublishReport, "paths" | "sessions">> {
  const courseIds = await idsByKey(tx, courses, tenantId);
  const paths = publication.paths.map((path) => ({
    ...path,
    courseIds: path.courses.map((key) => idOf(courseIds, key)),
  }));
  const sessions = publication.sessions.map((session) => ({
    ...session,
    courseId: session.course && idOf(courseIds, session.course),
    instructorIds: [...new Set(session.instructors)].map((email) => idOf(instructors, email)),
  }));
  return {
    paths: withOutcomes(paths, await publishPaths(tx, tenantId, paths, now)),
    sessions: withOutcomes(sessions, await publishSessions(tx, tenantId, sessions, now)),
  };
}

function withOutcomes(entries: { key: string }[], outcomes: CourseReport["outcome"][]): PublishReport["paths"] {
  return entries.map(({ key }, index) => ({ key, outcome: outcomes[index] ?? "unchanged" }));
}

function refusal(reasons: string[]): ApiError {
  return new ApiError(422, "faulty_content", [...reasons, "Nothing was published."].join("\n"));
}
