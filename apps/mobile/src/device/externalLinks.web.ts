/** expo-linking would take this tab, and the app with it. */
export async function openExternalLink(url: string): Promise<void> {
  window.open(url, "_blank", "noopener,noreferrer");
}
