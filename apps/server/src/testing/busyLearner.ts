// A learner with a course in every state that a card can show, for the browser and phone tests of the course screens.
import { addDays, dayIn } from "@companion/core/time/zones";
import type { Company, Person } from "./company";
import type { TestContent, TestLesson } from "./contentFolder";
import { publishContent, type Published } from "./publishContent";
import { samplePdf, samplePicture, sampleVideo } from "./samples";

export const LONG_TITLE =
  "Budgets, forecasts and Kostenstellenverantwortlichkeitsübertragung for first-time managers in every region";

/** Lessons `page-1`, `page-2`…, each completed by its "Mark complete" button. */
export function numberedPages(count: number): TestLesson[] {
  return Array.from({ length: count }, (_, n) => ({
    key: `page-${n + 1}`,
    title: `Page ${n + 1}`,
    type: "interactive",
  }));
}

function content(): TestContent {
  const basics: TestLesson[] = [
    { key: "why", title: "Why it matters", type: "interactive" },
    { key: "plan", title: "The exit plan", type: "pdf", file: samplePdf(8) },
    { key: "video", title: "Using an extinguisher", type: "video", file: sampleVideo(200) },
  ];
  const practice: TestLesson[] = [
    { key: "drill", title: "The drill", type: "interactive" },
    { key: "check", title: "Knowledge check", type: "quiz", after: "drill" },
  ];
  const cover = { cover: "cover.png", files: { "cover.png": samplePicture(960, 540, "#f4c95d") } };
  return {
    certificates: [{ key: "standard", title: "Certificate of completion" }],
    paths: [{ key: "manager", title: "New manager", courses: ["leading", "budgets"] }],
    courses: {
      data: { title: "Data protection essentials", estimatedMinutes: 40, lessons: numberedPages(8) },
      fire: {
        title: "Fire safety",
        summary: "What to do in the first two minutes.",
        certificate: "standard",
        modules: [
          { title: "Basics", lessons: basics },
          { title: "Practice", lessons: practice },
        ],
      },
      forklift: {
        title: "Forklift refresher",
        lessons: [{ key: "test", title: "Test", type: "quiz", maxAttempts: 1 }],
      },
      feedback: { title: "Giving useful feedback", certificate: "standard", lessons: numberedPages(2), ...cover },
      leading: { title: "Leading a team", lessons: numberedPages(1) },
      budgets: { title: LONG_TITLE, lessons: numberedPages(3) },
      securite: {
        title: "Sécurité incendie",
        summary: "Les bons gestes.",
        selfEnroll: true,
        lessons: numberedPages(4),
      },
      sheets: {
        title: "Spreadsheets",
        summary: "Formulas, tables and charts.",
        selfEnroll: true,
        lessons: numberedPages(6),
      },
    },
  };
}

export async function completeLessons(learner: Person, lessonIds: (string | undefined)[]) {
  for (const lessonId of lessonIds) {
    await learner.put("/progress", { lessonId, deviceId: "another phone", clientSeq: 1, status: "completed" });
  }
}

/** Seven enrollments: three in progress, one completed and three not started. "Spreadsheets" is left in the catalog. */
export async function makeBusy(company: Company, learner: Person): Promise<Published["courses"]> {
  const { courses } = await publishContent(company, content());
  const lessonsOf = (course: string) => Object.values(courses[course]!.lessons);
  const assign = (what: object) => company.admin.post("/assign", { emails: [learner.email], ...what });
  const dueIn = (days: number) => ({ day: addDays(dayIn(Date.now(), learner.user.timezone), days) });

  await assign({ courses: ["data"], due: dueIn(-2) });
  await assign({ courses: ["fire"], due: dueIn(1) });
  await assign({ courses: ["forklift", "feedback"], paths: ["manager"] });
  await learner.post("/enrollments", { courseId: courses.securite!.id });

  await completeLessons(learner, [...lessonsOf("feedback"), ...lessonsOf("data").slice(0, 5)]);
  const { nextLesson } = (await learner.get(`/courses/${courses.forklift!.id}`)).enrollment;
  const attempt = await learner.post(`/quizzes/${nextLesson.quizId}/attempts`, {});
  await learner.post(`/attempts/${attempt.id}/submit`, {});

  const { why, plan, video } = courses.fire!.lessons;
  await completeLessons(learner, [why, plan]);
  const stop = { lastPositionSec: 150, watched: [[0, 150]] };
  await learner.put("/progress", { lessonId: video, deviceId: "another phone", clientSeq: 2, ...stop });
  const { enrollment } = await learner.get(`/courses/${courses.fire!.id}`);
  await learner.put(`/enrollments/${enrollment.id}/star`, { starred: true });
  return courses;
}

/** Publishes courses of one page, "Module 1" as `m0` and so on, for a list that must be long. */
export async function publishModules(company: Company, count: number): Promise<{ keys: string[]; titles: string[] }> {
  const titles = Array.from({ length: count }, (_, n) => `Module ${n + 1}`);
  const courses = Object.fromEntries(titles.map((title, n) => [`m${n}`, { title, lessons: numberedPages(1) }]));
  await publishContent(company, { courses });
  return { keys: Object.keys(courses), titles };
}
