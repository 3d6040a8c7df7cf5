// What each viewer and its web twin both take.
import type { HostCommand } from "@companion/core/contracts/scorm";
import type { Ref } from "react";

export interface PdfPagesProps {
  uri: string;
  title: string;
  /** Counted from 1. */
  page: number;
  /** Called once a page is on screen, whether it was asked for or swiped to. */
  onPageShown(page: number, pageCount: number): void;
  onFail(): void;
}

export interface ContentFrameHandle {
  send(command: HostCommand): void;
}

export interface ContentFrameProps {
  uri: string;
  /** The address that all of a package's files start with. Null for a site on the web. */
  baseUri: string | null;
  title: string;
  /** Whatever the page posted. It is the package's to choose, so it has to be checked. */
  onMessage?(text: string): void;
  onFail(): void;
  ref?: Ref<ContentFrameHandle>;
}
