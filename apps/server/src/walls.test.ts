// Walks every route of the OpenAPI document as those who should be kept out. A route missing here fails the test.
import { createHash } from "node:crypto";
import { expect, test } from "vitest";
import { ApiClient } from "./testing/apiClient";
import { busyCompany } from "./testing/busyCompany";
import type { Company } from "./testing/company";
import { routesIn } from "./testing/openApi";
import { sampleVideo } from "./testing/samples";
import { startTestServer } from "./testing/testServer";

const server = await startTestServer();
const [acme, other] = [await server.company(), await server.company("Other Ltd")];
const { ana, dana, fire, extra, lessons, attempts, session, post, comment, ...own } = await busyCompany(acme);
const colleague = await acme.addPerson({ name: "Ben" });
const outsiders = [
  await other.addPerson({ name: "Olga" }),
  await other.addPerson({ name: "Otto", role: "instructor" }),
];

/**
 * private: another learner and another tenant are both refused. tenant: a colleague may, another tenant may not.
 * self: anyone is answered, with nothing of Ana's. feed: the same, but colleagues see her posts.
 */
type Wall = "private" | "tenant" | "self" | "feed";
type Visit = [wall: Wall, path: string, body?: object];

const device = { deviceId: "phone", clientSeq: 2 };
const quiz = `/quizzes/${lessons.check.quizId}`;
const [missed, open] = [`/attempts/${attempts.missed.id}`, `/attempts/${attempts.open.id}`];
const assignment = `/assignments/${lessons.plan.assignmentId}`;
const grading = `/grading/${own.toGrade.id}`;

