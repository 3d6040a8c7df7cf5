import { FILE_LINK_MINUTES, type FileLink } from "@companion/core/contracts/files";
import { ApiError } from "../../platform/errors";
import type { Platform } from "../../platform/platform";
import type { FileRow } from "./storedFiles";

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
/** A running package finds its files by relative links, so its address cannot be renewed and must last a sitting. */
const PACKAGE_LINK_HOURS = 12;

/** What a signature opens. One made for a package does not open the zip, nor the other way round. */
type Scope = "file" | "package";

export function linkTo({ settings, signer, now }: Platform, file: FileRow, playingSec = 0): FileLink {
  const sign = (scope: Scope, until: Date): string => signer.sign(`${scope}:${file.key}`, until);
  const expiresAt = new Date(now().getTime() + FILE_LINK_MINUTES * MINUTE_MS + playingSec * 1000);
  const contents = file.packages.scorm12 ?? file.packages.scorm2004 ?? file.packages.interactive;
  // On the hour, so that reopening a package finds its files in the browser's cache.
  const sittingEnds = new Date((Math.ceil(now().getTime() / HOUR_MS) + PACKAGE_LINK_HOURS) * HOUR_MS);
  const baseUrl = settings.contentUrl && `${settings.contentUrl}/packages/${sign("package", sittingEnds)}/`;
  // The last segment is for players and downloaders that go by the extension.
  const extension = /\.\w{1,10}$/.exec(file.name)?.[0] ?? "";
  return {
    url: `${settings.publicUrl}/signed/${sign("file", expiresAt)}/file${extension.toLowerCase()}`,
    expiresAt: expiresAt.toISOString(),
    name: file.name,
    size: file.size,
    mime: file.mime,
    package: contents ? { ...contents, baseUrl } : null,
  };
}

export function signedKey({ signer }: Platform, scope: Scope, signature: string): string {
  const text = signer.verify(signature);
  if (!text?.startsWith(`${scope}:`)) throw new ApiError(403, "link_expired", "This link has expired. Open it again.");
  return text.slice(scope.length + 1);
}
