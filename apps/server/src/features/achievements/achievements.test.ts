import { addDays, dayIn } from "@companion/core/time/zones";
import { expect, test } from "vitest";
import { publishCourse } from "../../testing/publishContent";
import { startTestServer } from "../../testing/testServer";

const server = await startTestServer();

test("time is summed into the learner's own weeks, and achievements are earned once, dated by their cause", async () => {
  const company = await server.company();
  const ana = await company.addPerson({ timezone: "Pacific/Kiritimati" });
  const course = await publishCourse(company, "fire", { selfEnroll: true, lessons: [{ key: "plan", type: "pdf" }] });
  await ana.post("/enrollments", { courseId: course.id });
  expect(await ana.get("/me/effort")).toMatchObject({ timeSpentSec: 0, achievements: [] });

  const today = dayIn(server.platform.now(), ana.user.timezone);
  const save = (fields: object) =>
    ana.put("/progress", { lessonId: course.lessons.plan, deviceId: "phone", clientSeq: 1, ...fields });
  await save({ day: addDays(today, -70), timeSpentSec: 400 });
  await save({ day: addDays(today, -7), timeSpentSec: 200 });
  const { completedAt } = await save({ day: today, timeSpentSec: 100, lastPage: 3 });

  const [effort, sameMoment] = await Promise.all([ana.get("/me/effort"), ana.get("/me/effort")]);
  expect(effort.timeSpentSec).toBe(700);
  expect(effort.weeks.map((week) => week.seconds)).toEqual([0, 0, 0, 0, 0, 0, 200, 100]);
  expect(Object.fromEntries(effort.achievements.map(({ code, earnedAt }) => [code, earnedAt]))).toEqual({
    first_lesson: completedAt,
    first_course: completedAt,
  });
  expect(sameMoment.achievements).toHaveLength(2);
});
