import fc from "fast-check";
import { Device } from "@/testing/device";
import { network, soundWire, type Wire } from "@/testing/network";
import { newCompany, publishCourse, samples, signInAgain, type Company, type Person } from "@/testing/server";
import { queueProgress, queueScormCommit } from "./queue";

let company: Company, course: Awaited<ReturnType<typeof publishCourse>>;

beforeAll(async () => {
  company = await newCompany();
  course = await publishCourse(company, "fire", {
    selfEnroll: true,
    lessons: [
      { key: "video", type: "video", file: samples.sampleVideo(200) },
      { key: "pdf", type: "pdf", file: samples.samplePdf(6) },
      { key: "scorm", type: "scorm12" },
    ],
  });
});

const upTo = (max: number, min = 0) => fc.integer({ min, max });
const common = { device: upTo(1), day: fc.constantFrom("2026-03-01", "2026-03-02"), seconds: upTo(40) };

const step = fc.oneof(
  fc.record({ ...common, kind: fc.constant("video"), from: upTo(120), length: upTo(80) }),
  fc.record({ ...common, kind: fc.constant("pdf"), page: upTo(6, 1) }),
  fc.record({ ...common, kind: fc.constant("scorm"), page: upTo(9), done: upTo(4).map((roll) => roll === 0) }),
  fc.record({ device: common.device, kind: fc.constantFrom("crash", "reconnect") }),
);
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

const fault = fc.constantFrom("none", "loseRequest", "loseRequest", "loseReply", "repeat", "slow", "arriveLate");

/** Gives each request the next fault. A late request fails now, and reaches the server after all the others. */
function faultyWire(faults: string[], late: (() => Promise<unknown>)[]): Wire {
  let sent = 0;
  return async (_request, deliver) => {
    const next = faults[sent++ % faults.length];
    if (next === "slow") await new Promise((resolve) => setTimeout(resolve, 15));
    if (next === "repeat" || next === "loseReply") await deliver();
    if (next === "arriveLate") late.unshift(deliver);
    if (next === "loseRequest" || next === "loseReply" || next === "arriveLate") throw new Error(next);
    return deliver();
  };
}

function perform(device: Device, action: Step, spent: Map<string, number>) {
  if (!("day" in action)) return;
  const { kind, day, seconds } = action;
  const lesson = { courseId: course.id, lessonId: course.lessons[kind]! };
  if (kind === "scorm") {
    const status = action.done ? "completed" : "incomplete";
    const cmi = { "cmi.core.lesson_location": String(action.page), "cmi.core.lesson_status": status };
    const commit = { ...lesson, version: "1.2" as const, partId: "part-1", cmi, scormCompleted: action.done };
    return device.store.dispatch(queueScormCommit(commit, kind));
  }
  const timeKey = `${action.device} ${kind} ${day}`;
  spent.set(timeKey, (spent.get(timeKey) ?? 0) + seconds);
  const to = kind === "video" ? action.from + action.length : 0;
  const place =
    kind === "pdf" ? { lastPage: action.page } : { lastPositionSec: to, watched: [[action.from, to]] as never };
  device.store.dispatch(queueProgress({ ...lesson, ...place, day, timeSpentSec: spent.get(timeKey) }, kind));
}

async function progressOf(person: Person) {
  const { enrollment, modules } = await person.get(`/courses/${course.id}`);
  const probe = { deviceId: "probe", clientSeq: 1 };
  const timeIn = async (key: string) =>
    (await person.put("/progress", { ...probe, lessonId: course.lessons[key] })).timeSpentSec;
  return {
    enrollment: { status: enrollment.status, percent: enrollment.percent },
    lessons: modules[0].lessons.map(({ stoppedAt, ...lesson }: any) => lesson),
    scorm: (await person.get(`/scorm/${course.lessons.scorm}`)).items.map(({ cmi, completed }: any) => [
      cmi,
      completed,
    ]),
    time: [await timeIn("video"), await timeIn("pdf")],
  };
}

/** A new learner takes these steps on two devices. With no faults, each write arrives before the next is made. */
async function play(steps: Step[], faults?: string[]) {
  const person = await company.addPerson();
  await person.post("/enrollments", { courseId: course.id });
  const devices = [
    await new Device(person, "phone").start(),
    await new Device(await signInAgain(person.email), "tablet").start(),
  ];
  const late: (() => Promise<unknown>)[] = [];
  const spent = new Map<string, number>();

  network.wire = faults ? faultyWire(faults, late) : soundWire;
  for (const action of steps) {
    const device = devices[action.device]!;
    perform(device, action, spent);
    if (faults && action.kind === "crash") await device.crash();
    if (!faults || action.kind === "reconnect") await device.flush();
    // Between two devices the later moment wins, so no two steps may share one.
    await new Promise((resolve) => setTimeout(resolve, 3));
  }

  network.wire = soundWire;
  for (const device of devices) {
    // The first flush may only be joining a send that has already met its fault.
    if (!(await device.flush())) await device.flush();
    expect(device.outbox).toMatchObject({ waiting: [], refused: [] });
    await device.stop();
  }
  for (const deliver of late) await deliver();
  return progressOf(person);
}

test("lost, repeated and late requests and crashes, on two devices, end in the same progress as none", async () => {
  const steps = fc.array(step, { minLength: 8, maxLength: 30, size: "max" });
  const faults = fc.array(fault, { minLength: 1, maxLength: 12 });
  await fc.assert(
    fc.asyncProperty(steps, faults, async (steps, faults) => {
      expect(await play(steps, faults)).toEqual(await play(steps));
    }),
    { seed: Number(process.env.SEED ?? 20270106), numRuns: Number(process.env.RUNS ?? 12), endOnFailure: true },
  );
}, 600_000);
