import type { PublishedFolder } from "../cli/publishFolder";
import { runCli } from "./cli";
import type { Company } from "./company";
import { contentFiles, inFolder, type TestContent, type TestCourse } from "./contentFolder";

export interface TestCourseIds {
  id: string;
  key: string;
  /** Lesson ids by key. */
  lessons: Record<string, string>;
}

export interface Published {
  courses: Record<string, TestCourseIds>;
  report: PublishedFolder;
}

interface Options {
  dryRun?: boolean;
  skipUnsupported?: boolean;
}

/** Writes the content as a folder and publishes it as `companion publish` does. A refusal is thrown. */
export async function publishContent(
  company: Company,
  content: TestContent,
  options: Options = {},
): Promise<Published> {
  // Calling the command's code spares a process, but Jest cannot load it.
  const inVitestOrPlaywright = process.env.VITEST || process.env.TEST_WORKER_INDEX;
  const publish = inVitestOrPlaywright ? publishInProcess : publishByCommand;
  const report = await inFolder(contentFiles(content), (folder) => publish(company, folder, options));
  return { report, courses: Object.fromEntries(report.courses.map((course) => [course.key, course])) };
}

export async function publishCourse(company: Company, key: string, course: TestCourse): Promise<TestCourseIds> {
  return (await publishContent(company, { courses: { [key]: course } })).courses[key]!;
}

async function publishInProcess({ server, key }: Company, folder: string, options: Options): Promise<PublishedFolder> {
  const { AdminClient } = await import("../cli/adminClient");
  const { publishFolder } = await import("../cli/publishFolder");
  return publishFolder(new AdminClient({ ...server, tenant: key, dryRun: options.dryRun }), folder, options);
}

async function publishByCommand({ server, key }: Company, folder: string, options: Options): Promise<PublishedFolder> {
  const flags = [...(options.dryRun ? ["--dry-run"] : []), ...(options.skipUnsupported ? ["--skip-unsupported"] : [])];
  const args = ["publish", folder, "--tenant", key, "--url", server.url, "--json", ...flags];
  const { exitCode, stdout, stderr } = await runCli(args, { ADMIN_KEY: server.adminKey });
  if (exitCode !== 0) throw new Error(stderr);
  return JSON.parse(stdout);
}
