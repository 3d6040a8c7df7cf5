import { screen, waitFor } from "@testing-library/react-native";
import { LocalPushGateway } from "@/device/pushGateway";
import { toast } from "@/hooks/toast";
import { restartApp, setOnline, startAppAs, tap } from "@/testing/app";
import { host } from "@/testing/host";
import { network } from "@/testing/network";
import { newCompany, type Person } from "@/testing/server";

let ana: Person;
let reply: (body: string) => Promise<{ id: string; postId: string }>;
let ben: Person;
let alerts: jest.SpyInstance;
let sockets: WebSocket[];

const timesCaughtUp = () => network.requests.filter((request) => request === "GET /notifications").length;
const bell = (unread: number) => screen.findByRole("button", { name: `Notifications, ${unread} unread` });

async function startLive() {
  await startAppAs(ana, "/community");
  await screen.findByText("Which exit?");
  await waitFor(() => expect(timesCaughtUp()).toBe(2));
}

beforeEach(async () => {
  const company = await newCompany();
  [ana, ben] = [await company.addPerson(), await company.addPerson({ name: "Ben Okafor" })];
  const post = await ana.post("/posts", { topic: "Safety", title: "Which exit?", body: "The east door is shut." });
  reply = (body) => ben.post(`/posts/${post.id}/comments`, { body });
  alerts = jest.spyOn(toast, "info");
  sockets = [];
  const watched = new Proxy(host.WebSocket, {
    construct: (Real, [url]) => sockets[sockets.push(new Real(url) as never) - 1]!,
  });
  Object.assign(globalThis, { WebSocket: watched });
});
afterEach(() => jest.restoreAllMocks());

test("what came during a break alerts once, and what came before it not again", async () => {
  await reply("Before the app opened");
  await startLive();
  await reply("Live");
  await bell(2);
  expect(alerts).toHaveBeenCalledTimes(1);

  setOnline(false);
  sockets[0]!.close();
  await reply("Missed");
  setOnline(true);
  await bell(3);
  await waitFor(() => expect(alerts).toHaveBeenCalledTimes(2));

  await tap(/^Notifications/);
  expect(await screen.findAllByRole("button", { name: /^Unread/ })).toHaveLength(3);
  await tap("Mark all as read");
  await waitFor(() => expect(screen.queryAllByRole("button", { name: /^Unread/ }).length).toBe(0));
  expect(alerts).toHaveBeenCalledTimes(2);
});

test.each([
  ["its kind turned off", () => ana.patch("/notifications/preferences", { reply: false })],
  ["permission denied", () => jest.spyOn(LocalPushGateway.prototype, "requestPermission").mockResolvedValue("denied")],
])("with %s, a notification raises no alert and is still counted and listed", async (_how, silence) => {
  await silence();
  await startLive();
  await reply("Use the west one.");
  await bell(1);
  await tap(/^Notifications/);
  await screen.findByText("Use the west one.");
  expect(alerts).not.toHaveBeenCalled();
});

test("from a cold start a notification opens its target, which says so once it is gone", async () => {
  const { id, postId } = await reply("Use the west one.");
  await startAppAs(ana, "/notifications");
  await tap(/^Unread/);
  await screen.findByText("The east door is shut.");
  await waitFor(async () => expect((await ana.get("/notifications")).unreadCount).toBe(0));

  await ben.delete(`/comments/${id}`);
  await ana.delete(`/posts/${postId}`);
  await restartApp(`/posts/${postId}`);
  await screen.findByText("Not available");
});
