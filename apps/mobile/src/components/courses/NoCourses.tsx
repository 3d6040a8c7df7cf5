import type { ReactElement } from "react";
import { EmptyState } from "@/components/common/EmptyState";
import { useAppNavigation } from "@/hooks/useAppNavigation";

export function NoCourses(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="book"
      title="No courses yet"
      message="Courses assigned to you will show here. You can also pick one yourself."
      action={{ label: "Browse the Catalog", onPress: () => navigation.navigate("Catalog") }}
    />
  );
}
