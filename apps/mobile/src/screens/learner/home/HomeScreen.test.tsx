import { act, screen, waitFor } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import { startAppAs, tap, typeInto } from "@/testing/app";
import { host } from "@/testing/host";
import { network } from "@/testing/network";
import { newCompany, type Person } from "@/testing/server";
import type * as Busy from "../../../../../server/src/testing/busyLearner";
import type * as Publishing from "../../../../../server/src/testing/publishContent";
import type * as Sessions from "../../../../../server/src/testing/sampleSession";

const { numberedPages } = host.serverHelper<typeof Busy>("busyLearner");
const { publishContent } = host.serverHelper<typeof Publishing>("publishContent");
const { sampleSession } = host.serverHelper<typeof Sessions>("sampleSession");

let ana: Person;

beforeAll(async () => {
  const company = await newCompany();
  ana = await company.addPerson();
  const due = ["a", "b", "c", "d", "e", "f"];
  const courses = [...due, "later"].map((key) => [key, { title: `Course ${key}`, lessons: numberedPages(1) }]);
  const electives = ["Sécurité incendie", "Spreadsheets"].map((title, n) => [
    `elective-${n}`,
    { title, selfEnroll: true, lessons: numberedPages(1) },
  ]);
  await publishContent(company, {
    courses: Object.fromEntries([...courses, ...electives]),
    sessions: [sampleSession({ title: "Fire drill" })],
  });
  await company.admin.post("/assign", { courses: due, emails: [ana.email], due: { inDays: 3 } });
  await company.admin.post("/assign", { courses: ["later"], emails: [ana.email], due: { inDays: 30 } });
}, 60_000);

test("past five due courses, a link shows them in My Courses, whatever was chosen there", async () => {
  await startAppAs(ana, "/courses");
  await tap("Completed, 0", "radio");
  await tap("Home", "tab");
  expect(await screen.findAllByRole("button", { name: /^Course \w+, Due .*0% complete$/ })).toHaveLength(5);

  await tap("All 6 courses");
  expect(await screen.findByRole("radio", { name: "All, 6" })).toBeChecked();
  await tap("Remove filter: Due within 7 days");
  await tap("Remove filter: Overdue");
  await screen.findByRole("radio", { name: "All, 7" });
});

test("pulling down asks again for courses, assignment deadlines and sessions", async () => {
  await startAppAs(ana, "/");
  await screen.findByText("Deadlines");
  await act(() => new Promise((resolve) => setTimeout(resolve, 500)));
  const [session] = (await ana.get("/sessions")).items;
  await ana.post(`/sessions/${session.id}/enrollment`, {});
  network.requests.length = 0;

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  const expected = ["GET /enrollments", "GET /assignments", "GET /sessions"];
  await waitFor(() => expect(network.requests).toEqual(expect.arrayContaining(expected)));
  await screen.findByText("Upcoming sessions");
  await screen.findByText("Fire drill");
});

test("the Catalog is one tap away, and its search ignores case, accents and word order", async () => {
  const offered = () => screen.queryAllByRole("button", { name: /^Enroll in/ });
  await startAppAs(ana, "/");
  await tap("Catalog");
  await waitFor(() => expect(offered()).toHaveLength(2));

  await typeInto("Search the Catalog", "INCENDIE securite");
  expect(offered()).toHaveLength(1);
  expect(offered()[0]).toHaveAccessibleName("Enroll in Sécurité incendie");
  await typeInto("Search the Catalog", "welding");
  await screen.findByText("Nothing in the Catalog matches “welding”.");
});
