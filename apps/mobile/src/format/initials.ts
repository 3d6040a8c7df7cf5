/** The first letters of the first two words: "Fire safety" gives FS. */
export function initialsOf(name: string): string {
  const words = name.match(/[\p{L}\p{N}]\S*/gu) ?? [];
  return words
    .slice(0, 2)
    .map(([first]) => first)
    .join("")
    .toUpperCase();
}
