import { expect, test } from "vitest";
import { signIn } from "../../testing/company";
import { startTestServer } from "../../testing/testServer";
import { setUpExample, signIns } from "./setUpExample";

const server = await startTestServer();
const setUp = () => setUpExample(server, server.platform.settings.dataDir);

test("the example has a learner in every state, a new one and an instructor, and is safe to set up again", async () => {
  await setUp();
  const [ana, ben, dana] = await Promise.all(signIns.map(({ email, password }) => signIn(server, email, password)));
  const { items } = await ana!.get("/enrollments");
  const cards = Object.fromEntries(items.map((card: any) => [card.course.title, card]));
  const daysLeft = (title: string) => (Date.parse(cards[title].dueAt) - Date.now()) / 86_400_000;

  expect(cards).toMatchObject({
    "Lifting without injury": { status: "completed", certificateId: expect.any(String) },
    "Fire safety": { status: "in_progress", percent: 25 },
    "Looking after personal data": { status: "not_started" },
    "Working around forklifts": { standing: "out_of_attempts" },
    "Giving feedback that helps": { standing: "awaiting_grading" },
    "One-to-ones worth having": { lockedReason: expect.stringContaining("Giving feedback") },
    "Writing that gets an answer": { starred: true, source: "self" },
  });
  expect(daysLeft("Spotting phishing")).toBeLessThan(0);
  expect(Math.floor(daysLeft("Fire safety"))).toBeOneOf([1, 2, 3]);
  expect((await ana!.get("/sessions")).items).toHaveLength(4);
  expect((await ben!.get("/enrollments")).items).toEqual([]);
  expect((await dana!.get("/grading")).waitingCount).toBe(3);

  await setUp();
  expect((await ana!.get("/enrollments")).items).toEqual(items);
  expect((await ben!.get("/posts")).items).toHaveLength(3);
});
