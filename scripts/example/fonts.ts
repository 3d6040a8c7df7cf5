import { fileURLToPath } from "node:url";

function notoSans(weight: string): string {
  return fileURLToPath(import.meta.resolve(`@expo-google-fonts/noto-sans/${weight}/NotoSans_${weight}.ttf`));
}

export const fonts = { regular: notoSans("400Regular"), bold: notoSans("700Bold") };
