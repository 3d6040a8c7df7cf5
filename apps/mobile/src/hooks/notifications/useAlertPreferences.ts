import type {
  NotificationKind,
  NotificationPreferences,
  PreferenceChange,
} from "@companion/core/contracts/notifications";
import { useState } from "react";
import { notificationsApi } from "@/services/notifications";
import { useAppSelector } from "@/store/hooks";
import { toastFailure } from "../toastFailure";

interface AlertPreferences {
  /** Undefined until the server has been reached once. */
  preferences: NotificationPreferences | undefined;
  change(kind: NotificationKind, on: boolean): void;
}

export function useAlertPreferences(): AlertPreferences {
  notificationsApi.useAlertPreferencesQuery(undefined);
  const saved = useAppSelector(({ inbox }) => inbox.preferences);
  const [save] = notificationsApi.useChangeAlertPreferencesMutation();
  const [unsaved, setUnsaved] = useState<PreferenceChange[]>([]);

  async function change(kind: NotificationKind, on: boolean): Promise<void> {
    const wanted = { [kind]: on };
    setUnsaved((all) => [...all, wanted]);
    await save(wanted).unwrap().catch(toastFailure);
    setUnsaved((all) => all.filter((each) => each !== wanted));
  }

  return { preferences: saved && Object.assign({}, saved, ...unsaved), change };
}
