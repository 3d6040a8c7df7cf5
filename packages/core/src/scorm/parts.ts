import type { PackageContents } from "../contracts/files";

export interface ScormPart {
  id: string;
  title: string;
}

/** A package's parts are its SCOs. The lesson completes when all of them do. */
export function scoParts(contents: PackageContents): ScormPart[] {
  return contents.items.filter((item) => item.type === "sco").map(({ id, title }) => ({ id, title }));
}

/** A package with no SCO never completes this way: it takes "Mark complete". */
export function allPartsComplete(parts: readonly { id: string }[], completedIds: ReadonlySet<string>): boolean {
  return parts.length > 0 && parts.every((part) => completedIds.has(part.id));
}
