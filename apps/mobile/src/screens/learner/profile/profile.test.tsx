import { addDays, dayIn } from "@companion/core/time/zones";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from "expo-image-picker";
import { Linking, StyleSheet } from "react-native";
import { startAppAs, tap, typeInto } from "@/testing/app";
import { host } from "@/testing/host";
import { newCompany } from "@/testing/server";
import type * as Learning from "../../../../../server/src/testing/learning";

jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

// Jest cannot run import(), so the app's one lazy part, the chart, is required instead.
jest.mock("react", () => {
  const react = jest.requireActual("react");
  return { ...react, lazy: () => react.lazy(async () => jest.requireActual("@/components/progress/HourBars")) };
});

const { assignedCourse, linkedPages, save } = host.serverHelper<typeof Learning>("learning");
const BAR_WIDTH = 24;
const hidden = { includeHiddenElements: true };

test("Progress counts lessons of unfinished courses, and draws a bar for each week in proportion", async () => {
  const company = await newCompany();
  const ana = await company.addPerson();
  const long = linkedPages("plan", "drill").map((lesson) => ({ ...lesson, durationSec: 7200 }));
  const { lessons } = await assignedCourse(company, [ana], "fire", { lessons: long });
  const today = dayIn(Date.now(), ana.user.timezone);
  await save(ana, lessons.plan, { day: addDays(today, -7), timeSpentSec: 7200 });
  await save(ana, lessons.plan, { status: "completed", day: today, timeSpentSec: 1800 });

  await startAppAs(ana, "/progress");
  await screen.findByText("50% complete");
  expect(screen.getAllByText(/^Earned /)).toHaveLength(1);
  expect(screen.getByLabelText(/^(Week of [^:]+: 0 min\. ){6}Week of .*: 2 h\. Week of .*: 30 min$/)).toBeVisible();

  fireEvent(await screen.findByTestId("hour-bars", hidden), "layout", { nativeEvent: { layout: { width: 352 } } });
  const barHeights = () =>
    screen.root
      .findAll(({ type }) => typeof type === "string")
      .map(({ props }) => StyleSheet.flatten(props.style))
      .filter((style) => style?.position === "absolute" && style.overflow === "hidden" && style.width === BAR_WIDTH)
      .map(({ height }) => height);
  await waitFor(() =>
    expect(barHeights()).toEqual([0, 0, 0, 0, 0, 0, 130, 32.5].map((height) => expect.closeTo(height, -0.5))),
  );
});

test("a photo asks permission only when chosen, links to Settings if refused, and offers no videos", async () => {
  await startAppAs(await (await newCompany()).addPerson(), "/profile");
  expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();

  jest.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValueOnce({ granted: false } as never);
  await tap("Add a photo");
  await tap("Open Settings");
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();

  jest.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValueOnce({ granted: true } as never);
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ canceled: true, assets: null });
  await tap("Add a photo");
  await waitFor(() => expect(screen.queryByText("Open Settings")).not.toBeOnTheScreen());
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mediaTypes: ["images"], allowsMultipleSelection: false }),
  );
});

test("a time zone is found by its city as people spell it", async () => {
  const ana = await (await newCompany()).addPerson();
  await startAppAs(ana, "/profile");
  await tap(/Time zone/);
  await typeInto("Search cities", "São Paulo");
  await tap("Sao Paulo, America");
  await screen.findByText("Saved");
  expect((await ana.get("/me")).timezone).toBe("America/Sao_Paulo");
});
