import type { ReactElement } from "react";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { ChipRow } from "@/components/common/ChipRow";
import { DetailHeader } from "@/components/common/DetailHeader";
import { GroupLabel } from "@/components/common/GroupLabel";
import { Row } from "@/components/common/Row";
import { Screen } from "@/components/common/Screen";
import { ScrollBody } from "@/components/common/ScrollBody";
import { NotificationToggles } from "@/components/notifications/NotificationToggles";
import { Portrait } from "@/components/profile/Portrait";
import { zoneName } from "@/format/zoneName";
import { useSignOut } from "@/hooks/useSignOut";
import { useThemeChoice } from "@/hooks/useThemeChoice";
import { useUser } from "@/hooks/useUser";
import type { ScreenProps } from "@/navigation/routes";

const themes = [
  { value: "system", label: "Automatic" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
] as const;

export function ProfileScreen({ navigation: { navigate } }: ScreenProps<"Profile">): ReactElement {
  const { displayName, role, timezone, hasPassword } = useUser();
  const [theme, chooseTheme] = useThemeChoice();
  const signOut = useSignOut();

  return (
    <Screen>
      <DetailHeader title="Profile" />
      <ScrollBody>
        <Portrait />

        {role === "instructor" && (
          <>
            <GroupLabel title="Teaching" />
            <Card variant="rows">
              <Row icon="create" title="Grading Queue" onPress={() => navigate("GradingQueue")} />
              <Row icon="people" title="Session Rosters" onPress={() => navigate("Rosters")} />
              <Row icon="megaphone" title="Send an announcement" onPress={() => navigate("ComposeAnnouncement")} />
            </Card>
          </>
        )}

        <GroupLabel title="Learning" />
        <Card variant="rows">
          <Row icon="stats-chart" title="Progress" onPress={() => navigate("Progress")} />
          <Row icon="ribbon" title="Certificates" onPress={() => navigate("Certificates")} />
          <Row icon="trail-sign" title="Learning Paths" onPress={() => navigate("Paths")} />
          <Row icon="download" title="Downloads" onPress={() => navigate("Downloads")} />
        </Card>

        <GroupLabel title="Account" />
        <Card variant="rows">
          <Row icon="person" title="Name" detail={displayName} onPress={() => navigate("Name")} />
          <Row icon="globe" title="Time zone" detail={zoneName(timezone)} onPress={() => navigate("TimeZone")} />
          <Row
            icon="key"
            title={hasPassword ? "Change password" : "Set a password"}
            onPress={() => navigate("Password")}
          />
        </Card>

        <GroupLabel title="Alerts" />
        <NotificationToggles />

        <GroupLabel title="Theme" />
        <ChipRow wrap label="Theme" chips={themes} chosen={theme} onChoose={chooseTheme} />

        <Button variant="softDanger" icon="log-out-outline" label="Sign out" className="mt-4" onPress={signOut} />
      </ScrollBody>
    </Screen>
  );
}
