import type { Lesson } from "@companion/core/contracts/courses";
import type { FileLink } from "@companion/core/contracts/files";
import { unpackDownload } from "@/device/packageFolder";
import { loadSavedParts } from "./lessons/savedParts";
import type { AppThunk } from "./types";

interface FinishedDownload {
  lesson: Pick<Lesson, "id">;
  link: FileLink;
  fileUri: string;
  folderUri: string;
}

/** Gathers all that a downloaded package needs to open with no connection, even if it has never been opened. */
export const installPackage =
  ({ lesson, link, fileUri, folderUri }: FinishedDownload): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { client }) => {
    if (!link.package) return;
    const { baseUrl, ...contents } = link.package;
    let hostPage: string | null = null;
    if (contents.version) {
      hostPage = (await client.get<string>(`/scorm-host/${contents.version}`, { responseType: "text" })).data;
      await dispatch(loadSavedParts(lesson.id));
    }
    await unpackDownload({ fileUri, folderUri, isSinglePage: link.mime === "text/html", contents, hostPage });
  };
