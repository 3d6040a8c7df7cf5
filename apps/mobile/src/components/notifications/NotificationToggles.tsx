import { notificationKinds } from "@companion/core/contracts/notifications";
import type { ReactElement } from "react";
import { useAlertPreferences } from "@/hooks/notifications/useAlertPreferences";
import { Card } from "../common/Card";
import { SwitchRow } from "../common/SwitchRow";
import { kindLooks } from "./kinds";

/** One switch for each kind of alert. */
export function NotificationToggles(): ReactElement {
  const { preferences, change } = useAlertPreferences();
  return (
    <Card variant="rows">
      {notificationKinds.map((kind) => (
        <SwitchRow
          key={kind}
          {...kindLooks[kind]}
          on={preferences?.[kind] ?? true}
          disabled={!preferences}
          onChange={(on) => change(kind, on)}
        />
      ))}
    </Card>
  );
}
