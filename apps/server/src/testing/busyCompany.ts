import { vi } from "vitest";
import { upload } from "./assignments";
import type { Company } from "./company";
import { publishContent } from "./publishContent";
import { samplePicture } from "./samples";
import { hoursAhead, sampleSession } from "./sampleSession";

const trueOrFalse = { type: "true_false", prompt: "Use the stairs.", correct: true };

/** Fills a tenant with one of everything, all of it Ana's and made through the API. Her texts say "Zebra". */
export async function busyCompany(company: Company) {
  const ana = await company.addPerson({ name: "Ana Zebra", groups: ["Warehouse"] });
  const dana = await company.addPerson({ name: "Dana", role: "instructor" });
  const taught = { instructors: [dana.email] };
  const { courses } = await publishContent(company, {
    certificates: [{ key: "standard" }],
    paths: [{ key: "starter", courses: ["induction", "fire"] }],
    sessions: [sampleSession({ course: "fire", ...taught })],
    courses: {
      induction: { certificate: "standard", lessons: [{ key: "welcome", type: "pdf" }], ...taught },
      extra: { selfEnroll: true, lessons: [{ key: "page", type: "interactive" }], ...taught },
      fire: {
        ...taught,
        cover: "cover.png",
        files: { "cover.png": samplePicture() },
        lessons: [
          { key: "video", type: "video" },
          { key: "drill", type: "scorm12" },
          { key: "check", type: "quiz", showAnswers: "always", timeLimitSec: 3600, questions: [trueOrFalse] },
          { key: "essay", type: "quiz", questions: [{ type: "essay", prompt: "Describe your way out." }] },
          { key: "plan", type: "assignment", dueAt: hoursAhead(72) },
        ],
      },
    },
  });
  const { induction, fire, extra } = courses;
  await company.admin.post("/assign", { paths: ["starter"], groups: ["Warehouse"], due: { inDays: 30 } });
  const enrollment = await ana.post("/enrollments", { courseId: extra!.id });

  const device = { deviceId: "phone", clientSeq: 1 };
  await ana.put("/progress", { ...device, lessonId: induction!.lessons.welcome, lastPage: 3, timeSpentSec: 90 });
  await ana.post(`/scorm/${fire!.lessons.drill}/commit`, {
    ...device,
    cmi: { "cmi.suspend_data": 'Zebra "\\ {1,2}\n' },
  });
  const [video, , check, essay, plan] = (await ana.get(`/courses/${fire!.id}`)).modules[0].lessons;

  const missed = await ana.post(`/quizzes/${check.quizId}/attempts`);
  await ana.post(`/attempts/${missed.id}/submit`, {});
  await company.admin.post("/quizzes/extra-time", { course: "fire", quiz: "check", email: ana.email, minutes: 5 });
  const open = await ana.post(`/quizzes/${check.quizId}/attempts`);
  const written = await ana.post(`/quizzes/${essay.quizId}/attempts`);
  await ana.post(`/attempts/${written.id}/submit`, {
    answers: [{ questionId: written.questions[0].id, value: "Zebra crossing" }],
  });
  const file = await upload(ana, "Zebra.png", await samplePicture());
  await ana.post(`/assignments/${plan.assignmentId}/submit`, { files: [file] });

  const [session] = (await ana.get("/sessions")).items;
  await ana.post(`/sessions/${session.id}/enrollment`);
  const post = await ana.post("/posts", { topic: "Zebra", title: "Zebra", body: "Zebra 🦓 محمد" });
  const comment = await ana.post(`/posts/${post.id}/comments`, { body: "Zebra" });
  await dana.post(`/posts/${post.id}/comments`, { body: "Thanks", parentId: comment.id });
  await dana.post(`/posts/${post.id}/reports`, {});
  const announcement = await dana.post(`/courses/${fire!.id}/announcements`, { title: "Drill", body: "On Friday" });
  await ana.patch("/notifications/preferences", { reply: false });
  await ana.get("/me/effort");

  const first = async (list: Promise<{ items: any[] }>) => (await list).items[0];
  await vi.waitUntil(async () => (await first(ana.get("/certificates")))?.pdfKey, 30_000);
  return {
    ana,
    dana,
    fire: fire!,
    extra: extra!,
    lessons: { video, check, plan },
    attempts: { missed, open },
    enrollment,
    file,
    session,
    post,
    comment,
    announcement,
    certificate: await first(ana.get("/certificates")),
    path: await first(ana.get("/paths")),
    notification: await first(ana.get("/notifications")),
    toGrade: await first(dana.get("/grading")),
  };
}
