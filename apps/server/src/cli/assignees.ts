import type { Assignees } from "@companion/core/contracts/assigning";
import type { Command } from "commander";
import { collect, type TenantOptions } from "./command";

export type AssigneeOptions = TenantOptions & Partial<Record<"course" | "path" | "group" | "email", string[]>>;

export function withAssigneeOptions(command: Command): Command {
  return command
    .option("--course <key>", "a course; may be repeated", collect)
    .option("--path <key>", "a learning path, with all its courses; may be repeated", collect)
    .option("--group <name>", "everyone in a group; may be repeated", collect)
    .option("--email <address>", "one person; may be repeated", collect);
}

export function assigneesOf({ course = [], path = [], group = [], email = [] }: AssigneeOptions): Assignees {
  return { courses: course, paths: path, groups: group, emails: email };
}
