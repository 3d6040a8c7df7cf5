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
