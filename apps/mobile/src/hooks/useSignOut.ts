import { forgetLocation } from "@/device/incomingLinks";
import { countOf } from "@/format/quantities";
import { useAppStore } from "@/store/hooks";
import { selectUnsentCount } from "@/store/outbox/selectors";
import { signOut } from "@/store/signIn";
import { useConfirm } from "./useConfirm";

/** Signs out, asking first when something has not been sent yet. */
export function useSignOut(): () => Promise<void> {
  const store = useAppStore();
  const confirm = useConfirm();

  return async () => {
    const unsent = selectUnsentCount(store.getState());
    const question = {
      title: `Sign out with ${countOf(unsent, "unsent change")}?`,
      message: "What hasn’t synced stays on this device, and is sent only when you next sign in here.",
      confirmLabel: "Sign out anyway",
      cancelLabel: "Stay signed in",
      destructive: true,
    };
    if (unsent > 0 && !(await confirm(question))) return;
    await store.dispatch(signOut());
    forgetLocation();
  };
}
