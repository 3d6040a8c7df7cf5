import { screen, waitFor } from "@testing-library/react-native";
import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import type * as zipArchive from "react-native-zip-archive";
import { openLink, restartApp, setAppState, setOnline, startAppAs, tap } from "@/testing/app";
import { transfers } from "@/testing/nativeDownload";
import { ios } from "@/testing/nativeFiles";
import { newCompany, publishCourse, samples, type Company, type Person } from "@/testing/server";

const lessons = [
  { key: "plan", title: "The plan", type: "pdf" },
  { key: "drill", title: "The drill", type: "scorm12" },
  { key: "map", title: "The map", type: "pdf", after: "plan" },
] as const;

let company: Company, course: Awaited<ReturnType<typeof publishCourse>>, ana: Person;

const publish = (key: string, ...given: object[]) =>
  publishCourse(company, key, { title: "Fire safety", selfEnroll: true, lessons: given as never });

async function openCourse({ id } = course) {
  await ana.post("/enrollments", { courseId: id });
  await startAppAs(ana, `/courses/${id}`);
}

function foldersOnDisk() {
  const root = new Directory(Paths.document, "downloads", ana.id);
  return root.exists ? root.list() : [];
}

const forever = () => new Promise(() => undefined);
const sound = async () => undefined;

beforeAll(async () => {
  company = await newCompany();
  course = await publish("fire", ...lessons);
});

beforeEach(async () => {
  ana = await company.addPerson();
  transfers.halfway = sound;
});

test("a course that was downloaded and never opened works after a restart in airplane mode", async () => {
  await openCourse();
  await tap("Download course");
  await screen.findByRole("button", { name: "Downloaded. Open Downloads" });

  setOnline(false);
  await restartApp(`/courses/${course.id}`);
  await tap(/^The drill,/);
  const page = (await screen.findByTestId("web-view")).props.source.uri;
  expect(new File(new File(page).parentDirectory, "part-1.html").exists).toBe(true);

  await restartApp(`/courses/${course.id}`);
  await tap(/^The plan,/);
  const { uri } = (await screen.findByTestId("pdf")).props.source;
  expect(uri).toMatch(/^file:.*\.pdf$/);
  expect(await new File(uri).text()).toMatch(/^%PDF/);
});

test("a locked lesson is fetched when it opens, and deleting frees the disk", async () => {
  await openCourse();
  await tap("Download course");
  await tap("Downloaded. Open Downloads");
  await screen.findByText(/^Downloads when it unlocks/);

  await ana.put("/progress", { lessonId: course.lessons.plan, deviceId: "tablet", clientSeq: 1, lastPage: 3 });
  await restartApp("/downloads");
  await screen.findByText(/^3 of 3 downloaded/);
  expect(foldersOnDisk()).toHaveLength(3);

  await tap("Delete all of Fire safety");
  await tap("Delete");
  await screen.findByText("No downloads yet");
  await waitFor(() => expect(foldersOnDisk()).toEqual([]));
});

test("a transfer shows its progress, and cancelling it leaves nothing", async () => {
  transfers.halfway = forever;
  await openCourse();
  await tap("Download The plan");
  openLink("/downloads");
  await screen.findByText(/^50% of/);

  await tap("Cancel downloading The plan");
  await screen.findByText("No downloads yet");
  await waitFor(() => expect(foldersOnDisk()).toEqual([]));
});

test("a broken transfer is never shown as complete, and can be retried", async () => {
  transfers.halfway = () => Promise.reject(new Error("Connection reset"));
  await openCourse();
  await tap("Download The plan");
  openLink("/downloads");
  await screen.findByText("The download was interrupted.");
  expect(screen.getByText(/^0 of 1 downloaded/)).toBeOnTheScreen();
  await waitFor(() => expect(foldersOnDisk()).toEqual([]));

  transfers.halfway = sound;
  await tap("Retry downloading The plan");
  await screen.findByText(/^1 of 1 downloaded/);
});

