import type { ReactElement } from "react";
import { DetailHeader } from "@/components/common/DetailHeader";
import { EmptyPage } from "@/components/common/EmptyPage";
import { Screen } from "@/components/common/Screen";
import { useAppNavigation } from "@/hooks/useAppNavigation";

export function NotFoundScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen>
      <DetailHeader title="Not found" />
      <EmptyPage
        icon="compass"
        title="This link leads nowhere"
        message="It may be mistyped, or meant for someone else."
        action={{ label: "Go to Home", onPress: () => navigation.popTo("Tabs", { screen: "Home" }) }}
      />
    </Screen>
  );
}
