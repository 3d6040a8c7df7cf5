const PREVIEW_CHARACTERS = 200;

/** The start of a long text, for a notification's body. */
export function preview(text: string): string {
  const characters = [...text.trim().replace(/\s+/g, " ")];
  return characters.slice(0, PREVIEW_CHARACTERS).join("") + (characters.length > PREVIEW_CHARACTERS ? "…" : "");
}
