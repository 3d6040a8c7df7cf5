import type { PackageItem, ScormVersion } from "@companion/core/contracts/files";
import { DomUtils, parseDocument } from "htmlparser2";
import { declaredCodePage, readText } from "../text";
import { UnreadableFile } from "../unreadableFile";

type Element = ReturnType<typeof DomUtils.findAll>[number];

export interface ScormManifest {
  /** Null when the manifest declares neither version. */
  version: ScormVersion | null;
  title: string;
  /** With each `href` as the manifest spells it, relative to the manifest's folder. */
  items: PackageItem[];
  listedFiles: string[];
}

/** Reads imsmanifest.xml: the items of its default organization, in order and without their nesting. */
export function readManifest(bytes: Buffer): ScormManifest {
  const document = parseDocument(manifestText(bytes), { xmlMode: true });
  const manifest = DomUtils.findOne((element) => localName(element.name) === "manifest", document.children, false);
  if (!manifest) throw new UnreadableFile("imsmanifest.xml is not a manifest: it has no <manifest> element.");

  const organization = defaultOrganization(manifest);
  const resources = descendants(manifest, "resource");
  const resourcesById = new Map(resources.map((resource) => [attribute(resource, "identifier"), resource]));
  const title = textOf(organization && child(organization, "title")) ?? "";
  const items = organization
    ? descendants(organization, "item").flatMap((item) => itemOf(item, resourcesById))
    : resources.filter((resource) => attribute(resource, "href")).map((resource) => launchable(resource, resource));
  if (items.length === 0) throw new UnreadableFile("imsmanifest.xml lists nothing to launch.");

  return {
    version: versionOf(manifest),
    title,
    items: withUniqueIds(items),
    listedFiles: descendants(manifest, "file").map(addressOf),
  };
}

function manifestText(bytes: Buffer): string {
  try {
    return readText(bytes, declaredCodePage(bytes)).text;
  } catch {
    throw new UnreadableFile("imsmanifest.xml is not UTF-8 text, and does not say what it is. Save it as UTF-8.");
  }
}

/** By namespace first: `schemaversion` is often missing, or says "CAM 1.3". */
function versionOf(manifest: Element): ScormVersion | null {
  const namespaces = Object.entries(manifest.attribs).flatMap(([name, uri]) => (name.startsWith("xmlns") ? uri : []));
  if (namespaces.some((uri) => uri.includes("adlcp_v1p3"))) return "2004";
  if (namespaces.some((uri) => uri.includes("adlcp_rootv1p2"))) return "1.2";
  const stated = textOf(descendants(manifest, "schemaversion")[0]) ?? "";
  if (/2004|1\.3/.test(stated)) return "2004";
  return stated === "1.2" ? "1.2" : null;
}

function defaultOrganization(manifest: Element): Element | undefined {
  const list = child(manifest, "organizations");
  if (!list) return undefined;
  const organizations = descendants(list, "organization");
  return organizations.find((one) => attribute(one, "identifier") === attribute(list, "default")) ?? organizations[0];
}

function itemOf(item: Element, resourcesById: ReadonlyMap<string, Element>): PackageItem[] {
  const reference = attribute(item, "identifierref");
  if (!reference) return [];
  const resource = resourcesById.get(reference);
  if (resource && attribute(resource, "href")) return [launchable(item, resource)];
  const cause = resource ? "has no href" : "is not in the manifest";
  throw new UnreadableFile(`"${titleOf(item)}" has no launch file: its resource "${reference}" ${cause}.`);
}

function launchable(item: Element, resource: Element): PackageItem {
  return {
    id: attribute(item, "identifier"),
    title: titleOf(item),
    href: withParameters(addressOf(resource), attribute(item, "parameters")),
    type: attribute(resource, "scormtype").toLowerCase() === "sco" ? "sco" : "asset",
    masteryScore: numberIn(child(item, "masteryscore")),
    scaledPassingScore: scaledPassingScoreOf(item),
    launchData: textOf(child(item, "datafromlms")),
  };
}

function scaledPassingScoreOf(item: Element): number | null {
  const objective = child(item, "sequencing", "objectives", "primaryobjective");
  if (!objective || !["true", "1"].includes(attribute(objective, "satisfiedbymeasure"))) return null;
  return numberIn(child(objective, "minnormalizedmeasure")) ?? 1;
}

/** The element's href under the `xml:base` of itself and all that enclose it. */
function addressOf(element: Element): string {
  let address = attribute(element, "href");
  for (let node: Element["parent"] = element; node && "attribs" in node; node = node.parent) {
    if (/^https?:/i.test(address)) break;
    address = attribute(node, "base").replace(/[^/\\]$/, "$&/") + address;
  }
  return address;
}

function withParameters(href: string, parameters: string): string {
  const added = parameters.replace(/^[?&]+/, "");
  if (!added) return href;
  if (added.startsWith("#")) return href.includes("#") ? href : href + added;
  return href.replace(/^[^#]*/, (path) => `${path}${path.includes("?") ? "&" : "?"}${added}`);
}

/** Progress is kept by item id, and hand-edited manifests repeat ids or leave them out. */
function withUniqueIds(items: PackageItem[]): PackageItem[] {
  const seen = new Set<string>();
  return items.map((item, index) => {
    const id = item.id && !seen.has(item.id) ? item.id : `${item.id}#${index + 1}`;
    seen.add(id);
    return { ...item, id };
  });
}

// Tools disagree on prefixes and letter case (scormtype, scormType), so names are matched without either.
function localName(name: string): string {
  return name.slice(name.indexOf(":") + 1).toLowerCase();
}

function attribute(element: Element, name: string): string {
  const found = Object.entries(element.attribs).find(([key]) => localName(key) === name);
  return found?.[1].trim() ?? "";
}

function child(element: Element, ...[name, ...deeper]: string[]): Element | undefined {
  if (name === undefined) return element;
  const found = DomUtils.findOne((one) => localName(one.name) === name, element.children, false);
  return found ? child(found, ...deeper) : undefined;
}

function descendants(element: Element, name: string): Element[] {
  return DomUtils.findAll((one) => localName(one.name) === name, element.children);
}

function textOf(element: Element | undefined): string | null {
  return (element && DomUtils.textContent(element).trim()) || null;
}

function titleOf(item: Element): string {
  return textOf(child(item, "title")) ?? attribute(item, "identifier");
}

function numberIn(element: Element | undefined): number | null {
  const value = Number.parseFloat(textOf(element) ?? "");
  return Number.isFinite(value) ? value : null;
}