// In an order that lets the owner make each call in turn, which proves that the strangers' calls were sound.
const visits: Record<string, Visit> = {
  "GET /me": ["self", "/me"],
  "PATCH /me": ["self", "/me", { timezone: "UTC" }],
  "PUT /me/photo": ["private", "/me/photo", { key: own.file.key }],
  "GET /me/effort": ["self", "/me/effort"],
  "GET /time-zones": ["self", "/time-zones"],
  "GET /catalog": ["self", "/catalog"],
  "GET /enrollments": ["self", "/enrollments"],
  "POST /enrollments": ["tenant", "/enrollments", { courseId: extra.id }],
  "PUT /enrollments/{id}/star": ["private", `/enrollments/${own.enrollment.id}/star`, { starred: true }],
  "DELETE /enrollments/{id}": ["private", `/enrollments/${own.enrollment.id}`],
  "GET /courses/{id}": ["private", `/courses/${fire.id}`],
  "GET /lessons/{id}": ["private", `/lessons/${lessons.video.id}`],
  "GET /files/{key}": ["private", `/files/${own.file.key}`],
  "PUT /progress": ["private", "/progress", { ...device, lessonId: lessons.video.id }],
  "GET /scorm/{lessonId}": ["private", `/scorm/${fire.lessons.drill}`],
  "POST /scorm/{lessonId}/commit": ["private", `/scorm/${fire.lessons.drill}/commit`, { ...device, cmi: {} }],
  "GET /paths": ["self", "/paths"],
  "GET /paths/{id}": ["private", `/paths/${own.path.id}`],
  "GET /certificates": ["self", "/certificates"],
  "GET /certificates/{id}": ["private", `/certificates/${own.certificate.id}`],
  "GET /quizzes/{id}": ["private", quiz],
  "POST /quizzes/{id}/attempts": ["private", `${quiz}/attempts`],
  "GET /attempts/{id}": ["private", open],
  "PUT /attempts/{id}/answers": ["private", `${open}/answers`, { deviceId: "phone", revision: 1, answers: [] }],
  "POST /attempts/{id}/submit": ["private", `${open}/submit`, {}],
  "GET /attempts/{id}/practice": ["private", `${missed}/practice`],
  "POST /attempts/{id}/practice": [
    "private",
    `${missed}/practice`,
    { questionId: attempts.missed.questions[0].id, value: attempts.missed.questions[0].options[0].id },
  ],
  "GET /assignments": ["self", "/assignments"],
  "GET /assignments/{id}": ["private", assignment],
  "POST /assignments/{id}/withdraw": ["private", `${assignment}/withdraw`],
  "PUT /assignments/{id}/submission": ["private", `${assignment}/submission`, { files: [own.file] }],
  "POST /assignments/{id}/submit": ["private", `${assignment}/submit`, {}],
  "GET /grading": ["self", "/grading"],
  "GET /grading/{id}": ["private", grading],
  "POST /grading/{id}/grade": ["private", `${grading}/grade`, { score: 1 }],
  "PUT /grading/{id}/grade": ["private", `${grading}/grade`, { score: 0 }],
  "GET /sessions": ["self", "/sessions"],
  "GET /sessions/{id}": ["private", `/sessions/${session.id}`],
  "GET /teaching/sessions": ["self", "/teaching/sessions"],
  "GET /sessions/{id}/roster": ["private", `/sessions/${session.id}/roster`],
  "PUT /sessions/{id}/roster/{userId}": ["private", `/sessions/${session.id}/roster/${ana.id}`, { status: "enrolled" }],
  "DELETE /sessions/{id}/enrollment": ["private", `/sessions/${session.id}/enrollment`],
  "POST /sessions/{id}/enrollment": ["private", `/sessions/${session.id}/enrollment`],
  "GET /teaching/courses": ["self", "/teaching/courses"],
  "POST /courses/{id}/announcements": ["private", `/courses/${fire.id}/announcements`, { title: "A", body: "B" }],
  "GET /announcements/{id}": ["private", `/announcements/${own.announcement.id}`],
  "GET /notifications": ["self", "/notifications"],
  "POST /notifications/{id}/read": ["private", `/notifications/${own.notification.id}/read`],
  "POST /notifications/read-all": ["self", "/notifications/read-all"],
  "GET /notifications/preferences": ["self", "/notifications/preferences"],
  "PATCH /notifications/preferences": ["self", "/notifications/preferences", { deadline: false }],
  "GET /topics": ["feed", "/topics"],
  "GET /posts": ["feed", "/posts"],
  "POST /posts": ["private", "/posts", { id: post.id, topic: "A", title: "B", body: "C" }],
  "GET /posts/{id}": ["tenant", `/posts/${post.id}`],
  "POST /posts/{id}/comments": ["tenant", `/posts/${post.id}/comments`, { body: "Hello" }],
  "POST /posts/{id}/reports": ["tenant", `/posts/${post.id}/reports`, {}],
  "POST /comments/{id}/reports": ["tenant", `/comments/${comment.id}/reports`, {}],
  "PATCH /posts/{id}": ["private", `/posts/${post.id}`, { body: "Zebra again" }],
  "PATCH /comments/{id}": ["private", `/comments/${comment.id}`, { body: "Zebra again" }],
  "DELETE /comments/{id}": ["private", `/comments/${comment.id}`],
  "DELETE /posts/{id}": ["private", `/posts/${post.id}`],
};
const instructorsOwn = /^\S+ \/(grading|teaching|.*roster|.*announcements$)/;

/** They name nothing of anyone else's, so signing in is their only wall. */
const onlyNeedSignIn = ["POST /auth/logout", "PUT /me/password", "POST /uploads"];

const openToAnyone = [
  "GET /health",
  "POST /auth/login",
  "POST /auth/magic-link",
  "GET /auth/magic-link",
  "POST /auth/magic-link/verify",
  "GET /verify/{code}",
  "GET /scorm-host/{version}",
];

const routes = await routesIn(server.anyone);
const named = (audience: string) => routes.filter((route) => route.audience === audience).map((route) => route.name);
const ofAna = new RegExp(["Zebra", ana.id, ana.email, fire.id, own.path.id, session.id].join("|"));

test("every route is covered, and only the known ones are open to anyone", () => {
  expect(named("signed in").sort()).toEqual([...Object.keys(visits), ...onlyNeedSignIn].sort());
  expect(named("anyone").sort()).toEqual(openToAnyone.sort());
});

test("each guarded route refuses no token, a made-up one, and the wrong kind", async () => {
  for (const { name, audience } of routes.filter((route) => route.audience !== "anyone")) {
    const [method, path] = name
      .replace("{tenant}", acme.key)
      .replace(/\{\w+\}/g, fire.id)
      .split(" ") as [string, string];
    for (const token of [undefined, "made-up", audience === "admin" ? dana.token : server.adminKey]) {
      expect([name, (await new ApiClient(server.url, token).send(method, path)).status]).toEqual([name, 401]);
    }
  }
});

