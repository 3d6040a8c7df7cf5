import { expect, test } from "vitest";
import { assignedCourse, cardIn, finish, lessonsIn, linkedPages, save, saveOf } from "../../testing/learning";
import { publishContent, publishCourse } from "../../testing/publishContent";
import { startTestServer } from "../../testing/testServer";

const server = await startTestServer();

async function courseOf(keys: string) {
  const company = await server.company();
  const ana = await company.addPerson();
  await publishContent(company, { certificates: [{ key: "standard" }] });
  const content = (lessonKeys: string) => ({ certificate: "standard", lessons: linkedPages(...lessonKeys) });
  const course = await assignedCourse(company, [ana], "fire", content(keys));
  const republish = (lessonKeys: string) => publishCourse(company, "fire", content(lessonKeys));
  return { company, ana, course, ids: course.lessons, republish };
}

test("removing finished lessons never takes the percent over 100, and putting them back restores it", async () => {
  const { ana, course, ids, republish } = await courseOf("abcd");
  await finish(ana, ids.a, ids.b, ids.c);
  await republish("cd");
  expect(await cardIn(ana, course)).toMatchObject({ percent: 50, completedLessons: 1, totalLessons: 2 });
  expect((await ana.send("PUT", "/progress", saveOf(ids.a))).status).toBe(404);
  await republish("abcd");
  expect((await cardIn(ana, course))?.percent).toBe(75);
});

test("removing the last unfinished lesson completes the course, and publishing says for how many", async () => {
  const { ana, course, ids, republish } = await courseOf("ab");
  await finish(ana, ids.a);
  expect(await republish("a")).toMatchObject({ enrollmentsCompleted: 1 });
  expect(await cardIn(ana, course)).toMatchObject({ status: "completed", certificateId: expect.any(String) });
});

test("a completed course keeps its date, 100% and certificate, and shows new content until that is done", async () => {
  const { ana, course, ids, republish } = await courseOf("a");
  await finish(ana, ids.a);
  const { completedAt, certificateId } = (await cardIn(ana, course))!;
  const kept = { status: "completed", percent: 100, completedAt, certificateId };

  const { lessons } = await republish("ab");
  expect(await cardIn(ana, course)).toMatchObject({ ...kept, hasNewContent: true, nextLesson: { id: lessons.b } });
  await finish(ana, lessons.b);
  expect(await cardIn(ana, course)).toMatchObject({ ...kept, hasNewContent: false });
});

test("an untouched course follows its lessons, and Resume moves on when its lesson is gone", async () => {
  const { ana, course, ids, republish } = await courseOf("ab");
  await republish("bcd");
  expect(await cardIn(ana, course)).toMatchObject({ status: "not_started", totalLessons: 3, minutesLeft: 30 });
  await save(ana, ids.b);
  await republish("cd");
  expect(await cardIn(ana, course)).toMatchObject({ status: "in_progress", nextLesson: { title: "c" } });
});

test("an empty module does not hold a course below 100%", async () => {
  const { company, ana } = await courseOf("a");
  const modules = [
    { title: "Coming soon", lessons: [] },
    { title: "Basics", lessons: linkedPages("a") },
  ];
  const course = await assignedCourse(company, [ana], "sparse", { modules });
  await finish(ana, course.lessons.a);
  expect(await cardIn(ana, course)).toMatchObject({ status: "completed", percent: 100 });
});

test("29 lessons of 50 are 58%", async () => {
  const { company, ana } = await courseOf("a");
  const lessons = linkedPages(...Array.from({ length: 50 }, (_, index) => `lesson-${index}`));
  const course = await assignedCourse(company, [ana], "long", { lessons });
  await finish(ana, ...Object.values(course.lessons).slice(0, 29));
  expect((await cardIn(ana, course))?.percent).toBe(58);
});

test("saves that race with publishing leave a card that matches its lessons", async () => {
  const { ana, course, ids, republish } = await courseOf("abcdefgh");
  const slowly = async (key: string, index: number) => {
    await new Promise((resolve) => setTimeout(resolve, index * 12));
    await finish(ana, ids[key]);
  };
  await Promise.all([republish("abcdefghij"), ...[..."abcdefg"].map(slowly)]);
  expect((await lessonsIn(ana, course)).filter(({ status }) => status === "completed")).toHaveLength(7);
  expect(await cardIn(ana, course)).toMatchObject({ percent: 70, totalLessons: 10 });
});
