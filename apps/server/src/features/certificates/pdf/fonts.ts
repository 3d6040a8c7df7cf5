import { existsSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { create, type Font } from "fontkit";
import { shippedFiles } from "../../../platform/shippedFiles";
import fontFiles from "./fontFiles.json";

export type FontName = keyof typeof fontFiles;
export type Weight = Extract<FontName, "regular" | "bold">;

const otherScripts = Object.keys(fontFiles).filter((name) => name !== "regular" && name !== "bold") as FontName[];

// Read when first needed: most companies never need the large ones.
const loaded = new Map<FontName, Font>();

export function fontNamed(name: FontName): Font {
  const known = loaded.get(name);
  if (known) return known;
  // The build copies the fonts beside the server. Run from source, they are still in their packages.
  const shipped = path.join(shippedFiles.fonts, path.basename(fontFiles[name]));
  const file = existsSync(shipped) ? shipped : createRequire(import.meta.url).resolve(fontFiles[name]);
  const font = create(readFileSync(file)) as Font;
  loaded.set(name, font);
  return font;
}

/** The first font that can draw every character of one letter, with its accents. */
export function fontFor(letter: string, weight: Weight): FontName {
  const visible = Array.from(letter.replace(/\p{Default_Ignorable_Code_Point}/gu, ""));
  const covers = (name: FontName): boolean =>
    visible.every((character) => fontNamed(name).hasGlyphForCodePoint(character.codePointAt(0) ?? 0));
  return [weight, ...otherScripts].find(covers) ?? weight;
}

/** Only the Latin font has a bold, and a text that is bold in parts looks like a mistake. */
export function evenWeight(text: string, weight: Weight): Weight {
  return Array.from(text).every((letter) => fontFor(letter, weight) === weight) ? weight : "regular";
}
