// What a released version stored on a phone must open in every later one. Each file in savedStores/ is such a
// store. Add one before a release, and never edit one: SAVE_STORE_AS=0.2.0 npm run test:phones -- savedStore
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import type { User } from "@companion/core/contracts/accounts";
import { progressSave } from "@companion/core/contracts/progress";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { File, Paths, type Directory } from "expo-file-system";
import { openLink, restartApp, setOnline, startAppAs, tap, typeInto } from "@/testing/app";
import { network } from "@/testing/network";
import { newCompany, publishCourse, type Person } from "@/testing/server";

interface SavedStore {
  user: User;
  courseId: string;
  attemptId: string;
  keyValues: [string, string][];
  /** By path below the app's documents. */
  files: Record<string, string>;
}

const folder = path.join(process.cwd(), "src/store/savedStores");

const filesIn = (directory: Directory): File[] =>
  directory.list().flatMap((entry) => (entry instanceof File ? entry : filesIn(entry)));

/** A learner downloads a lesson, loses the signal in mid-quiz, and carries on. */
async function learnOffline(): Promise<SavedStore> {
  const company = await newCompany();
  const learner = await company.addPerson();
  const { id: courseId } = await publishCourse(company, "fire", {
    title: "Fire safety",
    selfEnroll: true,
    lessons: [
      { key: "plan", title: "The plan", type: "pdf" },
      { key: "check", title: "The check", type: "quiz" },
    ],
  });
  await learner.post("/enrollments", { courseId });
  const { quizId } = (await learner.get(`/courses/${courseId}`)).modules[0].lessons[1];
  const { id: attemptId } = await learner.post(`/quizzes/${quizId}/attempts`);

  await startAppAs(learner, `/courses/${courseId}`);
  await tap("Download The plan");
  await screen.findByRole("button", { name: "Downloaded: The plan" });
  openLink(`/attempts/${attemptId}/questions`);
  await screen.findByRole("radio", { name: "False" });
  setOnline(false);
  await tap("False", "radio");

  await restartApp(`/courses/${courseId}`);
  await tap(/^The plan,/);
  const pdf = await screen.findByTestId("pdf");
  fireEvent(pdf, "loadComplete", 3);
  fireEvent(pdf, "pageChanged", 3, 3);
  await screen.findByText("Page 3 of 3");
  openLink("/posts/new");
  await typeInto("Title", "Blocked exit");
  await typeInto("Message", "The east door is blocked.");
  await typeInto("Topic", "Safety");
  await tap("Post");
  await restartApp("/profile");
  await tap("Dark", "radio");
  await restartApp();
  screen.unmount();

  const contentOf = (file: File) => (file.extension === ".json" ? file.textSync() : "");
  return {
    user: learner.user,
    courseId,
    attemptId,
    keyValues: (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())) as [string, string][],
    files: Object.fromEntries(
      filesIn(Paths.document).map((file) => [file.uri.replace(Paths.document.uri, ""), contentOf(file)]),
    ),
  };
}

async function expectToOpen({ user, courseId, attemptId, keyValues, files }: SavedStore) {
  await AsyncStorage.multiSet(keyValues);
  for (const [name, text] of Object.entries(files)) {
    const file = new File(Paths.document, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
  }
  setOnline(false);

  await startAppAs({ token: "offline", user } as Person, "/courses");
  await screen.findByRole("button", { name: /^Fire safety,.*50/ });
  await restartApp(`/courses/${courseId}`);
  await tap(/^The plan,/);
  expect(new File((await screen.findByTestId("pdf")).props.source.uri).exists).toBe(true);
  await restartApp(`/attempts/${attemptId}/questions`);
  expect(await screen.findByRole("radio", { name: "False" })).toBeChecked();
  await restartApp("/profile");
  expect(await screen.findByRole("radio", { name: "Dark" })).toBeChecked();

  // No server knows this learner any more, so the wire takes the writes.
  const sent: [string, unknown][] = [];
  await restartApp("/outbox");
  network.wire = async (config) => {
    const body = JSON.parse(config.data);
    sent.push([config.url!, body]);
    return { status: 200, statusText: "", headers: {}, data: body, config };
  };
  await tap("Sync now");
  await waitFor(() => expect(sent).toContainEqual(["/posts", expect.objectContaining({ title: "Blocked exit" })]));
  const saves = sent.filter(([url]) => url === "/progress").map(([, body]) => progressSave.parse(body));
  expect(saves).toContainEqual(expect.objectContaining({ lastPage: 3 }));
}

test("the store that this version saves opens again", async () => {
  const saved = await learnOffline();
  await expectToOpen(saved);
  const version = process.env.SAVE_STORE_AS;
  if (version) writeFileSync(path.join(folder, `${version}.json`), `${JSON.stringify(saved, null, 2)}\n`);
});

for (const name of readdirSync(folder)) {
  test(`the store saved as ${name} opens, with its courses, downloads, answers and Outbox`, () =>
    expectToOpen(JSON.parse(readFileSync(path.join(folder, name), "utf8"))));
}
