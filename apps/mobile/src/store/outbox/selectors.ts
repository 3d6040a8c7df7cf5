import type { PendingProgress } from "@companion/core/courses/pendingProgress";
import { createSelector } from "@reduxjs/toolkit";
import type { OperationName, PayloadOf } from "./operations";
import type { OutboxItem, OutboxState } from "./slice";

interface WithOutbox {
  outbox: OutboxState;
}

export type PendingCourseProgress = PendingProgress & { courseId: string };

const selectWaiting = ({ outbox }: WithOutbox): OutboxItem[] => outbox.waiting;

export function payloadsOf<Name extends OperationName>(
  items: readonly OutboxItem[],
  ...ops: Name[]
): PayloadOf<Name>[] {
  return items.filter(({ op }) => ops.includes(op as Name)).map(({ payload }) => payload as PayloadOf<Name>);
}

/** Makes a selector of the unsent payloads of some operations, oldest first. Call it once, outside components. */
export function pendingPayloadsSelector<Name extends OperationName>(
  ...ops: Name[]
): (state: WithOutbox) => PayloadOf<Name>[] {
  const none: PayloadOf<Name>[] = [];
  return createSelector(selectWaiting, (waiting) => {
    const payloads = payloadsOf(waiting, ...ops);
    return payloads.length > 0 ? payloads : none;
  });
}

/** Progress that the server has not been told of yet, as core's rules take it. */
export const selectPendingProgress: (state: WithOutbox) => PendingCourseProgress[] = pendingPayloadsSelector(
  "progress",
  "scormCommit",
);

/** The progress among the items of an `itemsSent` action. */
export function progressIn(items: readonly OutboxItem[]): PendingCourseProgress[] {
  return payloadsOf(items, "progress", "scormCommit");
}

export const selectUnsentCount = ({ outbox }: WithOutbox): number => outbox.waiting.length + outbox.refused.length;
