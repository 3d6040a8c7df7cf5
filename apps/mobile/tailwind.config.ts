import type { Config } from "tailwindcss";
import { palettes } from "./src/theme/palettes";

const tokens = Object.fromEntries(Object.keys(palettes.light).map((token) => [token, `var(--${token})`]));

export default {
  content: ["./src/**/*.{ts,tsx}", "!./src/**/*.test.{ts,tsx}"],
  // The theme sets variables itself; "class" only stops NativeWind from following the system as well.
  darkMode: "class",
  // Otherwise every element in a browser declares fifty variables, each time that it is restyled.
  experimental: { optimizeUniversalDefaults: true },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships no module typings
  presets: [require("nativewind/preset")],
  theme: {
    colors: { ...tokens, transparent: "transparent" },
    extend: { maxWidth: { readable: "680px" } },
  },
} satisfies Config;
