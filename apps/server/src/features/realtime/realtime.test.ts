import { once } from "node:events";
import http from "node:http";
import { json } from "node:stream/consumers";
import { heartbeat, SIGNED_OUT_CODE } from "@companion/core/contracts/events";
import { afterAll, expect, onTestFinished, test, vi } from "vitest";
import WebSocket from "ws";
import { signIn } from "../../testing/company";
import { openSocket } from "../../testing/liveSocket";
import { publishCourse } from "../../testing/publishContent";
import { spawnServer } from "../../testing/spawnServer";
import { startTestServer } from "../../testing/testServer";
import { notify } from "../notifications/notify";

vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
afterAll(() => void vi.useRealTimers());
const server = await startTestServer();
const pulse = vi.advanceTimersByTime.bind(vi, heartbeat.everyMs);
const message = { kind: "reply", title: "Hello", body: "", deepLink: "/" } as const;

test("each of a person's devices hears what is committed, and nobody hears anything else", async () => {
  const company = await server.company();
  const [ana, ben] = [await company.addPerson(), await company.addPerson()];
  const [phone, tablet, bens] = [await openSocket(ana), await openSocket(ana), await openSocket(ben)];
  expect(tablet.greeting).toEqual({ type: "unread_count", unreadCount: 0 });

  const rolledBack = server.platform.transaction((tx) =>
    notify(tx, [ana.id], message).then(() => Promise.reject("no")),
  );
  await expect(rolledBack).rejects.toBe("no");
  await server.platform.transaction((tx) => notify(tx, [ana.id], message));
  const [notification] = (await ana.get("/notifications")).items;
  await tablet.hears({ type: "notification", notification }, { type: "unread_count", unreadCount: 1 });
  expect(tablet.received[0].notification).toEqual(notification);

  await ana.post("/notifications/read-all");
  await phone.hears({ unreadCount: 0 }, { notification }, { unreadCount: 1 }, { unreadCount: 0 });
  bens.socket.send(heartbeat.ask);
  await bens.hears(heartbeat.answer);
});

test("being assigned a course is an event", async () => {
  const company = await server.company();
  const ana = await company.addPerson();
  await publishCourse(company, "safety", { lessons: [{ key: "plan", type: "pdf" }] });
  const { received } = await openSocket(ana);
  await company.admin.post("/assign", { courses: ["safety"], emails: [ana.email] });
  await expect.poll(() => received, { timeout: 10_000 }).toContainEqual({ type: "courses_changed" });
});

test("a wrong token is refused before any upgrade", async () => {
  await expect(openSocket({ url: server.url, token: "wrong" })).rejects.toThrow("401");
});

test("an ordinary request that offers HTTP/2, as Java's client does, is served with its body", async () => {
  const ana = await (await server.company()).addPerson();
  const headers = {
    connection: "Upgrade",
    upgrade: "h2c",
    authorization: `Bearer ${ana.token}`,
    "content-type": "application/json",
  };
  const post = { topic: "Tools", title: "From a script", body: "é".repeat(5_000) };
  const request = http.request(`${server.url}/posts`, { method: "POST", headers });
  request.end(JSON.stringify(post) + " ".repeat(500_000));
  expect(await json((await once(request, "response"))[0])).toMatchObject(post);
});

test("signing out closes that device's socket, and deactivation closes the rest", async () => {
  const company = await server.company();
  const ana = await company.addPerson();
  const [phone, tablet] = [await openSocket(ana), await openSocket(await signIn(server, ana.email))];
  await ana.post("/auth/logout");
  expect(await phone.closed).toBe(SIGNED_OUT_CODE);
  expect(tablet.socket.readyState).toBe(WebSocket.OPEN);
  await server.cli("people", "deactivate", "--tenant", company.key, "--email", ana.email);
  expect(await tablet.closed).toBe(SIGNED_OUT_CODE);
});

test("a socket that ignores a ping is ended, and so is one whose token runs out", async () => {
  const ana = await (await server.company()).addPerson();
  const silent = new WebSocket(`${server.url.replace("http", "ws")}/ws?token=${ana.token}`, { autoPong: false });
  await once(silent, "message");
  const { socket, closed } = await openSocket(ana);
  pulse();
  await once(socket, "ping");
  socket.send(heartbeat.ask);
  await once(socket, "message");
  server.travel(31 * 86_400_000);
  pulse();
  expect((await once(silent, "close"))[0]).toBe(1006);
  expect(await closed).toBe(SIGNED_OUT_CODE);
});

test("a socket is closed for an oversized message, or for being the oldest of too many", async () => {
  const ana = await (await server.company()).addPerson();
  const oldest = await openSocket(ana);
  const others = await Promise.all(Array.from({ length: 20 }, () => openSocket(ana)));
  expect(await oldest.closed).toBe(1008);
  others[0]!.socket.send("x".repeat(100));
  expect(await others[0]!.closed).toBe(1009);
});

test("the log never holds a socket's token", async () => {
  const logged = await spawnServer({ LOG_LEVEL: "debug" });
  onTestFinished(logged.dispose);
  const ana = await (await logged.company()).addPerson();
  (await openSocket(ana)).socket.pause();
  await openSocket({ url: logged.url, token: `${ana.token}x` }).catch(() => undefined);
  await ana.send("GET", `/ws?token=${ana.token}`);
  await once(new WebSocket(`${logged.url.replace("http", "ws")}/health?token=${ana.token}`), "error");
  await logged.stop();
  expect(logged.output()).toContain("/ws");
  expect(logged.output()).not.toContain(ana.token);
});
