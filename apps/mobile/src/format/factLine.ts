/** "5 of 8 lessons · 15 min left", which wraps between its facts and not inside one. */
export function factLine(facts: readonly string[]): string {
  return facts.map((fact) => fact.replaceAll(" ", "\u00a0")).join("\u00a0· ");
}
