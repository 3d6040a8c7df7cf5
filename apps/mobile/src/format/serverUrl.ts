import { serverAddress } from "@/device/serverAddress";

/** The server names its own files by path. A phone has no page to resolve one against. */
export function serverUrl(pathOrUrl: string): string {
  return pathOrUrl.startsWith("/") ? serverAddress() + pathOrUrl : pathOrUrl;
}
