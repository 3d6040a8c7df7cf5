import type { Config } from "tailwindcss";
import { palettes } from "./src/theme/palettes";

const tokens = Object.fromEntries(Object.keys(palettes.light).map((token) => [token, `var(--${token})`]));

/** For these, a browser declares fifty variables on every element that it restyles. Use a `style` in their place. */
const variableUtilities = [
  "backdropFilter",
  "borderSpacing",
  "boxShadow",
  "contain",
  "filter",
  "fontVariantNumeric",
  "gradientColorStops",
  "ringWidth",
  "scrollSnapType",
  "touchAction",
  "transform",
];

export default {
  content: ["./src/**/*.{ts,tsx}", "!./src/**/*.test.{ts,tsx}"],
  // The theme sets variables itself; "class" only stops NativeWind from following the system as well.
  darkMode: "class",
  corePlugins: Object.fromEntries(variableUtilities.map((name) => [name, false])),
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships no module typings
  presets: [require("nativewind/preset")],
  theme: {
    colors: { ...tokens, transparent: "transparent" },
    extend: { maxWidth: { readable: "680px" } },
  },
} satisfies Config;
