import { addEventListener, clearInitialURL, getLinkingURL } from "expo-linking";

/** The link that started the app, if one did. */
export function startingLink(): string | null {
  return getLinkingURL();
}

/**
 * expo-linking remembers the latest link for as long as the process lives, and Android starts the app anew in the
 * same process. So each link is forgotten once it has been read.
 */
export function watchLinks(report: (link: string) => void): () => void {
  clearInitialURL();
  const subscription = addEventListener("url", ({ url }) => {
    clearInitialURL();
    report(url);
  });
  return () => subscription.remove();
}

/** A phone has no address bar to clear. */
export function forgetLocation(): void {}
