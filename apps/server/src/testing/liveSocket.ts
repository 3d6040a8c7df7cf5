import { once } from "node:events";
import { expect, onTestFinished } from "vitest";
import WebSocket from "ws";

/** Connects to `/ws`, waits for its greeting, and collects what follows. */
export async function openSocket({ url, token }: { url: string; token?: string }) {
  const socket = new WebSocket(`${url.replace("http", "ws")}/ws?token=${token}`);
  onTestFinished(() => socket.terminate());
  const received: any[] = [];
  socket.on("message", (data) => received.push(String(data).startsWith("{") ? JSON.parse(String(data)) : String(data)));
  const closed = new Promise<number>((resolve) => socket.on("close", resolve));
  await once(socket, "message");
  const greeting = received.shift();
  const hears = (...events: unknown[]) => expect.poll(() => received, { timeout: 10_000 }).toMatchObject(events);
  return { socket, greeting, received, closed, hears };
}
