/** "First aid" and "first  Aid" are one topic. */
export function topicKey(name: string): string {
  return name.normalize("NFKC").trim().replace(/\s+/g, " ").toLowerCase();
}
