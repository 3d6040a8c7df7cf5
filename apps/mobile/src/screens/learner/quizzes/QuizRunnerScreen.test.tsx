import { act, screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";
import { AccessibilityInfo, BackHandler, Modal } from "react-native";
import { restartApp, setAppState, setOnline, startAppAs, tap, typeInto } from "@/testing/app";
import { cutWire, network, soundWire } from "@/testing/network";
import { assignQuiz, questions } from "@/testing/quizzes";
import { samples } from "@/testing/server";

const { single, shortAnswer } = questions;
const radio = (name: string) => screen.findByRole("radio", { name });
const timer = () => screen.getByRole("timer");

afterEach(() => jest.restoreAllMocks());

/** Moves one of the phone's clocks forward, and leaves it running. */
function advance(clock: { now(): number }, ms: number) {
  const now = clock.now.bind(clock);
  Object.defineProperty(clock, "now", { value: () => now() + ms, configurable: true, writable: true });
  restorers.push(() => Object.defineProperty(clock, "now", { value: now, configurable: true, writable: true }));
}
const restorers: (() => void)[] = [];
afterEach(() =>
  restorers
    .splice(0)
    .reverse()
    .forEach((restore) => restore()),
);

async function startQuiz(quiz: object) {
  const assigned = await assignQuiz(quiz);
  await startAppAs(assigned.ana, assigned.intro);
  await tap("Start");
  await screen.findByText(/^1 of \d+$/);
  const { openAttemptId } = await assigned.ana.get(assigned.intro);
  const onServer = () => assigned.ana.get(`/attempts/${openAttemptId}`);
  return { ...assigned, onServer };
}

test("the pictures load before the clock starts", async () => {
  const { ana, intro } = await assignQuiz(
    { questions: [{ ...single, image: "a.png" }] },
    { "a.png": samples.samplePicture() },
  );
  let arrive!: (loaded: boolean) => void;
  const prefetch = jest.spyOn(Image, "prefetch").mockReturnValue(new Promise((resolve) => (arrive = resolve)));
  await startAppAs(ana, intro);
  await tap("Start");
  await waitFor(() => expect(prefetch).toHaveBeenCalledWith(expect.stringMatching(/^http/)));
  expect((await ana.get(intro)).attemptsUsed).toBe(0);

  arrive(true);
  expect(await radio("Reception")).toBeOnTheScreen();
});

test("answers typed with no connection survive a kill, and go out without the quiz being opened", async () => {
  const { intro, onServer } = await startQuiz({ questions: [single, shortAnswer] });
  setOnline(false);
  await tap("Reception", "radio");
  await tap("Next");
  await typeInto("Your answer", "The yard");
  expect(screen.getByLabelText("Your answer")).toHaveProp("autoCorrect", false);
  await screen.findByText(/Connection needed/);

  await restartApp(intro);
  await tap("Resume attempt");
  expect(await screen.findByLabelText("Your answer")).toHaveDisplayValue("The yard");

  await restartApp();
  setOnline(true);
  await waitFor(async () => expect((await onServer()).answers).toHaveLength(2));
});

test("a slow reply from before an edit does not undo it", async () => {
  await startQuiz({ questions: [single] });
  await tap("Reception", "radio");
  await screen.findByText("Saved");

  let release: (() => void) | undefined;
  network.wire = async (request, deliver) => {
    const reply = await deliver();
    if (request.method === "get" && request.url!.startsWith("/attempts/"))
      await new Promise<void>((resolve) => (release = resolve));
    return reply;
  };
  setAppState("background");
  setAppState("active");
  await waitFor(() => expect(release).toBeDefined());
  await tap("The fire service", "radio");
  await screen.findByText("Saved");
  await act(async () => release!());

  expect(await radio("The fire service")).toBeChecked();
});

test("the result is drawn from the submit's own reply, which is safe to ask for twice", async () => {
  await startQuiz({ questions: [single] });
  await tap("The fire service", "radio");
  network.wire = (_request, deliver) => deliver().then(() => cutWire(_request, deliver));
  await tap("Submit");
  await screen.findByText(/not submitted yet/);

  network.wire = (request, deliver) => (request.url!.endsWith("/submit") ? deliver() : new Promise(() => undefined));
  await tap("Submit");
  expect(await screen.findByText("1 of 1 point")).toBeOnTheScreen();
});

test("a result says so when answers arrived too late to count", async () => {
  const { ana, onServer } = await startQuiz({ timeLimitSec: 8, questions: [single] });
  setOnline(false);
  await tap("The fire service", "radio");
  await screen.findByText("Time is up");
  await ana.post(`/attempts/${(await onServer()).id}/submit`, {});
  setOnline(true);

  expect(await screen.findByText(/did not count/)).toBeOnTheScreen();
});

test("setting the phone's clock changes nothing, but time asleep counts", async () => {
  const { onServer } = await startQuiz({ timeLimitSec: 1200, questions: [single] });
  advance(Date, 600_000);
  await act(() => new Promise((resolve) => setTimeout(resolve, 1100)));
  expect(timer()).toHaveTextContent(/19:\d\d/);

  // The same jump, found on waking with no server to ask, is taken for sleep.
  setAppState("background");
  network.wire = cutWire;
  setAppState("active");
  await waitFor(() => expect(timer()).toHaveTextContent(/(?<!1)9:\d\d/));

  network.wire = soundWire;
  await tap("Reception", "radio");
  await waitFor(() => expect(timer()).toHaveTextContent(/19:\d\d/));
  expect((await onServer()).status).toBe("in_progress");
});

test("the countdown warns aloud at 5 minutes and at 1, and only the server can end the attempt", async () => {
  const { onServer } = await startQuiz({ timeLimitSec: 600, questions: [single] });
  const said = jest.spyOn(AccessibilityInfo, "announceForAccessibility");
  network.wire = cutWire;
  advance(performance, 300_000);
  await waitFor(() => expect(said).toHaveBeenCalledWith("Less than 5 minutes left"));
  advance(performance, 240_000);
  await waitFor(() => expect(said).toHaveBeenCalledWith("Less than 1 minute left"));
  advance(performance, 60_000);
  await screen.findByText("Time is up");

  network.wire = soundWire;
  expect(await radio("Reception")).toBeOnTheScreen();
  expect((await onServer()).status).toBe("in_progress");
});

test("the phone's own Back asks before leaving", async () => {
  const listen = jest.spyOn(BackHandler, "addEventListener");
  await startQuiz({ timeLimitSec: 600, questions: [single] });
  act(() => void listen.mock.calls.findLast(([event]) => event === "hardwareBackPress")![1]({} as never));

  await screen.findByText(/The clock keeps running\.$/);
  await tap("Leave");
  expect(await screen.findByRole("button", { name: "Resume attempt" })).toBeOnTheScreen();
});

test("the check before submitting takes over the overview's modal, as iOS cannot swap one for another", async () => {
  await startQuiz({ questions: [single] });
  await tap("All questions");
  const modal = screen.UNSAFE_getByType(Modal);
  await tap("Submit quiz");
  await screen.findByText("Submit now?");
  expect(screen.UNSAFE_getByType(Modal) === modal).toBe(true);
});

test("a finger's second tap turns another page, but submits only after a pause, from another spot or by insisting", async () => {
  const { onServer } = await startQuiz({ questions: [single, shortAnswer, questions.essay] });
  const finger = (timestamp: number, pageX = 300) => ({ timestamp, pageX, pageY: 800 });
  await tap("Next", "button", finger(1000));
  await tap("Next", "button", finger(1200));
  await screen.findByText("3 of 3");
  await tap("Submit", "button", finger(1400));
  expect(screen.queryByText("Submit now?")).toBeNull();

  await tap("Submit", "button", finger(1900));
  await tap("Keep going", "button", finger(2000, 200));
  for (const timestamp of [2100, 2200, 2300]) {
    expect(screen.queryByText("Submit now?")).toBeNull();
    await tap("Submit", "button", finger(timestamp, 200));
  }
  await tap("Submit anyway");
  await waitFor(async () => expect((await onServer()).status).toBe("graded"));
});

test("with no attempt left Start refuses, until another is granted", async () => {
  const { company, ana, intro } = await assignQuiz({ maxAttempts: 1, questions: [single] });
  await ana.post(`/attempts/${(await ana.post(`${intro}/attempts`)).id}/submit`, {});
  await startAppAs(ana, "/");
  await screen.findByText("Out of attempts");
  await tap("Resume");
  await tap("Start");
  await screen.findByText("No attempts left");

  await company.admin.post("/quizzes/extra-attempt", { course: "fire", quiz: "check", email: ana.email });
  await tap("Start");
  expect(await radio("Reception")).toBeOnTheScreen();
});
