import { createContext, use } from "react";
import { palettes, type Palette, type Scheme } from "./palettes";

export const SchemeContext = createContext<Scheme>("light");

/** The current colours as values, for what takes no class: icons, SVG, gradients. */
export function useColors(): Palette {
  return palettes[use(SchemeContext)];
}
