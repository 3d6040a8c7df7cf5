import type { NotificationKind, NotificationPreferences } from "@companion/core/contracts/notifications";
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
  const [save, saving] = notificationsApi.useChangeAlertPreferencesMutation();
  return {
    preferences: saved && saving.isLoading ? { ...saved, ...saving.originalArgs } : saved,
    change: (kind, on) =>
      void save({ [kind]: on })
        .unwrap()
        .catch(toastFailure),
  };
}
