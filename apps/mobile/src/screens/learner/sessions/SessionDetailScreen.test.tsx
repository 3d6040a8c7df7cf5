import { screen, waitFor } from "@testing-library/react-native";
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from "expo-calendar/legacy";
import { Linking, Platform } from "react-native";
import { dateFormats } from "@/format/dates";
import { restartApp, setOnline, startAppAs, tap } from "@/testing/app";
import { host } from "@/testing/host";
import { newCompany } from "@/testing/server";
import type * as Publishing from "../../../../../server/src/testing/publishContent";
import { hoursAhead, sampleSession } from "../../../../../server/src/testing/sampleSession";

jest.mock("expo-calendar/legacy", () => ({
  createEventInCalendarAsync: jest.fn(async () => ({ action: "done", id: null })),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

const { publishContent } = host.serverHelper<typeof Publishing>("publishContent");

async function enrollIn(session: ReturnType<typeof sampleSession>) {
  const company = await newCompany();
  await publishContent(company, { sessions: [session] });
  await startAppAs(await company.addPerson({ timezone: "Asia/Tokyo" }), "/sessions");
  await tap(/Fire drill/);
  await tap("Enroll");
  await screen.findByText("Cancel enrollment");
}

const onVersion = (version: string) => jest.spyOn(Platform, "Version", "get").mockReturnValue(version);

test("a session shows in the learner's zone, also offline, and opens the system's calendar form", async () => {
  await enrollIn(sampleSession({ startAt: "2099-03-01T00:30:00Z", endAt: "2099-03-01T01:45:00Z" }));
  await screen.findAllByText("Enrolled");
  await restartApp("/sessions");
  await screen.findByText("Enrolled");
  setOnline(false);
  await restartApp("/sessions");
  await tap(/Fire drill/);
  await screen.findByText(/^0?9:30.* – 10:45/);

  onVersion("16.4");
  await tap("Add to calendar");
  if (Platform.OS === "ios") {
    await screen.findByText("Calendar access is off");
    expect(createEventInCalendarAsync).not.toHaveBeenCalled();
    await tap("Cancel");
    onVersion("17.0");
    await tap("Add to calendar");
  }
  await waitFor(() =>
    expect(createEventInCalendarAsync).toHaveBeenCalledWith({
      title: "Fire drill",
      location: "Training room 2, 14 Harbour Road, Bristol",
      notes: "",
      startDate: new Date("2099-03-01T00:30:00Z"),
      endDate: new Date("2099-03-01T01:45:00Z"),
    }),
  );
  expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(Platform.OS === "ios" ? 1 : 0);
});

test("Join waits until 15 minutes before the start, then opens the meeting", async () => {
  const startAt = hoursAhead(1);
  await enrollIn(sampleSession({ mode: "virtual", startAt }));
  expect(screen.getByRole("button", { name: "Join" })).toBeDisabled();
  const opening = dateFormats("Asia/Tokyo").time(Date.parse(startAt) - 15 * 60_000);
  expect(screen.getByText(`Join from ${opening}`)).toBeVisible();

  const elapse = 46 * 60_000;
  const realNow = Date.now;
  jest.spyOn(Date, "now").mockImplementation(() => realNow() + elapse);
  const opened = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await tap("Back");
  await tap(/Fire drill/);
  await tap("Join");
  expect(opened).toHaveBeenCalledWith("https://meet.example.com/drill");
});
