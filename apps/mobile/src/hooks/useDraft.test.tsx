import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { openLink, restartApp, setAppState, startAppAs, tap, typeInto } from "@/testing/app";
import { newCompany, PASSWORD, publishCourse, type Person } from "@/testing/server";

const words = "The east door is";
const valueOf = async (label: string) => (await screen.findByLabelText(label)).props.value;

let company: Awaited<ReturnType<typeof newCompany>>;
let dana: Person;
beforeEach(async () => {
  company = await newCompany();
  dana = await company.addPerson({ role: "instructor" });
});

async function signInAs({ email }: Person) {
  await typeInto("Email", email);
  await typeInto("Password", PASSWORD);
  await tap("Sign in");
  await screen.findByRole("tab", { name: "Home" });
}

test("each form has its own text again after a restart", async () => {
  await publishCourse(company, "fire", { lessons: [{ key: "plan", type: "pdf" }] });
  const post = await dana.post("/posts", { topic: "Safety", title: "Which exit?", body: "Which?" });
  const comment = await dana.post(`/posts/${post.id}/comments`, { body: "Anyone?" });
  const forms = [
    ["/posts/new", "Message"],
    [`/posts/${post.id}/edit`, "Message"],
    [`/posts/${post.id}/comment`, "Your comment"],
    [`/posts/${post.id}/comment?parentId=${comment.id}`, "Your comment"],
    [`/posts/${post.id}/comment?editedId=${comment.id}`, "Your comment"],
    ["/announcements/new", "Message"],
  ] as const;

  await startAppAs(dana);
  for (const [path, label] of forms) {
    await restartApp(path);
    await typeInto(label, `Written at ${path}`);
  }
  for (const [path, label] of forms) {
    await restartApp(path);
    expect(await valueOf(label)).toBe(`Written at ${path}`);
  }
});

test("text outlives an expired session, for its writer alone", async () => {
  await startAppAs(dana, "/posts/new");
  await typeInto("Message", words);
  await dana.post("/auth/logout");
  setAppState("active");
  await screen.findByText(/Session expired/);

  await signInAs(dana);
  openLink("/posts/new");
  expect(await valueOf("Message")).toBe(words);

  screen.unmount();
  await startAppAs(await company.addPerson(), "/posts/new");
  expect(await valueOf("Message")).toBe("");
});

test.each([
  ["sent", ["Post"]],
  ["discarded", ["Close", "Discard"]],
])("text that was %s does not come back", async (_fate, taps) => {
  await startAppAs(dana, "/posts/new");
  await typeInto("Title", "Blocked exit");
  await typeInto("Message", words);
  await restartApp("/posts/new");
  for (const name of taps) await tap(name);
  await screen.findByRole("tab", { name: "Home" });
  await restartApp("/posts/new");
  expect(await valueOf("Message")).toBe("");
});

test("a password is never stored", async () => {
  await startAppAs(dana, "/posts/new");
  await typeInto("Message", words);
  await restartApp("/profile/password");
  await typeInto("New password", "a new long phrase");
  await restartApp();
  const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(stored).toContain(words);
  expect(stored).not.toContain("a new long phrase");
});
