import { fireEvent, screen } from "@testing-library/react-native";
import { setOnline, startAppAs, tap, typeInto } from "@/testing/app";
import { Device } from "@/testing/device";
import { phone } from "@/testing/phone";
import { newCompany, PASSWORD, type Person } from "@/testing/server";
import { queueProgress } from "@/store/outbox/queue";

const GONE = "00000000-0000-4000-8000-000000000000";
let ana: Person;

/** Leaves one unsent save on the device, for a lesson that the server does not know. */
beforeEach(async () => {
  ana = await (await newCompany()).addPerson();
  setOnline(false);
  const device = await new Device(ana).start();
  device.store.dispatch(queueProgress({ courseId: GONE, lessonId: GONE, lastPage: 2 }, "The plan"));
  await device.stop();
});

test("the mark counts what waits, then what was refused, until it is discarded", async () => {
  await startAppAs(ana);
  await screen.findByRole("button", { name: "1 change waiting to sync" });
  setOnline(true);
  await tap("1 change couldn’t sync");
  await screen.findByText("Couldn’t sync");

  await tap("Discard Progress in “The plan”");
  await tap("Discard it");
  expect(await screen.findByText("Everything is synced")).toBeOnTheScreen();
});

test("signing out with unsent changes asks first, and they are there after signing in again", async () => {
  await startAppAs(ana, "/profile");
  await tap("Sign out");
  await screen.findByText("Sign out with 1 unsent change?");
  await tap("Stay signed in");
  expect(phone.keychain.size).toBe(1);

  await tap("Sign out");
  await tap("Sign out anyway");
  await typeInto("Email", ana.email);
  expect(phone.keychain.size).toBe(0);
  expect(screen.queryByText("Session expired")).toBeNull();

  setOnline(true);
  await typeInto("Password", PASSWORD);
  fireEvent(screen.getByLabelText("Password"), "submitEditing");
  expect(await screen.findByRole("button", { name: "1 change couldn’t sync" })).toBeOnTheScreen();
});
