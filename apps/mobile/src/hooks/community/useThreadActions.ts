import { useState } from "react";
import { communityApi, type Writing } from "@/services/community";
import { toast } from "../toast";
import { toastFailure } from "../toastFailure";
import { useAppNavigation } from "../useAppNavigation";
import { useConfirm } from "../useConfirm";

export type { Writing };

export interface ThreadActions {
  reply(parentId?: string): void;
  edit(writing: Writing): void;
  remove(writing: Writing): void;
  /** What the user is about to report. */
  reported: Writing | null;
  askToReport(writing: Writing | null): void;
  report(reason: string): void;
}

export function useThreadActions(postId: string): ThreadActions {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const [reported, askToReport] = useState<Writing | null>(null);
  const [deleteWriting] = communityApi.useDeleteWritingMutation();
  const [reportWriting] = communityApi.useReportWritingMutation();

  async function remove(writing: Writing): Promise<void> {
    const title = `Delete your ${writing.kind}?`;
    const message = "This can’t be undone. Any replies to it will stay.";
    if (!(await confirm({ title, message, confirmLabel: "Delete", destructive: true }))) return;
    await deleteWriting(writing).unwrap();
    if (writing.kind === "post" && navigation.isFocused()) navigation.goBack();
  }

  return {
    reply: (parentId) => navigation.navigate("WriteComment", { postId, parentId }),
    edit({ kind, id }) {
      if (kind === "post") navigation.navigate("EditPost", { postId });
      else navigation.navigate("WriteComment", { postId, editedId: id });
    },
    remove: (writing) => void remove(writing).catch(toastFailure),
    reported,
    askToReport,
    report(reason) {
      if (!reported) return;
      askToReport(null);
      reportWriting({ ...reported, reason })
        .unwrap()
        .then(() => toast.success("Reported to your administrator"), toastFailure);
    },
  };
}
