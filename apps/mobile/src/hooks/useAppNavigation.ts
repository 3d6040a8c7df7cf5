import { useNavigation } from "@react-navigation/native";
import type { AppNavigation } from "@/navigation/routes";

/** A tab is reached with `popTo("Tabs", { screen: "MyCourses" })`. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