test("a transfer cut short by closing the app starts again, and its half is swept away", async () => {
  transfers.halfway = forever;
  await openCourse();
  await tap("Download The plan");
  await waitFor(() => expect(foldersOnDisk()).toHaveLength(1));
  new Directory(Paths.document, "downloads", ana.id, "left-by-a-crash").create();

  transfers.halfway = sound;
  await restartApp("/downloads");
  await screen.findByText(/^1 of 1 downloaded/);
  expect(foldersOnDisk()).toHaveLength(1);
});

test("a transfer that broke before the app was closed goes on when it opens", async () => {
  transfers.halfway = () => Promise.reject(new Error("Connection reset"));
  await openCourse();
  await tap("Download The plan");
  await screen.findByRole("button", { name: "Retry downloading The plan" });

  transfers.halfway = sound;
  await restartApp("/downloads");
  expect(await screen.findByText(/^1 of 1 downloaded/)).toBeOnTheScreen();
});

test("a transfer that died in the background starts again, even if the phone says so only after waking", async () => {
  let die!: (error: Error) => void;
  transfers.halfway = () => new Promise((_resolve, reject) => (die = reject));
  await openCourse();
  await tap("Download The plan");
  openLink("/downloads");
  await screen.findByText(/^50% of/);

  setAppState("background");
  setAppState("active");
  transfers.halfway = sound;
  die(new Error("The network connection was lost."));
  expect(await screen.findByText(/^1 of 1 downloaded/)).toBeOnTheScreen();
});

test("iOS leaves a download out of its backups", async () => {
  ios.excludeFromBackupKey.mockClear();
  await openCourse();
  await tap("Download The plan");
  await screen.findByRole("button", { name: "Downloaded: The plan" });
  const excluded = ios.excludeFromBackupKey.mock.calls.map(([path]) => `file://${path}`);
  expect(excluded).toEqual(Platform.OS === "ios" ? [foldersOnDisk()[0]!.uri] : []);
});

test("a disk that fills while a package is unpacked is named as the cause", async () => {
  const free = jest.spyOn(Paths, "availableDiskSpace", "get");
  jest.spyOn(jest.requireMock<typeof zipArchive>("react-native-zip-archive"), "unzip").mockImplementationOnce(() => {
    free.mockReturnValue(0);
    return Promise.reject(new Error("Failed to extract file"));
  });
  await openCourse();
  await tap("Download The drill");
  expect(await screen.findByText(/^Not enough space on this device/)).toBeOnTheScreen();
  await waitFor(() => expect(foldersOnDisk()).toEqual([]));
  free.mockRestore();
});

test("a full disk gets a clear message", async () => {
  const free = jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(1_000);
  await openCourse();
  await tap("Download The plan");
  expect(await screen.findByText(/^Not enough space on this device/)).toBeOnTheScreen();
  free.mockRestore();
});

test("a republished file is offered as an update, and the old copy goes only once the new is whole", async () => {
  const revised = await publish("revised", lessons[0]);
  await openCourse(revised);
  await tap("Download The plan");
  await screen.findByRole("button", { name: "Downloaded: The plan" });
  const [oldCopy] = foldersOnDisk();

  await publish("revised", { ...lessons[0], file: samples.samplePdf(5) });
  await restartApp(`/courses/${revised.id}`);
  transfers.halfway = () => Promise.reject(new Error("Connection reset"));
  await tap("Update The plan");
  await screen.findByRole("button", { name: "Retry downloading The plan" });
  expect(oldCopy!.exists).toBe(true);

  transfers.halfway = sound;
  await tap("Retry downloading The plan");
  await waitFor(() => expect(oldCopy!.exists).toBe(false));
  expect(foldersOnDisk()).toHaveLength(1);
});

test("one user's downloads are not shown to the next", async () => {
  await openCourse();
  await tap("Download The plan");
  await screen.findByRole("button", { name: "Downloaded: The plan" });
  screen.unmount();

  await startAppAs(await company.addPerson(), "/downloads");
  expect(screen.getByText("No downloads yet")).toBeOnTheScreen();
  expect(foldersOnDisk()).toHaveLength(1);
});
