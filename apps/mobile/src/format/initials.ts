/** The first letters of the first two words: "Fire safety" gives FS, and "Leading a team" LT. */
export function initialsOf(name: string): string {
  const words = name.match(/[\p{L}\p{N}]\S*/gu) ?? [];
  return words
    .filter((word, at) => at === 0 || !/^\p{Ll}$/u.test(word))
    .slice(0, 2)
    .map(([first]) => first)
    .join("")
    .toUpperCase();
}
