import { HOST_PAGE, SINGLE_PAGE, type PackageContents } from "@companion/core/contracts/files";
import { Directory, File } from "expo-file-system";
import BlobUtil from "react-native-blob-util";
import { unzip } from "react-native-zip-archive";
import { blameFullDisk } from "./diskSpace";
import type { LocalFile } from "./downloadPort";

interface DownloadedPackage extends LocalFile {
  isSinglePage: boolean;
  contents: PackageContents;
  /** Null for interactive content, which needs no runtime. */
  hostPage: string | null;
}

const filesIn = (folderUri: string): Directory => new Directory(folderUri, "package");
const contentsIn = (folderUri: string): File => new File(folderUri, "contents.json");

/** The unzipper takes a path, and does not percent-decode one. */
const pathOf = (uri: string): string => decodeURIComponent(uri.replace(/^file:\/\//, "").replace(/\/$/, ""));

/** Replaces a downloaded zip or page by a folder that a web view can run. */
export async function unpackDownload(download: DownloadedPackage): Promise<void> {
  const { uri, folderUri, isSinglePage, contents, hostPage } = download;
  const files = filesIn(folderUri);
  files.create({ intermediates: true, overwrite: true });
  if (isSinglePage) {
    new File(uri).moveSync(new File(files, SINGLE_PAGE));
  } else {
    await unzip(pathOf(uri), pathOf(files.uri)).catch(blameFullDisk);
    await mendWindowsPaths(pathOf(files.uri));
    new File(uri).delete();
  }
  if (hostPage) write(new File(files, HOST_PAGE), hostPage);
  write(contentsIn(folderUri), JSON.stringify(contents));
}

export async function openUnpacked(folderUri: string): Promise<{ baseUrl: string } & PackageContents> {
  const contents = JSON.parse(await contentsIn(folderUri).text()) as PackageContents;
  return { ...contents, baseUrl: filesIn(folderUri).uri.replace(/\/?$/, "/") };
}

function write(file: File, text: string): void {
  file.create({ overwrite: true });
  file.write(text);
}

/** PowerShell zips with backslashes, which the iOS unzipper takes for part of a file's name. */
async function mendWindowsPaths(root: string): Promise<void> {
  const { fs } = BlobUtil;
  for (const name of await fs.ls(root)) {
    if (!name.includes("\\") || name.endsWith("\\")) continue;
    const path = `${root}/${name.replaceAll("\\", "/")}`;
    const parent = path.slice(0, path.lastIndexOf("/"));
    if (!(await fs.exists(parent))) await fs.mkdir(parent);
    await fs.mv(`${root}/${name}`, path);
  }
}
