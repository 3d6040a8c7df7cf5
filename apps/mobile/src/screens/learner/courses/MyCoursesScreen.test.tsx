import { act, screen, waitFor } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import { restartApp, setAppState, setOnline, startAppAs, tap, typeInto } from "@/testing/app";
import { host } from "@/testing/host";
import { cutWire, network, soundWire } from "@/testing/network";
import { newCompany, type Company, type Person } from "@/testing/server";
import type * as Busy from "../../../../../server/src/testing/busyLearner";

const { makeBusy, completeLessons } = host.serverHelper<typeof Busy>("busyLearner");

let company: Company;
let ana: Person;
let courses: Awaited<ReturnType<typeof makeBusy>>;

beforeAll(async () => {
  company = await newCompany();
  ana = await company.addPerson();
  courses = await makeBusy(company, ana);
}, 60_000);

const chip = (name: string) => screen.findByRole("radio", { name });
const card = (name: RegExp) => screen.findByRole("button", { name });
const cardCount = () => screen.queryAllByRole("button", { name: /% complete/ }).length;
const pause = () => act(() => new Promise((resolve) => setTimeout(resolve, 200)));

test("chips, search and filters narrow the list with no request", async () => {
  await startAppAs(ana, "/courses");
  await card(/^Data protection essentials, Overdue by 2 days, 62% complete, 5 of 8 lessons, 15 min left$/);
  await pause();
  network.requests.length = 0;

  await tap("In progress, 3", "radio");
  await waitFor(() => expect(cardCount()).toBe(3));
  await typeInto("Search courses", "minutes FIRST");
  await waitFor(() => expect(cardCount()).toBe(1));
  await tap("Filters");
  await tap("Overdue", "checkbox");
  await tap("Show 0 courses");
  await screen.findByText("No matching courses");
  await tap("Remove filter: Overdue");
  await card(/^Fire safety, Due tomorrow, Certificate, 40% complete/);
  expect(network.requests).toEqual([]);
});

test("a cold start draws the stored list and choices while no request has been answered", async () => {
  await startAppAs(ana, "/courses");
  await tap("Completed, 1", "radio");
  await tap("Show as compact rows");

  network.wire = () => new Promise(() => undefined);
  await restartApp("/courses");
  expect(await chip("Completed, 1")).toBeChecked();
  await card(/^Giving useful feedback, Completed .*, 100% complete/);
  await screen.findByRole("button", { name: "Show as cards" });
});

test("one learner's stored list is never shown to another", async () => {
  await startAppAs(ana, "/courses");
  await chip("All, 7");
  screen.unmount();

  const ben = await company.addPerson();
  setOnline(false);
  await startAppAs(ben, "/courses");
  await screen.findByText("Connection needed");
  await waitFor(() => expect(cardCount()).toBe(0));
});

test("a refresh that was overtaken by a star does not undo it", async () => {
  await startAppAs(ana, "/courses");
  await chip("All, 7");
  await pause();
  await completeLessons(ana, [courses.securite!.lessons["page-1"]]);

  let release: (() => void) | undefined;
  network.wire = async (request, deliver) => {
    const reply = await deliver();
    if (request.url === "/enrollments" && !release) await new Promise<void>((resolve) => (release = resolve));
    return reply;
  };
  setAppState("active");
  await waitFor(() => expect(release).toBeDefined());
  await tap("Star Forklift refresher", "checkbox");
  await waitFor(() => expect(network.requests).toContainEqual(expect.stringMatching(/star$/)));
  await pause();

  release!();
  await chip("In progress, 4");
  expect(screen.getByRole("checkbox", { name: "Star Forklift refresher" })).toBeChecked();
});

test("pulling down fetches what another device did", async () => {
  await startAppAs(ana, "/courses");
  await chip("Completed, 1");
  await pause();
  await completeLessons(ana, [courses.leading!.lessons["page-1"]]);

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await chip("Completed, 2");
  await typeInto("Search courses", "budgets");
  await card(/^Start Budgets/);
});

test("a lesson finished offline counts on top of what another device did since the course was last opened", async () => {
  const { id, lessons } = courses.data!;
  await startAppAs(ana, `/courses/${id}`);
  await screen.findByText("62%");
  await completeLessons(ana, [lessons["page-6"]]);
  await restartApp("/courses");
  await card(/^Data protection essentials, .*6 of 8 lessons/);
  await pause();

  // The lesson's file is all that can be had, as if it had been downloaded.
  network.wire = (request, deliver) =>
    (/^\/(courses|enrollments|progress)/.test(request.url!) ? cutWire : soundWire)(request, deliver);
  await tap("Resume Data protection essentials");
  await screen.findByRole("heading", { name: "Page 7" });
  await tap("Mark complete");
  await restartApp("/courses");
  await card(/^Data protection essentials, .*87% complete, 7 of 8 lessons/);
});
