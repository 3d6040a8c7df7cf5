import type { CourseReport } from "@companion/core/contracts/publishReport";
import { describeFinding } from "../../formats/findings";
import { type AddCommand, tenantCommand, type TenantOptions } from "../command";
import { connect } from "../connect";
import { encodingOption, type EncodingOptions } from "../encodingOption";
import { counted, printProgress, printResult } from "../output";
import type { PublishedFolder } from "../publishFolder";

export const publishCommand: AddCommand = (program) => {
  tenantCommand(program, {
    usage: "publish <folder>",
    summary: "Add and update the courses, paths, sessions and certificates of a content folder",
    rules: [
      "Checks the whole folder, sends the files that the server lacks, then publishes in one transaction. If it is cut off, run it again within a day and it carries on.",
      "Whatever is not in the folder stays, so each team may keep its own. To retire a course, set selfEnroll: false and unassign it. No command calls a session off.",
      "Lessons: learners keep their progress through a new title, file or order, but a new key or folder name makes a new lesson or course. Everyone on the course is told of an added lesson, and completed courses stay completed. A removed lesson is archived with its progress until you put it back. That may complete the course for some, so try --dry-run first.",
      "Questions: new attempts get them. Earlier results stand until `quiz regrade`.",
      "Paths: everyone on the path gets an added course, with the path's due date unless that has passed. A course taken out is withdrawn from those who had it only by the path and have not begun it.",
      "Sessions: new seats go to the waitlist, and with fewer nobody loses theirs. Everyone enrolled or waiting is told of a new time, venue or link.",
      "Certificates: each keeps the wording of the day that it was issued. A template added later issues nothing to those who had finished.",
    ],
    example: "publish ./content --tenant acme",
    changesData: true,
  })
    .option("--skip-unsupported", "leave out the questions in a bank that cannot be kept, and publish the rest")
    .addOption(encodingOption())
    .action(async (folder: string, options: TenantOptions & EncodingOptions & { skipUnsupported?: boolean }) => {
      const { publishFolder } = await import("../publishFolder");
      const report = await publishFolder(connect(options), folder, { ...options, onProgress: printProgress });
      printResult(options, report, describePublish(report).join("\n"));
    });
};

function describePublish({ notes, courses, paths, sessions, certificates, newFiles }: PublishedFolder): string[] {
  const entries = [
    ...courses.map((course) => ({ ...course, line: `course ${course.key}${describeLessons(course)}` })),
    ...Object.entries({ path: paths, session: sessions, certificate: certificates }).flatMap(([kind, list]) =>
      list.map((entry) => ({ ...entry, line: `${kind} ${entry.key}` })),
    ),
  ];
  const changes = entries.filter(({ outcome }) => outcome !== "unchanged");
  const totals = `${changes.length} changed, ${entries.length - changes.length} unchanged, ${counted(newFiles.count, "new file")}.`;
  return [
    ...notes.map((note) => `Note: ${describeFinding(note)}`),
    ...changes.map(({ outcome, line }) => `${outcome === "added" ? "Added" : "Updated"} ${line}`),
    changes.length > 0 ? totals : "Nothing to change: all of it is published already.",
  ];
}

function describeLessons({
  lessonsAdded,
  lessonsUpdated,
  lessonsArchived,
  enrollmentsCompleted,
}: CourseReport): string {
  const parts = Object.entries({ added: lessonsAdded, updated: lessonsUpdated, archived: lessonsArchived })
    .filter(([, count]) => count > 0)
    .map(([what, count]) => `${counted(count, "lesson")} ${what}`);
  if (lessonsArchived > 0) parts.push(`which completes ${counted(enrollmentsCompleted, "enrollment")}`);
  return parts.length > 0 ? `: ${parts.join(", ")}` : "";
}
