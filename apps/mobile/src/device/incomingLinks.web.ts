export function startingLink(): string | null {
  return window.location.href;
}

/** In a browser a link loads the page anew. */
export function watchLinks(): () => void {
  return () => undefined;
}

export function forgetLocation(): void {
  window.history.replaceState(null, "", `${process.env.EXPO_BASE_URL ?? ""}/`);
}
