const MOST_CHARACTERS = 60;

/** Someone's text inside a message, cut short if it is long. */
export function quoted(text: string): string {
  return `“${text.length > MOST_CHARACTERS ? `${text.slice(0, MOST_CHARACTERS)}…` : text}”`;
}