const quizOfAna = { course: "fire", quiz: "check", email: ana.email };
const lessonFile = { purpose: "lesson", sha256: createHash("sha256").update(sampleVideo()).digest("hex") };

/** Each names something of Acme's, to another tenant's back office. */
const backOffice: Record<string, [status: number, body?: object]> = {
  "POST /assign": [404, { courses: ["fire"], emails: [ana.email] }],
  "POST /unassign": [404, { courses: ["fire"], emails: [ana.email] }],
  "POST /people": [409, { people: [{ email: ana.email, name: "Taken" }] }],
  "PUT /people/standing": [404, { emails: [ana.email], standing: "removed" }],
  "GET /people/imported-passwords": [200],
  "POST /certificates/revoke": [404, { code: own.certificate.verifyCode }],
  "GET /moderation": [200],
  "POST /moderation/{id}": [404, { verdict: "remove" }],
  "POST /quizzes/extra-time": [404, { ...quizOfAna, minutes: 9 }],
  "POST /quizzes/extra-attempt": [404, quizOfAna],
  "POST /quizzes/regrade": [404, { course: "fire", quiz: "check" }],
  "GET /reports/audit": [200],
  "GET /reports/progress": [200],
  "GET /reports/results": [404],
  "GET /reports/questions": [404],
  "GET /content": [200],
  "POST /content": [
    422,
    { courses: [], sessions: [], certificates: [], paths: [{ key: "p", title: "P", summary: "", courses: ["fire"] }] },
  ],
  "POST /content/missing-files": [200, { items: [lessonFile] }],
  "POST /content/discard-files": [200, { items: [lessonFile] }],
};
/** They are the host's own, or name nothing that exists. */
const onlyNeedAdminKey = [
  "GET /admin/backup",
  "POST /admin/tenants",
  "PUT /admin/tenants/{tenant}/content/files/{purpose}/{sha256}",
];

test("every back-office route is covered", () => {
  const walked = Object.keys(backOffice).map((name) => name.replace(" ", " /admin/tenants/{tenant}"));
  expect(named("admin").sort()).toEqual([...walked, ...onlyNeedAdminKey].sort());
});

test.each(Object.entries(backOffice))("another tenant's back office: %s", async (name, [status, body]) => {
  const [method, path] = name.replace("{id}", post.id).split(" ") as [string, string];
  const reply = await other.admin.send(method, path + (/results|questions/.test(path) ? "?course=fire" : ""), body);
  expect(reply.status, reply.text).toBe(status);
  if (status === 200) expect(reply.text).not.toMatch(new RegExp(`${ofAna.source}|"fire"`));
});

test("a file that one tenant has published is still missing for another", async () => {
  const missingFor = async ({ admin }: Company) =>
    (await admin.post("/content/missing-files", { items: [lessonFile] })).items;
  expect([await missingFor(acme), await missingFor(other)]).toEqual([[], [lessonFile]]);
});

test("a lesson's file and a certificate's PDF are kept from those they are not for", async () => {
  for (const key of [lessons.video.contentKey, own.certificate.pdfKey]) {
    const replies = await Promise.all(
      [ana, colleague, ...outsiders].map((person) => person.send("GET", `/files/${key}`)),
    );
    expect(replies.map((reply) => reply.status)).toEqual([200, 404, 404, 404]);
  }
});

test.each(Object.entries(visits))("%s", async (name, [wall, path, body]) => {
  const method = name.split(" ")[0]!;
  const colleagueMay = wall === "tenant" || wall === "feed";
  if (colleagueMay) expect((await colleague.send(method, path, body)).status).toBeLessThan(300);

  for (const stranger of colleagueMay ? outsiders : [colleague, ...outsiders]) {
    const { status, text } = await stranger.send(method, path, body);
    expect(text).not.toMatch(ofAna);
    const notAnInstructor = instructorsOwn.test(name) && stranger.user.role === "learner" ? [403] : [];
    const expected = wall === "self" || wall === "feed" ? 200 : 404;
    expect([expected, ...notAnInstructor], text).toContain(status);
  }

  const owner = instructorsOwn.test(name) || name.endsWith("/reports") ? dana : ana;
  const reply = await owner.send(method, path, body);
  expect(reply.status, reply.text).toBeLessThan(300);
});
