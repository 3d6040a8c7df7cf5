import { z } from "zod";
import { instant } from "./common";

export const scormVersion = z.enum(["1.2", "2004"]);
export type ScormVersion = z.infer<typeof scormVersion>;

/** Something in a package that can be opened. Only a SCO reports progress. */
const packageItem = z.object({
  id: z.string(),
  title: z.string(),
  /** Percent-encoded and relative to the top of the zip, or an asset's https address. */
  href: z.string(),
  type: z.enum(["sco", "asset"]),
  masteryScore: z.number().nullable(),
  scaledPassingScore: z.number().nullable(),
  launchData: z.string().nullable(),
});
export type PackageItem = z.infer<typeof packageItem>;

/** What a SCORM package or interactive lesson holds. The latter has no version and one item. */
const packageContents = z.object({
  version: scormVersion.nullable(),
  title: z.string(),
  items: z.array(packageItem),
});
export type PackageContents = z.infer<typeof packageContents>;

export const fileKeyParams = z.object({ key: z.string().max(100) });

/** How long a link works, beyond the length of the video that it leads to. */
export const FILE_LINK_MINUTES = 15;

export const fileLink = z.object({
  url: z.string(),
  expiresAt: instant,
  name: z.string(),
  size: z.number(),
  mime: z.string(),
  /** Where a package is served unpacked: `baseUrl` followed by an item's `href`. Null without `CONTENT_URL`. */
  package: packageContents.extend({ baseUrl: z.string().nullable() }).nullable(),
});
export type FileLink = z.infer<typeof fileLink>;

/** The page that holds a SCORM package in a frame and gives it the runtime. It sits at the top of the package. */
export const HOST_PAGE = "companion-host.html";

/** The name under which an interactive lesson that is a single HTML file is served and downloaded. */
export const SINGLE_PAGE = "index.html";
