import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { setAppState, setOnline, startAppAs, tap } from "@/testing/app";
import { publishLessons } from "@/testing/lessons";
import { network } from "@/testing/network";
import { samples, signInAgain } from "@/testing/server";
import { viewers } from "@/testing/viewers";

let course: Awaited<ReturnType<typeof publishLessons>>;
beforeAll(async () => {
  course = await publishLessons([
    { key: "film", type: "video", file: samples.sampleVideo(200) },
    { key: "plan", type: "pdf" },
    { key: "tour", type: "interactive" },
  ]);
});

async function open(key: string, viewer: string) {
  const learner = await course.newLearner();
  await startAppAs(learner, learner.pathTo(key));
  return { learner, view: await screen.findByTestId(viewer) };
}

beforeEach(() => void (viewers.turnedTo = []));

const player = () => viewers.players.at(-1)!;
const saves = () => network.requests.filter((request) => request === "PUT /progress").length;

describe("a video", () => {
  test("resumes once it is ready, and saves what was played on going to the background", async () => {
    const learner = await course.newLearner();
    await learner.put("/progress", {
      lessonId: course.lessons.film,
      deviceId: "a",
      clientSeq: 1,
      lastPositionSec: 150,
    });
    await startAppAs(learner, learner.pathTo("film"));
    await screen.findByTestId("video");

    // The seek is slow, and until it ends the player says that it is at 0.
    const seek = jest.fn();
    Object.defineProperty(player(), "currentTime", { get: () => 0, set: seek });
    act(() => player().becomes("readyToPlay"));
    expect([seek.mock.calls, player().playing]).toEqual([[[150]], true]);
    await waitFor(() => expect(saves()).toBe(1));
    act(() => player().seekTo(0));
    setAppState("background");
    await waitFor(() => expect(saves()).toBe(2));
    await learner.expectOnServer("film", { lastPositionSec: 150 });

    setAppState("active");
    Object.defineProperty(player(), "currentTime", { value: 150, writable: true });
    act(() => player().playFor(5));
    act(() => player().seekTo(199));
    act(() => player().seekTo(20));
    setAppState("background");
    await learner.expectOnServer("film", { status: "in_progress", lastPositionSec: 20, watched: [[150, 155]] });
  });

  test("completes as soon as 90% has been played", async () => {
    const { learner } = await open("film", "video");
    act(() => player().becomes("readyToPlay"));
    act(() => player().playFor(179.5));
    expect(screen.queryByText("Completed")).toBeNull();
    act(() => player().playFor(0.5));
    await screen.findByText("Completed");
    await learner.expectOnServer("film", { status: "completed" });
  });

  test("goes on from the same place with a new link, and offers Retry if that fails too", async () => {
    await open("film", "video");
    const first = player();
    act(() => first.becomes("readyToPlay"));
    act(() => first.playFor(30));
    act(() => first.becomes("error"));
    await waitFor(() => expect(player().uri).not.toBe(first.uri));
    act(() => player().becomes("readyToPlay"));
    expect(player()).toMatchObject({ currentTime: 30, playing: true });

    act(() => player().becomes("error"));
    await tap("Retry");
    await screen.findByTestId("video");
    act(() => player().becomes("readyToPlay"));
    expect(player().currentTime).toBe(30);
  });

  test("stays paused when its link is renewed, and leaves Android's full screen for the new player", async () => {
    const { view } = await open("film", "video");
    const first = player();
    act(() => first.becomes("readyToPlay"));
    fireEvent(view, "fullscreenEnter");
    act(() => first.pause());
    act(() => first.becomes("error"));
    await waitFor(() => expect(player()).not.toBe(first));
    act(() => player().becomes("readyToPlay"));
    expect(player()).toMatchObject({ playing: false, preservesPitch: true });
    expect(viewers.exitFullscreen).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
  });

  test("is given a new link for waiting on data only once the old one has expired", async () => {
    await open("film", "video");
    const first = player();
    const links = () => network.requests.filter((request) => request.startsWith("GET /files/")).length;
    async function stallAfter(seconds: number) {
      act(() => first.becomes("readyToPlay"));
      const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now() + seconds * 1000);
      act(() => first.becomes("loading"));
      clock.mockRestore();
      await act(() => new Promise((resolve) => setImmediate(resolve)));
    }
    await stallAfter(15 * 60 + 100);
    expect(links()).toBe(1);
    await stallAfter(15 * 60 + 201);
    await waitFor(() => expect(player()).not.toBe(first));
  });

  test("does not start in the background, which Android's full screen is not", async () => {
    const { view } = await open("film", "video");
    setAppState("background");
    act(() => player().becomes("readyToPlay"));
    expect(player().playing).toBe(false);
    act(() => player().play());
    expect(player().playing).toBe(false);

    fireEvent(view, "fullscreenEnter");
    act(() => player().play());
    expect(player().playing).toBe(Platform.OS === "android");
  });

  test("keeps its place when the session expires under it", async () => {
    const { learner } = await open("film", "video");
    await learner.expectOnServer("film", { status: "in_progress" });
    act(() => player().becomes("readyToPlay"));
    act(() => player().playFor(4));
    await learner.post("/auth/logout");
    setOnline(false);
    setOnline(true);
    await screen.findByText("Session expired");

    const returning = await signInAgain(learner.email);
    screen.unmount();
    setOnline(false);
    await startAppAs({ ...learner, token: returning.token }, `/courses/${course.id}`);
    expect(await screen.findByText(/Resume at 0:04/)).toBeOnTheScreen();
  });
});

