export type LinkVerdict = "load" | "open_outside" | "refuse";

/** Other schemes could reach other apps, or this one's own sign-in links. */
export function opensOutside(url: string): boolean {
  return /^(https?|mailto|tel):/i.test(url);
}

/** iOS reports some folders under /private and some not. */
const plain = (url: string): string => url.replace("file:///private/", "file:///");

/** A package stays among its own files, and may embed the web. A site on the web stays on https. */
export function judgeLink(url: string, baseUri: string | null, isTopFrame: boolean): LinkVerdict {
  if (url.startsWith("about:") || (baseUri && plain(url).startsWith(plain(baseUri)))) return "load";
  if (/^https:/i.test(url) && !(baseUri && isTopFrame)) return "load";
  if (/^(blob|data|javascript):/i.test(url) && !isTopFrame) return "load";
  return opensOutside(url) ? "open_outside" : "refuse";
}
