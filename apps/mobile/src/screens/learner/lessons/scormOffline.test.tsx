import { createContext, runInContext } from "node:vm";
import { act, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { BackHandler } from "react-native";
import { restartApp, setAppState, setOnline, startAppAs, tap } from "@/testing/app";
import { publishLessons } from "@/testing/lessons";
import { samples, signInAgain } from "@/testing/server";
import { viewers } from "@/testing/viewers";

let course: Awaited<ReturnType<typeof publishLessons>>;
beforeAll(async () => {
  const zip = await samples.zipOf({ "My tour_index.html": "Zipped on Windows" });
  const fromPowerShell = Buffer.from(zip.toString("latin1").replaceAll("tour_", "tour\\"), "latin1");
  course = await publishLessons(
    [
      { key: "drill", type: "scorm2004" },
      { key: "tour", type: "interactive", file: "tour.zip" },
      { key: "page", type: "interactive" },
    ],
    { "tour.zip": fromPowerShell },
  );
});

async function download(key: string) {
  await tap(`Download ${key}`);
  await screen.findByRole("button", { name: `Downloaded: ${key}` });
}

/** Runs the host page that was downloaded, as the web view would, with a frame that only notes where it is sent. */
async function runHostPage() {
  const { props } = await screen.findByTestId("web-view");
  const visited: string[] = [];
  const frame: any = {
    contentWindow: { location: { replace: (url: URL) => (visited.push(String(url)), frame.onload?.()) } },
  };
  const page = createContext({
    document: { querySelector: () => frame },
    location: { href: props.source.uri },
    addEventListener() {},
    ReactNativeWebView: {
      postMessage: (data: string) => screen.getByTestId("web-view").props.onMessage({ nativeEvent: { data } }),
    },
    URL,
    console,
    setTimeout: () => 0,
    clearTimeout() {},
  });
  viewers.injected = (script) => runInContext(script, page);
  runInContext("var window = this", page);
  const html = await new File(props.source.uri).text();
  act(() => [...html.matchAll(/<script>(.*?)<\/script>/gs)].forEach(([, script]) => runInContext(script!, page)));
  page.API_1484_11.Initialize("");
  return { props, visited, lms: page.API_1484_11, post: page.ReactNativeWebView.postMessage };
}

test("a package that was downloaded and never opened runs offline, resumes after a restart, and syncs", async () => {
  const learner = await course.newLearner();
  const fromTablet = { deviceId: "tablet", clientSeq: 1, cmi: { "cmi.location": "2" } };
  await learner.post(`/scorm/${course.lessons.drill}/commit`, fromTablet);
  await startAppAs(learner, `/courses/${course.id}`);
  await download("drill");
  setOnline(false);
  await restartApp(learner.pathTo("drill"));

  const first = await runHostPage();
  const folder = first.props.allowingReadAccessToURL;
  expect(first.props).toMatchObject({ allowFileAccess: true, allowFileAccessFromFileURLs: true });
  expect(first.props.allowUniversalAccessFromFileURLs).toBeUndefined();
  expect([first.visited, new File(first.visited[0]!).exists]).toEqual([[`${folder}part-1.html`], true]);
  expect(first.lms.GetValue("cmi.location")).toBe("2");
  first.lms.SetValue("cmi.location", "3");
  setAppState("background");

  setAppState("active");
  await restartApp(learner.pathTo("drill"));
  const { lms, visited } = await runHostPage();
  expect([lms.GetValue("cmi.entry"), lms.GetValue("cmi.location")]).toEqual(["resume", "3"]);
  lms.SetValue("cmi.completion_status", "completed");
  await tap("Back");
  await waitFor(() => expect(screen.queryByTestId("web-view")).not.toBeOnTheScreen());
  expect(visited.at(-1)).toBe("about:blank");

  setOnline(true);
  await learner.expectOnServer("drill", { status: "completed" });
});

test("what a package has not committed yet is kept when the session expires", async () => {
  const learner = await course.newLearner();
  await startAppAs(learner, `/courses/${course.id}`);
  await download("drill");
  await tap(/^drill/);
  (await runHostPage()).lms.SetValue("cmi.location", "7");
  await learner.post("/auth/logout");
  setOnline(false);
  setOnline(true);
  await screen.findByText("Session expired");

  const { token } = await signInAgain(learner.email);
  screen.unmount();
  await startAppAs({ ...learner, token }, learner.pathTo("drill"));
  expect((await runHostPage()).lms.GetValue("cmi.location")).toBe("7");
});

test("Android's Back leaves a package only after its last commit", async () => {
  const listen = jest.spyOn(BackHandler, "addEventListener");
  const learner = await course.newLearner();
  await startAppAs(learner, `/courses/${course.id}`);
  await download("drill");
  await tap(/^drill/);
  (await runHostPage()).lms.SetValue("cmi.completion_status", "completed");

  act(() => void listen.mock.lastCall![1]({} as never));
  await waitFor(() => expect(screen.queryByTestId("web-view")).not.toBeOnTheScreen());
  await learner.expectOnServer("drill", { status: "completed" });
});

test("whatever a package posts, it can commit only a checked cmi to its own lesson", async () => {
  const learner = await course.newLearner();
  await startAppAs(learner, `/courses/${course.id}`);
  await download("drill");
  await tap(/^drill/);
  const { post } = await runHostPage();

  const cmi = { "cmi.success_status": "passed", "cmi.location": "x".repeat(1_001) };
  const posted = [{ type: "commit", cmi: { a: 1 } }, null, { type: "commit", lessonId: course.lessons.tour, cmi }];
  act(() => ["{", ...posted.map((message) => JSON.stringify(message))].forEach(post));
  await learner.expectOnServer("drill", { status: "completed" });
  expect((await learner.get(`/scorm/${course.lessons.drill}`)).items[0].cmi).toEqual({
    "cmi.success_status": "passed",
  });
  await learner.expectOnServer("tour", { status: "not_started" });
});

test.each([
  ["tour", "Zipped on Windows"],
  ["page", "An interactive page"],
])("the interactive lesson %s opens from its download", async (key, text) => {
  const learner = await course.newLearner();
  await startAppAs(learner, `/courses/${course.id}`);
  await download(key);
  setOnline(false);
  await restartApp(learner.pathTo(key));
  const { source } = (await screen.findByTestId("web-view")).props;
  expect(await new File(source.uri).text()).toContain(text);
});
