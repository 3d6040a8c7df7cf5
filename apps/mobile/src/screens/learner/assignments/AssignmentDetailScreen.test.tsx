import { act, screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths, UploadType, type UploadOptions } from "expo-file-system";
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from "expo-image-picker";
import { Linking } from "react-native";
import { setOnline, startAppAs, tap } from "@/testing/app";
import { host } from "@/testing/host";
import { newCompany } from "@/testing/server";
import type * as Assignments from "../../../../../server/src/testing/assignments";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const { setAssignment } = host.serverHelper<typeof Assignments>("assignments");
const nativeUpload = jest.spyOn(File.prototype, "upload");

/** As both native tasks do it: multipart only when asked, and under the name of the file on disk. */
async function postNatively(this: File, url: string, { uploadType, fieldName, headers }: UploadOptions = {}) {
  const opening = `--cut\r\nContent-Disposition: form-data; name="${fieldName}"; filename="${this.name}"\r\n\r\n`;
  const reply = await host.fetch(url, {
    method: "POST",
    headers: {
      ...headers,
      ...(uploadType === UploadType.MULTIPART && { "content-type": "multipart/form-data; boundary=cut" }),
    },
    body: `${opening}${await this.text()}\r\n--cut--\r\n`,
  });
  return { status: reply.status, body: await reply.text(), headers: {} };
}

let copies = 0;

/** The pickers hand over a copy in the cache, under a name of their own. */
function copyInCache(content = "My work") {
  const copy = new File(Paths.cache, `copy-${++copies}.bin`);
  copy.create({ intermediates: true });
  copy.write(content);
  return copy.uri;
}

async function attachDocuments(...documents: { name: string; size?: number; content?: string }[]) {
  const assets = documents.map(({ content, ...rest }) => ({ ...rest, uri: copyInCache(content), lastModified: 0 }));
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
  await tap("Attach from documents");
}

async function openAssignment(fields: object = {}) {
  const company = await newCompany();
  const ana = await company.addPerson();
  const path = await setAssignment(company, ana, fields);
  await startAppAs(ana, path);
  await screen.findByText("Not submitted");
  const namesOnServer = async () => (await ana.get(path)).submission?.files.map(({ name }: { name: string }) => name);
  return { namesOnServer };
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeUpload.mockImplementation(postNatively);
});

test("the gallery asks permission only when it is opened, and a refusal links to Settings", async () => {
  const { namesOnServer } = await openAssignment({ maxFiles: 3 });
  expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();

  jest.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValueOnce({ granted: false } as never);
  await tap("Attach from gallery");
  await tap("Open Settings");
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();

  const photo = { uri: copyInCache(), fileName: "IMG 0042.jpg", fileSize: 7, width: 1, height: 1 };
  jest.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValueOnce({ granted: true } as never);
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ canceled: false, assets: [photo] });
  await tap("Attach from gallery");
  await tap("Submit");
  await screen.findByText("Submitted");
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining({ selectionLimit: 3 }));
  expect(screen.queryByText("Open Settings")).toBeNull();
  expect(await namesOnServer()).toEqual(["IMG 0042.jpg"]);
});

test("a file that is too large, executable or one too many never leaves the phone", async () => {
  const { namesOnServer } = await openAssignment({ maxFiles: 1 });
  await attachDocuments(
    { name: "film.mp4", size: 51 * 2 ** 20 },
    { name: "setup.exe" },
    { name: "a.pdf" },
    { name: "b.pdf" },
  );
  await screen.findByText("Draft");
  expect(
    screen.getByText(/film.mp4” is larger than the limit of 50 MB.*setup.exe” is a program.*b.pdf” was left out/s),
  ).toBeVisible();
  expect(nativeUpload).toHaveBeenCalledTimes(1);
  expect(await namesOnServer()).toEqual(["a.pdf"]);
});

test("a failed upload says why, leaves the draft its other files, and can be retried", async () => {
  const { namesOnServer } = await openAssignment();
  nativeUpload.mockRejectedValueOnce(new Error("The network connection was lost."));
  await attachDocuments({ name: "lost.pdf" }, { name: "script.txt", content: "#!/bin/sh" }, { name: "fine.pdf" });
  await screen.findByText("Draft");
  expect(screen.getByText("Not uploaded: Connection needed")).toBeVisible();
  expect(screen.getByText(/Not uploaded: “script.txt” is a program/)).toBeVisible();
  expect(await namesOnServer()).toEqual(["fine.pdf"]);

  await tap("Retry lost.pdf");
  await screen.findByRole("button", { name: /^Open lost.pdf/ });
  await tap("Submit");
  await screen.findByText("These did not upload: script.txt.");
  await tap("Submit anyway");
  await screen.findByText("Submitted");
  expect(await namesOnServer()).toEqual(["fine.pdf", "lost.pdf"]);
});

test("an upload shows its progress, and can be cancelled", async () => {
  const { namesOnServer } = await openAssignment();
  nativeUpload.mockImplementationOnce(
    (_url, options) => new Promise((_resolve, reject) => options!.signal!.addEventListener("abort", reject)),
  );
  await attachDocuments({ name: "slow.pdf" });
  await screen.findByText("Uploading, 0%");
  act(() => nativeUpload.mock.lastCall![1]!.onProgress!({ bytesSent: 40, totalBytes: 100 }));
  expect(screen.getByText("Uploading, 40%")).toBeVisible();

  await tap("Cancel slow.pdf");
  await screen.findByRole("button", { name: "Attach from documents", disabled: false });
  expect(screen.queryByText("slow.pdf")).toBeNull();
  expect(await namesOnServer()).toBeUndefined();
});

test("offline it says that a connection is needed, and an upload refused with 401 ends the session", async () => {
  await openAssignment();
  setOnline(false);
  await screen.findByText("Connection needed");
  expect(screen.getByRole("button", { name: "Attach from documents" })).toBeDisabled();

  setOnline(true);
  nativeUpload.mockImplementationOnce(function (this: File, url, options) {
    return postNatively.call(this, url, { ...options, headers: {} });
  });
  await attachDocuments({ name: "plan.pdf" });
  await screen.findByText(/Session expired/);
});
