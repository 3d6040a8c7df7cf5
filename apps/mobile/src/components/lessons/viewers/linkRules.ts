import { openExternalLink } from "@/device/externalLinks";

/** Hands a link to the browser, the mail app or the dialler. Other schemes could reach any app, this one included. */
export function openOutside(url: string): void {
  if (/^(https?|mailto|tel):/i.test(url)) openExternalLink(url).catch(() => undefined);
}

/** iOS reports some folders under /private and some not. */
const plain = (url: string): string => url.replace("file:///private/", "file:///");

/** A package stays among its own files, and may embed the web. A site on the web stays on https. */
export function loadsInside(url: string, baseUri: string | null, isTopFrame: boolean): boolean {
  if (url.startsWith("about:") || (baseUri && plain(url).startsWith(plain(baseUri)))) return true;
  if (/^https:/i.test(url)) return !(baseUri && isTopFrame);
  return /^(blob|data|javascript):/i.test(url) && !isTopFrame;
}
