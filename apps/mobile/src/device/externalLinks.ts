import { openURL } from "expo-linking";

/** Hands a web address to the browser, or to the app that claims it. */
export async function openExternalLink(url: string): Promise<void> {
  await openURL(url);
}
