import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, render, screen, waitFor } from "@testing-library/react-native";
import { App } from "./App";
import { queueProgress } from "./store/outbox/queue";
import { openLink, restartApp, setOnline, startAppAs, tap } from "./testing/app";
import { Device, rememberSignIn } from "./testing/device";
import { phone } from "./testing/phone";
import { newCompany, type Person } from "./testing/server";

let ana: Person;
beforeAll(async () => void (ana = await (await newCompany()).addPerson()));

test("an app that was deleted and installed again is not signed in by what iOS left in the keychain", async () => {
  await startAppAs(ana);
  screen.unmount();
  await act(() => new Promise((resolve) => setTimeout(resolve, 20)));
  await AsyncStorage.clear();

  render(<App />);
  await screen.findByRole("button", { name: "Sign in" });
  expect(phone.keychain.size).toBe(0);
});

test("a link is followed once, and not again when Android starts the app anew in the same process", async () => {
  await startAppAs(ana, "/downloads");
  await screen.findByText("No downloads yet");
  await restartApp();
  expect(screen.queryByText("No downloads yet")).toBeNull();

  openLink("/downloads");
  await screen.findByText("No downloads yet");
  await restartApp();
  expect(screen.queryByText("No downloads yet")).toBeNull();
});

test("an Outbox that cannot be read is not written over, and the fault is not left under the splash", async () => {
  setOnline(false);
  const earlier = await new Device(ana).start();
  earlier.store.dispatch(queueProgress({ courseId: ana.id, lessonId: ana.id, lastPage: 2 }, "The plan"));
  await earlier.stop();
  await rememberSignIn(ana);

  const read = jest.mocked(AsyncStorage.getItem);
  const soundRead = read.getMockImplementation()!;
  read.mockImplementation((key) => (key.endsWith("/outbox") ? Promise.reject(new Error("Disk I/O")) : soundRead(key)));
  const logged = jest.spyOn(console, "error").mockImplementation();
  render(<App />);
  await screen.findByText("Something went wrong");
  await waitFor(() => expect(phone.showsSplash).toBe(false));
  logged.mockRestore();

  read.mockImplementation(soundRead);
  await tap("Try again");
  expect(await screen.findByRole("button", { name: "1 change waiting to sync" })).toBeOnTheScreen();
});
