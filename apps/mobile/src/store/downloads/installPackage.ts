import type { FileLink } from "@companion/core/contracts/files";
import type { LocalFile } from "@/device/downloadPort";
import { unpackDownload } from "@/device/packageFolder";
import { loadSavedParts } from "../lessons/savedParts";
import type { AppThunk } from "../types";

/** Gathers all that a downloaded package needs to open with no connection, even if it has never been opened. */
export const installPackage =
  (lessonId: string, link: FileLink, file: LocalFile): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { client }) => {
    if (!link.package) return;
    const { baseUrl, ...contents } = link.package;
    let hostPage: string | null = null;
    if (contents.version) {
      hostPage = (await client.get<string>(`/scorm-host/${contents.version}`, { responseType: "text" })).data;
      await dispatch(loadSavedParts(lessonId));
    }
    await unpackDownload({ ...file, isSinglePage: link.mime === "text/html", contents, hostPage });
  };
