import type { Operation } from "../operation";
import { communityOperations } from "./community";
import { courseOperations } from "./courses";
import { progress } from "./progress";
import { scormCommit } from "./scormCommit";

/** These names are stored on devices, so renaming one takes a migration. */
const operations = { progress, scormCommit, ...courseOperations, ...communityOperations };

export type OperationName = keyof typeof operations;
export type PayloadOf<Name extends OperationName> = Parameters<(typeof operations)[Name]["request"]>[0];

export function operationNamed(name: OperationName): Operation<unknown> {
  return operations[name];
}
