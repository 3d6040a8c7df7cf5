import type { PackageContents, PackageItem, ScormVersion } from "@companion/core/contracts/files";
import { posix } from "node:path";
import { unescape } from "node:querystring";
import { buffer } from "node:stream/consumers";
import { UnreadableFile } from "../unreadableFile";
import { readManifest } from "./readManifest";
import { withZipFiles, type ZipFiles } from "./zipFiles";

export type PackageKind = "scorm12" | "scorm2004" | "interactive";

export interface PackageReading {
  contents: PackageContents;
  notes: string[];
}

const MANIFEST_MB = 20;
const MISSING_FILES_NAMED = 5;
const WEB_ADDRESS = /^https?:\/\//i;

/** Says what a zip holds without unpacking it, or throws an `UnreadableFile`. */
export function readPackage(zipPath: string, kind: PackageKind): Promise<PackageReading> {
  return withZipFiles(zipPath, (files) => describePackage(files, kind));
}

export async function describePackage(files: ZipFiles, kind: PackageKind): Promise<PackageReading> {
  if (kind !== "interactive") return describeScorm(files, kind === "scorm12" ? "1.2" : "2004");
  const start = topmost(files, /(^|\/)index\.html?$/i) ?? topmost(files, /\.html?$/i);
  if (!start) throw new UnreadableFile("The zip has no index.html to start from.");
  return { contents: interactiveContents(start), notes: [] };
}

export function interactiveContents(startPath: string): PackageContents {
  const unscored = { masteryScore: null, scaledPassingScore: null, launchData: null };
  const start: PackageItem = { id: "start", title: "", href: encodePath(startPath), type: "asset", ...unscored };
  return { version: null, title: "", items: [start] };
}

async function describeScorm(files: ZipFiles, version: ScormVersion): Promise<PackageReading> {
  const manifestPath = topmost(files, /(^|\/)imsmanifest\.xml$/i);
  const file = files.get(manifestPath ?? "");
  if (!manifestPath || !file) throw missingManifest(files);
  if (file.size > MANIFEST_MB * 2 ** 20)
    throw new UnreadableFile(`imsmanifest.xml is over the limit of ${MANIFEST_MB} MB.`);

  const manifest = readManifest(await buffer(file.open()));
  if (manifest.version && manifest.version !== version) {
    const type = `scorm${manifest.version.replace(".", "")}`;
    throw new UnreadableFile(
      `The package is SCORM ${manifest.version}, not ${version}. Give the lesson the type ${type}.`,
    );
  }

  const locate = locator(files, posix.dirname(manifestPath));
  const items = manifest.items.map((item) => ({ ...item, href: launchAddress(item, locate) }));
  const missing = [...new Set(manifest.listedFiles)].filter((href) => href && !WEB_ADDRESS.test(href) && !locate(href));
  const notes = missing.length > 0 ? [missingFilesNote(missing)] : [];
  if (items.every((item) => item.type === "asset")) {
    notes.push('The package has no SCO, so it reports nothing: learners finish it with "Mark complete".');
  }
  return { contents: { version, title: manifest.title, items }, notes };
}

/** The matching path nearest the top, which lets a package sit inside a folder. Two that tie are ambiguous. */
function topmost(files: ZipFiles, pattern: RegExp): string | undefined {
  const depth = (path: string): number => path.split("/").length;
  const [first, second] = [...files.keys()].filter((path) => pattern.test(path)).sort((a, b) => depth(a) - depth(b));
  if (first && second && depth(first) === depth(second)) {
    throw new UnreadableFile(`The zip could start from ${first} or from ${second}. Keep one of them at its top.`);
  }
  return first;
}

type Locate = (href: string) => string | undefined;

/** Finds the file that an href means. Authoring tools may or may not percent-encode, and Windows ignores case. */
function locator(files: ZipFiles, folder: string): Locate {
  const fold = (path: string): string => path.normalize().toLowerCase();
  const byFoldedPath = new Map([...files.keys()].map((path) => [fold(path), path]));
  return (href) =>
    [href, unescape(href)]
      .map((spelling) => posix.join(folder, spelling.replaceAll("\\", "/")))
      .map((path) => (files.has(path) ? path : byFoldedPath.get(fold(path))))
      .find((path) => path !== undefined);
}

function launchAddress({ href, title, type }: PackageItem, locate: Locate): string {
  if (WEB_ADDRESS.test(href)) {
    if (type === "asset" && /^https:/i.test(href)) return href;
    throw new UnreadableFile(`"${title}" launches ${href}, which is outside the package. Export it with its files.`);
  }
  const file = href.replace(/[?#].*/s, "");
  const path = locate(file);
  if (!path) throw new UnreadableFile(`The launch file of "${title}", ${file}, is not in the zip.`);
  return encodePath(path) + href.slice(file.length);
}

function encodePath(path: string): string {
  return path.split("/").map(encodeURIComponent).join("/");
}

function missingManifest(files: ZipFiles): UnreadableFile {
  const inner = [...files.keys()].find((path) => /\.zip$/i.test(path));
  const advice = inner
    ? `It holds another zip, ${inner}: publish that one.`
    : "Export it for SCORM 1.2 or 2004, or give the lesson the type interactive.";
  return new UnreadableFile(`The zip has no imsmanifest.xml, so it is not a SCORM package. ${advice}`);
}

function missingFilesNote(missing: string[]): string {
  const others = missing.length - MISSING_FILES_NAMED;
  const named = missing.slice(0, MISSING_FILES_NAMED).join(", ");
  return `The manifest lists files that are not in the zip: ${named}${others > 0 ? ` and ${others} more` : ""}.`;
}
