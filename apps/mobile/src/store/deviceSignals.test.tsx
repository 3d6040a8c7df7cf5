import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { openLink, setAppState, setOnline, startAppAs, tap } from "@/testing/app";
import { network, soundWire } from "@/testing/network";
import { newCompany } from "@/testing/server";

afterEach(() => jest.restoreAllMocks());

async function openOffline() {
  setOnline(false);
  await startAppAs(await (await newCompany()).addPerson());
  setAppState("background");
  setAppState("active");
  openLink("/certificates");
  await screen.findByText("Connection needed");
}

test("with no network the app asks for nothing, and it catches up when the network returns", async () => {
  const Socket = WebSocket;
  const sockets = jest.spyOn(globalThis, "WebSocket").mockImplementation((url) => new Socket(url));
  await openOffline();
  expect(network.requests).toEqual(Platform.OS === "ios" ? ["HEAD /health"] : []);
  expect(sockets).not.toHaveBeenCalled();

  setOnline(true);
  await screen.findByText("No certificates yet");
  expect(sockets).toHaveBeenCalledTimes(1);
});

if (Platform.OS === "ios") {
  test("a network that was joined while the app was in the background is found on return", async () => {
    await openOffline();
    setAppState("background");
    network.wire = soundWire;
    setAppState("active");
    expect(await screen.findByText("No certificates yet")).toBeOnTheScreen();
  });
}

test("Retry gets through on a device that wrongly reports no network", async () => {
  await openOffline();
  network.wire = soundWire;
  await tap("Retry");
  expect(await screen.findByText("No certificates yet")).toBeOnTheScreen();
});
