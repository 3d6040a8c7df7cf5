import { screen, waitFor } from "@testing-library/react-native";
import { restartApp, setOnline, startAppAs, tap, typeInto } from "@/testing/app";
import { network } from "@/testing/network";
import { newCompany } from "@/testing/server";

async function openThread() {
  const company = await newCompany();
  const [ana, ben] = [await company.addPerson(), await company.addPerson({ name: "Ben Okafor" })];
  const path = `/posts/${(await ben.post("/posts", { topic: "Safety", title: "Which exit?", body: "Well?" })).id}`;
  await startAppAs(ana, path);
  await screen.findByText(/No comments yet/);
  return { ana, ben, path };
}

async function comment(text: string) {
  await tap("Add a comment");
  await typeInto("Your comment", text);
  await tap("Send");
  await screen.findByText("Waiting to send");
}

test("a comment whose reply was lost shows once and arrives once", async () => {
  const { ana, path } = await openThread();
  network.wire = async (request, deliver) => {
    const reply = await deliver();
    if (request.method === "post") throw new Error("The reply was lost");
    return reply;
  };
  await comment("The west one.");
  await waitFor(async () => expect((await ana.get(path)).comments).toHaveLength(1));
  setOnline(true);
  await waitFor(() => expect(screen.queryByText("Waiting to send")).not.toBeOnTheScreen());
  expect(network.requests.filter((request) => request === `POST ${path}/comments`).length).toBeGreaterThan(1);
  expect(screen.getAllByText("The west one.")).toHaveLength(1);
  expect((await ana.get(path)).comments).toHaveLength(1);
});

test("a comment on a post that went meanwhile is set aside, where its words can still be read", async () => {
  const { ben, path } = await openThread();
  setOnline(false);
  await comment("The west one.");
  await ben.delete(path);
  setOnline(true);
  await restartApp("/outbox");
  await screen.findByText(/no longer available/);
  expect(screen.getByText(/The west one\./)).toBeVisible();
});

test("an edit that cannot be sent stays in its field", async () => {
  const { ana, path } = await openThread();
  await ana.post(`${path}/comments`, { body: "East" });
  await restartApp(path);
  await tap("Edit: Ana Silva’s comment");
  await typeInto("Your comment", "West");
  setOnline(false);
  await tap("Save");
  await screen.findByText(/Can’t reach the server/);
  setOnline(true);
  await tap("Save");
  await screen.findByText(/Edited/);
  expect((await ana.get(path)).comments).toMatchObject([{ body: "West" }]);
});

test("editing a comment that has gone is refused, and writes no new one", async () => {
  const { ana, path } = await openThread();
  const { id } = await ana.post(`${path}/comments`, { body: "East" });
  await ana.delete(`/comments/${id}`);
  await restartApp(`${path}/comment?editedId=${id}`);
  await typeInto("Your comment", "West");
  await tap("Save");
  await screen.findByText(/no longer available/);
  expect((await ana.get(path)).comments).toEqual([]);
});
