import type { ReactElement } from "react";
import { IconButton } from "@/components/common/IconButton";
import { useAppNavigation } from "@/hooks/useAppNavigation";

export function CatalogButton(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <IconButton
      variant="ring"
      icon="compass-outline"
      label="Catalog"
      className="-mx-1.5"
      onPress={() => navigation.navigate("Catalog")}
    />
  );
}
