import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { themeChosen } from "@/store/preferences";
import type { ThemeChoice } from "@/theme/palettes";

export function useThemeChoice(): [choice: ThemeChoice, choose: (choice: ThemeChoice) => void] {
  const dispatch = useAppDispatch();
  return [useAppSelector(({ preferences }) => preferences.theme), (choice) => dispatch(themeChosen(choice))];
}
