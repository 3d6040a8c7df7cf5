import type { ReactElement } from "react";
import { View } from "react-native";
import { Avatar } from "@/components/common/Avatar";
import { QueryView } from "@/components/common/QueryView";
import { Screen } from "@/components/common/Screen";
import { TabHeader } from "@/components/common/TabHeader";
import { Tappable } from "@/components/common/Tappable";
import { CatalogButton } from "@/components/courses/CatalogButton";
import { Dashboard } from "@/components/home/Dashboard";
import { Bell } from "@/components/notifications/Bell";
import { useEntries } from "@/hooks/courses/useEntries";
import { useUser } from "@/hooks/useUser";
import type { ScreenProps } from "@/navigation/routes";

export function HomeScreen({ navigation }: ScreenProps<"Home">): ReactElement {
  const { displayName, avatarUrl } = useUser();
  const courses = useEntries();
  const avatar = (
    <View>
      <Avatar name={displayName} url={avatarUrl} />
      <Tappable
        aria-label="Profile"
        onPress={() => navigation.navigate("Profile")}
        className="absolute inset-0 rounded-full active:bg-page"
      />
    </View>
  );

  return (
    <Screen>
      <TabHeader leadIn="Hello," title={displayName} leading={avatar}>
        <CatalogButton />
        <Bell />
      </TabHeader>
      <QueryView query={courses}>{(entries) => <Dashboard entries={entries} />}</QueryView>
    </Screen>
  );
}
