import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { enrollmentSources, type Enrollment } from "../../contracts/courses";
import { progressStatuses } from "../../contracts/progress";
import { DAY_MS } from "../../time/zones";
import { agendaOf } from "./agenda";
import { browse, chips, type Narrowing } from "./browse";
import { dueWords, urgencyOf } from "./due";
import { dueMoment, entriesOf } from "./entries";
import { filters, type Filter } from "./filters";
import { sortEntries, sorts, type Sort } from "./sorts";
import { britishCalendar } from "./testing/calendars";
import { enrollmentIn } from "./testing/enrollments";

const now = Date.parse("2027-01-06T12:00:00Z");
const calendar = britishCalendar(now, "Europe/Paris");
const inDays = (days: number) => new Date(now + days * DAY_MS).toISOString();

function view(list: Enrollment[], choices: Partial<Narrowing> & { sort?: Sort } = {}) {
  const sorted = sortEntries(entriesOf(list), choices.sort ?? "up_next", calendar);
  const context = { calendar, offlineCourseIds: new Set(["course:Opened today"]) };
  return browse(sorted, { chip: "all", query: "", filters: [], ...choices }, context);
}
const titles = (list: Enrollment[]) => list.map(({ course }) => course.title);

const begun = { status: "in_progress", lastOpenedAt: inDays(-9) } as const;
const done = { status: "completed", percent: 100, minutesLeft: 0 } as const;
const mixed = [
  enrollmentIn("Done", { ...done, dueAt: inDays(-20), completedAt: inDays(-2), lastOpenedAt: inDays(-2) }),
  enrollmentIn("A locked step", { source: "path", inPath: true, lockedReason: "Finish “Untouched” first" }),
  enrollmentIn("Untouched", { source: "self", starred: true, minutesLeft: 90 }),
  enrollmentIn("Opened before", { ...begun, percent: 75, minutesLeft: 5, dueAt: inDays(30) }),
  enrollmentIn("Opened today", { ...begun, lastOpenedAt: inDays(0), source: "self", minutesLeft: 39 }),
  enrollmentIn("Soon", { dueAt: inDays(3), starred: true }),
  enrollmentIn("Late", { ...begun, lastOpenedAt: inDays(-15), percent: 25, dueAt: inDays(-1), minutesLeft: 30 }),
];

test.each<[Sort, string[]]>([
  ["up_next", ["Late", "Soon", "Opened today", "Opened before", "Untouched", "A locked step", "Done"]],
  ["due_date", ["Late", "Soon", "Opened before", "Opened today", "Untouched", "A locked step", "Done"]],
  ["last_opened", ["Opened today", "Done", "Opened before", "Late", "A locked step", "Soon", "Untouched"]],
  ["title", ["A locked step", "Done", "Late", "Opened before", "Opened today", "Soon", "Untouched"]],
  ["progress", ["Done", "Opened before", "Late", "Opened today", "A locked step", "Soon", "Untouched"]],
  ["time_left", ["Opened before", "Late", "Opened today", "A locked step", "Soon", "Untouched", "Done"]],
])("the %s order", (sort, expected) => expect(titles(view(mixed, { sort }).shown)).toEqual(expected));

test.each<Sort>(["up_next", "due_date"])("of a path that is due on one day, %s leads with the open step", (sort) => {
  const dueAt = inDays(3);
  const path = [
    enrollmentIn("Fire", { dueAt, lockedReason: "Finish “Welcome” first" }),
    enrollmentIn("Welcome", { dueAt }),
  ];
  expect(titles(view(path, { sort }).shown)).toEqual(["Welcome", "Fire"]);
});

test("titles sort as people count and spell", () => {
  const list = ["Module 10", "zebra", "Module 2", "Éthique", "apple"].map((title) => enrollmentIn(title));
  expect(titles(view(list, { sort: "title" }).shown)).toEqual(["apple", "Éthique", "Module 2", "Module 10", "zebra"]);
});

