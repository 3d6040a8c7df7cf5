export function startingLink(): string | null {
  return window.location.href;
}

/** In a browser a link loads the page anew. */
export function watchLinks(): () => void {
  return () => undefined;
}

/** Clears the address bar, so that the next sign-in starts at Home. */
export function forgetLocation(): void {
  window.history.replaceState(null, "", `${process.env.EXPO_BASE_URL ?? ""}/`);
}
