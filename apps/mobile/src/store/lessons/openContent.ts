import type { Lesson } from "@companion/core/contracts/courses";
import type { FileLink, PackageContents } from "@companion/core/contracts/files";
import { asRequestError, isPassing, type RequestError } from "@/api/requestError";
import type { LocalFile } from "@/device/downloadPort";
import { openUnpacked } from "@/device/packageFolder";
import type { AppThunk } from "../types";
import { askOnceUnlocked } from "./askOnceUnlocked";

export interface DownloadedLesson extends LocalFile {
  fileKey: string;
}

export interface LessonFile {
  uri: string;
  isDownload: boolean;
}

export type OpenPackage = PackageContents & { baseUrl: string };

type Source = { link: FileLink } | { download: DownloadedLesson };

const notServed: RequestError = {
  status: 409,
  code: "no_content_host",
  message: "Your company’s server can’t stream this kind of lesson. Download it in the phone app to open it.",
};

export const linkToFile = (key: string | null): AppThunk<Promise<FileLink>> => askOnceUnlocked(`/files/${key}`);

/** A download of an earlier edition is used only when the current one is out of reach. */
const findSource =
  ({ contentKey }: Lesson, download: DownloadedLesson | null): AppThunk<Promise<Source>> =>
  async (dispatch) => {
    if (download && download.fileKey === contentKey) return { download };
    try {
      return { link: await dispatch(linkToFile(contentKey)) };
    } catch (error) {
      if (download && isPassing(asRequestError(error))) return { download };
      throw error;
    }
  };

export const openFile =
  (lesson: Lesson, download: DownloadedLesson | null): AppThunk<Promise<LessonFile>> =>
  async (dispatch) => {
    const source = await dispatch(findSource(lesson, download));
    return "link" in source
      ? { uri: source.link.url, isDownload: false }
      : { uri: source.download.uri, isDownload: true };
  };

export const openPackage =
  (lesson: Lesson, download: DownloadedLesson | null): AppThunk<Promise<OpenPackage>> =>
  async (dispatch) => {
    const source = await dispatch(findSource(lesson, download));
    if ("download" in source) return openUnpacked(source.download.folderUri);
    const served = source.link.package;
    if (!served?.baseUrl) throw notServed;
    return { ...served, baseUrl: served.baseUrl };
  };
