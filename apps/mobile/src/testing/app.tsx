import { APP_SCHEME } from "@companion/core/contracts/accounts";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState, type AppStateStatus, type NativeTouchEvent } from "react-native";
import { App } from "@/App";
import { rememberSignIn } from "./device";
import { cutWire, network, soundWire } from "./network";
import { phone } from "./phone";
import type { Person } from "./server";

const linkTo = (path: string) => `${APP_SCHEME}:/${path}`;

/** A cold start of the whole app, perhaps by a deep link such as `/courses/<id>`. */
export async function startApp(path?: string) {
  if (path) phone.latestLink = linkTo(path);
  render(<App />);
  await screen.findAllByRole(/^head(er|ing)$/);
}

/** Starts the app as someone who signed in earlier. */
export async function startAppAs(person: Person, path?: string) {
  await rememberSignIn(person);
  await startApp(path);
}

/** Closes the app and starts it again, with only what it had stored. */
export async function restartApp(path?: string) {
  screen.unmount();
  await act(() => new Promise((resolve) => setTimeout(resolve, 20)));
  await startApp(path);
}

export function openLink(path: string) {
  phone.latestLink = linkTo(path);
  act(() => phone.links.emit({ url: linkTo(path) }));
}

/** Airplane mode, off or on. */
export function setOnline(isConnected: boolean) {
  phone.isConnected = isConnected;
  network.wire = isConnected ? soundWire : cutWire;
  act(() => phone.connection.emit({ type: isConnected ? "wifi" : "none" }));
}

export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  act(() => phone.appState.emit(state));
}

/** Waits for a control, then presses it: as TalkBack does, unless it is told where and when a finger lifts. */
export async function tap(name: string | RegExp, role = "button", touch: Partial<NativeTouchEvent> = {}) {
  const control = await screen.findByRole(role, { name, disabled: false });
  fireEvent.press(control, { currentTarget: control, nativeEvent: touch });
}

export async function typeInto(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
