import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Keyboard, Modal, Platform, ScrollView, TextInput } from "react-native";
import { startAppAs, tap, typeInto } from "@/testing/app";
import { newCompany } from "@/testing/server";

beforeEach(async () => startAppAs(await (await newCompany()).addPerson(), "/posts/new"));
afterEach(() => jest.restoreAllMocks());

const leave = async () =>
  Platform.OS === "android" ? act(() => DeviceEventEmitter.emit("hardwareBackPress", {})) : tap("Close");

test("leaving asks before typed text is lost, clear of the keyboard, and Back on the question keeps it", async () => {
  const closeKeyboard = jest.spyOn(Keyboard, "dismiss");
  await typeInto("Title", "Ladder checks");
  await leave();
  await screen.findByText("Discard what you wrote?");
  expect(closeKeyboard).toHaveBeenCalled();

  await act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  expect(screen.queryByText("Discard what you wrote?")).toBeNull();
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Ladder checks");

  await leave();
  await tap("Discard");
  expect(await screen.findByRole("tab", { name: "Home" })).toBeSelected();
  expect(screen.queryByLabelText("Title")).toBeNull();
});

test.each([
  ["in view stays where it is", { top: 40, height: 56 }, []],
  ["under the keyboard comes up, with room for its error", { top: 300, height: 56 }, [[{ y: 148 }]]],
  ["taller than the page shows its label and first lines", { top: 300, height: 240 }, [[{ y: 268 }]]],
])("when the keyboard opens, a field %s", (_outcome, { top, height }, scrolls) => {
  const page = screen.UNSAFE_getAllByType(ScrollView).at(-1)!;
  const scrollTo = jest.mocked(page.instance.scrollTo).mockClear();
  const measureLayout = (_page: unknown, report: (...box: number[]) => void) => report(0, top, 300, height);
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue({ measureLayout } as never);

  fireEvent(page, "layout", { nativeEvent: { layout: { height: 240 } } });
  act(() => DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates: { screenY: 400, height: 260 } }));
  // Every scroll view shares one mock, Home’s too.
  expect(scrollTo.mock.calls.filter((_, call) => scrollTo.mock.contexts[call] === page.instance)).toEqual(scrolls);
});