describe("a PDF", () => {
  test("turns by swipe or button without reloading, and completes on its last page", async () => {
    const { learner, view } = await open("plan", "pdf");
    expect(view.props).toMatchObject({ page: 1, trustAllCerts: false });
    fireEvent(view, "loadComplete", 3, "/cache/plan.pdf");
    fireEvent(view, "pageChanged", 2, 3);
    await screen.findByText("Page 2 of 3");

    await tap("Next page");
    expect([viewers.turnedTo, screen.getByTestId("pdf").props.page]).toEqual([[3], 1]);
    fireEvent(view, "pageChanged", 3, 3);
    await learner.expectOnServer("plan", { status: "completed", lastPage: 3 });
  });

  test("keeps its page through iOS's passing by page 1, and through a turn of the phone", async () => {
    const learner = await course.newLearner();
    await learner.put("/progress", { lessonId: course.lessons.plan, deviceId: "a", clientSeq: 1, lastPage: 2 });
    await startAppAs(learner, learner.pathTo("plan"));
    const view = await screen.findByTestId("pdf");
    fireEvent(view, "loadComplete", 3, "/cache/plan.pdf");
    fireEvent(view, "pageChanged", 1, 3);
    fireEvent(view, "layout");
    expect(screen.getByText("Page 2 of 3")).toBeOnTheScreen();

    fireEvent(view, "pageChanged", 2, 3);
    fireEvent(view, "pageChanged", 1, 3);
    fireEvent(view, "layout");
    expect(viewers.turnedTo).toEqual([1]);
  });

  test("saves every 10 s in the foreground, and neither saves nor counts time in the background", async () => {
    jest.useFakeTimers({ advanceTimers: true, doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] });
    const { learner } = await open("plan", "pdf");
    await waitFor(() => expect(saves()).toBe(1));
    await act(() => jest.advanceTimersByTimeAsync(10_000));
    await waitFor(() => expect(saves()).toBe(2));

    setAppState("background");
    await waitFor(() => expect(saves()).toBe(3));
    await act(() => jest.advanceTimersByTimeAsync(120_000));
    expect(saves()).toBe(3);
    setAppState("active");
    await act(() => jest.advanceTimersByTimeAsync(5_000));
    setAppState("background");
    jest.useRealTimers();

    const counted = async () =>
      (await learner.put("/progress", { lessonId: course.lessons.plan, deviceId: "a", clientSeq: 1 })).timeSpentSec;
    await waitFor(async () => expect(await counted()).toBeGreaterThanOrEqual(15));
    expect(await counted()).toBeLessThan(60);
  });
});

test("interactive content stays among its own files, and completes by Mark complete", async () => {
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  const { learner, view } = await open("tour", "web-view");
  const { source, allowFileAccess, onShouldStartLoadWithRequest } = view.props;
  const mayLoad = (url: string, isTopFrame?: boolean) => onShouldStartLoadWithRequest({ url, isTopFrame });

  expect([allowFileAccess, mayLoad(`${source.uri}#next`), mayLoad("https://video.example/1", false)]).toEqual([
    false,
    true,
    true,
  ]);
  expect([mayLoad("blob:null/slide-2"), mayLoad("blob:null/slide-2", true)]).toEqual([true, false]);
  const leaving = ["https://example.com/", "file:///documents/records/", "companion://lessons/1"];
  expect(leaving.map((url) => mayLoad(url))).toEqual([false, false, false]);
  for (const targetUrl of ["https://example.com/window", "learningcompanion://sign-in?token=1", "file:///a.pdf"]) {
    fireEvent(view, "openWindow", { nativeEvent: { targetUrl } });
  }
  expect(openURL.mock.calls).toEqual([["https://example.com/"], ["https://example.com/window"]]);
  expect(screen.getByText("A downloaded lesson can’t open a second window.")).toBeOnTheScreen();

  await tap("Mark complete");
  await learner.expectOnServer("tour", { status: "completed" });
});
