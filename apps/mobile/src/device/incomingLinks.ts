import * as Linking from "expo-linking";

/** The link that started the app, if one did. */
export function startingLink(): string | null {
  return Linking.getLinkingURL();
}

export function watchLinks(report: (link: string) => void): () => void {
  const subscription = Linking.addEventListener("url", ({ url }) => report(url));
  return () => subscription.remove();
}

/** Forgets where the app was, so that the next sign-in starts at Home. */
export function forgetLocation(): void {
  Linking.clearInitialURL();
}
