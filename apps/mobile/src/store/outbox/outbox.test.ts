import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";
import { setAppState, setOnline } from "@/testing/app";
import { Device } from "@/testing/device";
import { network, soundWire, type Wire } from "@/testing/network";
import { newCompany, publishCourse, type Company, type Person } from "@/testing/server";
import { backoffMs } from "./OutboxSender";
import { queueProgress, queueScormCommit } from "./queue";
import { itemRetried } from "./slice";

let company: Company, course: Awaited<ReturnType<typeof publishCourse>>, ana: Person, device: Device;

beforeAll(async () => {
  company = await newCompany();
  course = await publishCourse(company, "fire", {
    selfEnroll: true,
    lessons: [
      { key: "plan", type: "pdf" },
      { key: "map", type: "pdf", after: "plan" },
      { key: "drill", type: "scorm12" },
    ],
  });
});

beforeEach(async () => {
  ana = await company.addPerson();
  await ana.post("/enrollments", { courseId: course.id });
  device = await new Device(ana).start();
  await device.flush();
});

const read = (key: string, lastPage: number, day?: string) =>
  device.store.dispatch(queueProgress({ courseId: course.id, lessonId: course.lessons[key]!, lastPage, day }, key));

function commit(status: string, note = "") {
  const cmi = { "cmi.core.lesson_status": status, "cmi.suspend_data": note };
  const part = { courseId: course.id, lessonId: course.lessons.drill!, version: "1.2" as const, partId: "part-1" };
  device.store.dispatch(queueScormCommit({ ...part, cmi, scormCompleted: status === "completed" }, "drill"));
}

const onServer = async (key: string) =>
  (await ana.get(`/courses/${course.id}`)).modules[0].lessons.find(({ title }: any) => title === key);

const answering =
  (status: number): Wire =>
  async (config) => ({ status, statusText: "", headers: {}, data: "", config });

const emptied = () => waitFor(() => expect(device.outbox.waiting).toEqual([]));

test("saves for one lesson and day merge, and keep its completion and its place", async () => {
  setOnline(false);
  read("plan", 3);
  read("map", 2);
  read("plan", 1);
  expect(device.outbox.waiting).toHaveLength(2);

  setOnline(true);
  await emptied();
  expect(device.outbox.refused).toEqual([]);
  expect(await onServer("plan")).toMatchObject({ status: "completed", lastPage: 1 });
  expect(await onServer("map")).toMatchObject({ status: "in_progress", lastPage: 2 });
});

test("commits for one SCORM part merge, but never over the one that completed it", async () => {
  setOnline(false);
  commit("incomplete");
  commit("completed");
  commit("incomplete", "again");
  commit("incomplete", "newest");
  expect(device.outbox.waiting).toHaveLength(2);

  setOnline(true);
  await emptied();
  const [attempt] = (await ana.get(`/scorm/${course.lessons.drill}`)).items;
  expect(attempt).toMatchObject({ completed: true, cmi: { "cmi.suspend_data": "newest" } });
});

test("a save made while the one before is on its way is not lost", async () => {
  network.wire = (_request, deliver) => {
    network.wire = soundWire;
    read("plan", 2);
    return deliver();
  };
  read("plan", 1);
  await device.flush();
  expect(await onServer("plan")).toMatchObject({ lastPage: 2 });
});

test.each([408, 429, 500, 503])("a %i is tried again, with the rest held behind it", async (status) => {
  network.wire = answering(status);
  read("plan", 3);
  read("map", 1);
  expect(await device.flush()).toBe(false);
  expect(device.outbox.waiting.map(({ attempts }) => attempts)).toEqual([1, 0]);

  network.wire = soundWire;
  await emptied();
  expect(await onServer("map")).toMatchObject({ status: "in_progress" });
});

test("the wait doubles up to a minute", () => {
  expect([1, 2, 3, 7, 5_000].map((attempts) => backoffMs(attempts, 0.5))).toEqual([1e3, 2e3, 4e3, 60e3, 60e3]);
});

test("coming to the foreground sends at once", async () => {
  network.wire = answering(503);
  read("plan", 1);
  await device.flush();
  network.requests = [];
  setAppState("active");
  await new Promise((resolve) => setImmediate(resolve));
  expect(network.requests).toEqual(["PUT /progress"]);
});

test("a refused item is set aside with its reason, the rest go on, and it can be retried", async () => {
  read("map", 3);
  read("plan", 3);
  await device.flush();
  expect(device.outbox).toMatchObject({
    waiting: [],
    refused: [{ label: "Progress in “map”", reason: expect.stringContaining("plan") }],
  });

  device.store.dispatch(itemRetried(device.outbox.refused[0]!.id));
  await device.flush();
  expect(await onServer("map")).toMatchObject({ status: "completed" });
});

test("after a 401 the items wait for their own user, and no other", async () => {
  network.wire = answering(401);
  read("plan", 3);
  await device.flush();
  expect(device.expireSession).toHaveBeenCalled();
  await device.stop();

  network.wire = soundWire;
  const colleague = await new Device(await company.addPerson()).start();
  expect(colleague.outbox).toMatchObject({ waiting: [], refused: [] });

  await device.start();
  await emptied();
  expect(await onServer("plan")).toMatchObject({ status: "completed" });
});

test("a store restored from an older backup is not taken for a stale one", async () => {
  const backup = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  read("plan", 1);
  read("plan", 1);
  await device.flush();
  await device.stop();

  await AsyncStorage.multiSet(backup as [string, string][]);
  await device.start();
  read("plan", 2);
  await device.flush();
  expect(await onServer("plan")).toMatchObject({ lastPage: 2 });
});

test("a thousand items survive a crash, and leave in order and in batches", async () => {
  setOnline(false);
  for (let days = 0; days < 1_000; days++)
    read("plan", 2, new Date(Date.UTC(2024, 0, days)).toISOString().slice(0, 10));
  await device.crash();
  expect(device.outbox.waiting).toHaveLength(1_000);

  const lengths = new Set<number>();
  device.store.subscribe(() => lengths.add(device.outbox.waiting.length));
  const queued = device.outbox.waiting.map(({ payload }: any) => payload.day);
  const sent: string[] = [];
  network.wire = (request, deliver) => {
    sent.push(JSON.parse(request.data).day);
    return answering(200)(request, deliver);
  };
  expect(await device.flush()).toBe(true);
  expect(sent).toEqual(queued);
  expect(lengths.size).toBeLessThan(500);
});

test("an Outbox too long for one Android row is kept in a file", async () => {
  setOnline(false);
  commit("incomplete", "x".repeat(2_500_000));
  await device.crash();

  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(Math.max(...rows.map(([, text]) => text!.length))).toBeLessThan(500_000);
  expect(JSON.stringify(device.outbox.waiting).length).toBeGreaterThan(2_500_000);
});
