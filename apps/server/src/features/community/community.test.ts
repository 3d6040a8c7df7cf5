import { randomUUID } from "node:crypto";
import { limits } from "@companion/core/limits";
import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { startTestServer } from "../../testing/testServer";
import { auditLog } from "../audit/tables";
import { notifications } from "../notifications/tables";
import { comments, posts } from "./tables";

const server = await startTestServer();
const question = { topic: "Safety", title: "Which exit?", body: "The east door is shut." };

async function discussion() {
  const company = await server.company();
  const [ana, ben] = [await company.addPerson(), await company.addPerson({ name: "Ben Okafor" })];
  const post = await ana.post("/posts", question);
  const path = `/posts/${post.id}`;
  const say = (who: typeof ana, body: string, parentId?: string) => who.post(`${path}/comments`, { body, parentId });
  const bodies = async () => (await ana.get(path)).comments.map(({ depth, body }: any) => `${depth} ${body}`);
  return { company, ana, ben, post, path, say, bodies };
}

test("the feed pages newest first, and a post made meanwhile repeats nothing", async () => {
  const { ana } = await discussion();
  for (let n = 1; n <= 55; n++) await ana.post("/posts", { ...question, title: `Post ${n}` });
  const first = await ana.get("/posts");
  await ana.post("/posts", question);
  const second = await ana.get(`/posts?cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(({ title }) => title)).toEqual([
    ...Array.from({ length: 55 }, (_, n) => `Post ${55 - n}`),
    "Which exit?",
  ]);
  expect(second.nextCursor).toBeNull();
  expect((await ana.send("GET", "/posts?cursor=soon")).body.message).toMatch(/^cursor/);
});

test("a topic is one in any letter case, and its count follows edits and deletions", async () => {
  const { ana, path } = await discussion();
  const other = await ana.post("/posts", { ...question, topic: " SAFETY " });
  expect((await ana.get("/posts?topic=safety")).items).toHaveLength(2);
  expect((await ana.get("/topics")).items).toEqual([{ name: "Safety", postCount: 2 }]);
  expect(await ana.patch(path, { topic: "Ideas" })).toMatchObject({ ...question, topic: "Ideas" });
  await ana.delete(`/posts/${other.id}`);
  expect((await ana.get("/topics")).items).toEqual([{ name: "Ideas", postCount: 1 }]);
});

test("replays make no second copy or notification, and bring nothing deleted back", async () => {
  const { ana, ben, path } = await discussion();
  const [post, comment] = [
    { ...question, id: randomUUID() },
    { id: randomUUID(), body: "Use the west one." },
  ];
  await Promise.all([1, 2, 3].flatMap(() => [ana.post("/posts", post), ben.post(`${path}/comments`, comment)]));
  expect((await ana.get("/topics")).items).toEqual([{ name: "Safety", postCount: 2 }]);
  expect(await ana.get(path)).toMatchObject({ commentCount: 1, comments: [comment] });
  expect((await ana.get("/notifications")).items).toHaveLength(1);

  await ana.delete(`/posts/${post.id}`);
  expect(await ana.post("/posts", post)).toMatchObject({ deleted: true, body: "[deleted]" });
  expect((await ben.send("POST", "/posts", post)).status).toBe(404);
});

test("a reply below the third level attaches at the third, and tells the person it answers", async () => {
  const { company, ana, ben, say, bodies } = await discussion();
  const cy = await company.addPerson();
  const second = await say(ana, "b", (await say(ben, "a")).id);
  await say(ana, "later");
  const fourth = await say(ben, "d", (await say(cy, "c", second.id)).id);
  expect(fourth).toMatchObject({ depth: 2, parentId: second.id });
  expect(await bodies()).toEqual(["0 a", "1 b", "2 c", "2 d", "0 later"]);
  expect((await cy.get("/notifications")).items).toMatchObject([
    {
      kind: "reply",
      title: "Your comment has a reply from Ben Okafor",
      body: "d",
      deepLink: expect.stringContaining(`/posts/${second.postId}?commentId=`),
    },
  ]);
  expect((await ana.get("/notifications")).items.map(({ body }: any) => body)).toEqual(["d", "c", "a"]);
});

test("something deleted holds its place while it has replies, and its text is gone everywhere", async () => {
  const { ana, ben, path, say, bodies } = await discussion();
  await ana.patch(path, { title: "regretted title", body: "regretted body" });
  const comment = await say(ben, "regretted comment");
  const reply = await say(ana, "Thanks", comment.id);
  await ben.delete(`/comments/${comment.id}`);
  await ben.delete(`/comments/${comment.id}`);
  await ana.delete(path);

  expect(await bodies()).toEqual(["0 [deleted]", "1 Thanks"]);
  expect((await ben.get("/posts")).items).toMatchObject([{ title: "[deleted]", authorId: null, commentCount: 1 }]);
  for (const table of [posts, comments, notifications]) {
    expect(JSON.stringify(await server.platform.db.select().from(table))).not.toContain("regretted");
  }

  await ana.delete(`/comments/${reply.id}`);
  expect((await ben.get("/posts")).items).toEqual([]);
  expect((await ben.send("GET", path)).status).toBe(404);
  expect((await ben.send("POST", `${path}/comments`, { body: "Late" })).status).toBe(404);
});

test("an edit shows in the thread and in the notification that quotes it", async () => {
  const { ana, ben, say } = await discussion();
  const { id } = await say(ben, "West");
  expect(await ben.patch(`/comments/${id}`, { body: "North" })).toMatchObject({ editedAt: expect.any(String) });
  expect((await ana.get("/notifications")).items).toMatchObject([{ body: "North" }]);
});

test("only the author changes something, and another tenant sees nothing", async () => {
  const { ana, ben, path, say, bodies } = await discussion();
  const comment = `/comments/${(await say(ana, "Mine")).id}`;
  const outsider = await (await server.company()).addPerson();
  const changes = [path, comment].flatMap((target) => [`PATCH ${target}`, `DELETE ${target}`]);
  const visits = [`POST ${path}/comments`, `POST ${path}/reports`, `POST ${comment}/reports`];
  for (const [who, requests] of [[ben, changes] as const, [outsider, [...changes, ...visits]] as const]) {
    for (const [method, url] of requests.map((request) => request.split(" "))) {
      expect((await who.send(method!, url!, { body: "Theirs" })).status).toBe(404);
    }
  }
  expect((await outsider.send("GET", path)).status).toBe(404);
  expect((await outsider.get("/posts")).items).toEqual([]);
  expect(await bodies()).toEqual(["0 Mine"]);
});

test("text is kept as typed up to its limit, where an emoji is one character", async () => {
  const { ana, path, say } = await discussion();
  const typed = "  <b>x</b> '; --\n\nمرحبا 👩🏽‍🚒 ";
  expect((await say(ana, typed)).body).toBe(typed);
  await say(ana, "🔥".repeat(2_000));
  await ana.patch(path, { body: "x".repeat(5_000) });
  const refusal = async (url: string, body: string) =>
    (await ana.send("POST", url, { ...question, body })).body.message;
  expect(await refusal("/posts", "x".repeat(5_001))).toMatch(/body.*5,000/);
  expect(await refusal(`${path}/comments`, "x".repeat(2_001))).toMatch(/body.*2,000/);
  expect(await refusal(`${path}/comments`, " \n")).toMatch(/body.*Write a comment/);
});

test("the administrator reads the reports, and removes or keeps what was reported", async () => {
  const { company, ana, ben, post, path, say, bodies } = await discussion();
  const { id } = await say(ben, "Buy my\ncoins");
  await ana.post(`/comments/${id}/reports`, { reason: "Spam" });
  await ana.post(`/comments/${id}/reports`, { reason: "Again" });
  await ben.post(`${path}/reports`);
  const moderate = (...args: string[]) => server.cli("moderate", "--tenant", company.key, ...args);

  expect(JSON.parse((await moderate("--json")).stdout).items).toMatchObject([
    { id, kind: "comment", authorEmail: ben.email, reports: [{ reporterEmail: ana.email, reason: "Spam" }] },
    { id: post.id, kind: "post", body: question.body },
  ]);
  expect((await moderate()).stdout).toContain('"Buy my coins"');
  const elsewhere = await server.company();
  expect((await elsewhere.admin.send("POST", `/moderation/${id}`, { verdict: "remove" })).status).toBe(404);
  await moderate("--remove", id, "--dry-run");
  expect(await bodies()).toHaveLength(1);

  expect((await moderate("--remove", id)).stdout).toContain("Removed the comment");
  expect((await moderate("--remove", id)).stdout).toContain("Nothing to change");
  await moderate("--dismiss", post.id);
  expect(await bodies()).toEqual([]);
  expect((await company.admin.get("/moderation")).items).toEqual([]);
  const audited = (await server.platform.db.select().from(auditLog)).map(({ action }) => action);
  expect(audited.filter((action) => action.startsWith("community"))).toEqual(["community.remove", "community.dismiss"]);
});

test("a full thread refuses a comment and names the limit, accepts a replay, and has room after a deletion", async () => {
  const { ben, post, path, say, bodies } = await discussion();
  await server.platform.db
    .update(posts)
    .set({ commentCount: limits.commentsInPost - 1 })
    .where(eq(posts.id, post.id));
  const last = await say(ben, "The last word");

  expect(await ben.send("POST", `${path}/comments`, { body: "One more" })).toMatchObject({
    status: 409,
    body: { code: "thread_full", message: expect.stringContaining("5,000 comments") },
  });
  expect(await ben.post(`${path}/comments`, { id: last.id, body: last.body })).toEqual(last);
  expect(await bodies()).toEqual(["0 The last word"]);

  await ben.delete(`/comments/${last.id}`);
  await say(ben, "One more");
  expect(await bodies()).toEqual(["0 One more"]);
});