test.each<[Filter[], string[]]>([
  [["overdue"], ["Late"]],
  [["due_soon"], ["Soon"]],
  [
    ["overdue", "due_soon"],
    ["Late", "Soon"],
  ],
  [["self_enrolled"], ["Opened today", "Untouched"]],
  [["assigned"], ["Late", "Soon", "Opened before", "A locked step", "Done"]],
  [["assigned", "starred"], ["Soon"]],
  [["in_path"], ["A locked step"]],
  [["offline"], ["Opened today"]],
  [["certificate"], []],
])("the filters %j", (chosen, expected) => expect(titles(view(mixed, { filters: chosen }).shown)).toEqual(expected));

test("a course opened but still at 0% is in progress", () => {
  expect(titles(view(mixed, { chip: "in_progress" }).shown)).toContain("Opened today");
});

test("counts cover all 5,000 enrollments, not a first page", () => {
  const list = Array.from({ length: 5000 }, (_, n) => enrollmentIn(`Course ${n}`, n >= 4000 ? done : {}));
  expect(view(list).counts).toEqual({ all: 5000, in_progress: 0, completed: 1000, not_started: 4000 });
});

test("Home continues the course opened last, and before any is begun offers the most pressing open one", () => {
  expect(agendaOf(entriesOf(mixed), calendar).featured?.course.title).toBe("Opened today");
  const unbegun = mixed.filter(({ status }) => status !== "in_progress");
  expect(agendaOf(entriesOf(unbegun), calendar).featured?.course.title).toBe("Soon");
  expect(agendaOf(entriesOf(mixed.slice(0, 2)), calendar).featured).toBeUndefined();
});

describe("for any list and any choices", () => {
  const moment = fc.option(fc.integer({ min: -10, max: 10 }).map(inDays), { freq: 3 });
  const changes = fc.record({
    status: fc.constantFrom(...progressStatuses),
    source: fc.constantFrom(...enrollmentSources),
    percent: fc.nat(3),
    minutesLeft: fc.nat(3),
    starred: fc.boolean(),
    inPath: fc.boolean(),
    dueAt: moment,
    lastOpenedAt: moment,
    completedAt: moment,
  });
  const lists = fc
    .array(fc.tuple(fc.constantFrom("Fire", "Fire 2", "Sécurité", "Data"), changes), { maxLength: 30, size: "max" })
    .map((rows) =>
      rows.map(([title, rest], n) =>
        enrollmentIn(title, { ...rest, course: { ...enrollmentIn(title).course, id: `course ${n}` } }),
      ),
    );
  const choices = fc.record({
    chip: fc.constantFrom(...chips),
    query: fc.constantFrom("", "", "e", "fire", "secu"),
    filters: fc.subarray(filters, { maxLength: 2 }),
    sort: fc.constantFrom(...sorts),
  });

  test("each chip's count is what it shows, and every course is under exactly one", () => {
    fc.assert(
      fc.property(lists, choices, (list, chosen) => {
        const { counts } = view(list, chosen);
        for (const chip of chips) expect(view(list, { ...chosen, chip }).shown).toHaveLength(counts[chip]);
        expect(counts.in_progress + counts.completed + counts.not_started).toBe(counts.all);
      }),
    );
  });

  test("searching and filtering keep the sort", () => {
    fc.assert(
      fc.property(lists, choices, (list, chosen) => {
        const { shown } = view(list, chosen);
        expect(shown).toEqual(view(list, { sort: chosen.sort }).shown.filter((course) => shown.includes(course)));
      }),
    );
  });

  test("the order that the server sent makes no difference", () => {
    fc.assert(
      fc.property(lists, choices, (list, chosen) => {
        expect(view([...list].reverse(), chosen)).toEqual(view(list, chosen));
      }),
    );
  });

  test("badges, the overdue count, Up next and Home agree on what is due", () => {
    fc.assert(
      fc.property(lists, (list) => {
        const { shown, overdue } = view(list);
        const dated = shown.filter((course) => dueMoment(course) !== null);
        const marked = (urgency: string) =>
          dated.filter((course) => urgencyOf(dueMoment(course)!, calendar) === urgency);
        const pressing = [...marked("overdue"), ...marked("soon")];
        expect(overdue).toBe(dated.filter((course) => /^Overdue/.test(dueWords(dueMoment(course)!, calendar))).length);
        expect(shown.slice(0, pressing.length)).toEqual(pressing);
        expect(agendaOf(entriesOf(list), calendar).due).toEqual(pressing);
      }),
    );
  });
});
