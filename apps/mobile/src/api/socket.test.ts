import { heartbeat, SIGNED_OUT_CODE } from "@companion/core/contracts/events";
import { LiveSocket } from "./socket";

let attempts: FakeSocket[];

class FakeSocket {
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
  send = jest.fn();
  close = jest.fn();
  constructor(readonly url: string) {
    attempts.push(this);
  }
}

const latest = () => attempts.at(-1)!;
const hear = (data: object | string) =>
  latest().onmessage?.({ data: typeof data === "string" ? data : JSON.stringify(data) });
const greeting = { type: "unread_count", unreadCount: 2 };
const options = { onConnected: jest.fn(), onEvent: jest.fn(), onSignedOut: jest.fn() };
let socket: LiveSocket;

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
  attempts = [];
  Object.assign(globalThis, { WebSocket: FakeSocket });
  socket = new LiveSocket({ ...options, token: "a+b", retryDelayMs: (failures) => failures * 1_000 });
  socket.wake();
});
afterEach(() => jest.useRealTimers());

test("it passes on the events that it knows", () => {
  expect(latest().url).toMatch(/^ws:.*\/ws\?token=a%2Bb$/);
  [greeting, heartbeat.answer, { type: "from_a_newer_server" }].forEach(hear);
  expect(options.onEvent.mock.calls).toEqual([[greeting]]);
  expect(options.onConnected.mock.calls).toEqual([[false]]);
});

test("each failure in a row waits longer, and a good connection starts the count again", () => {
  const waitAfterClose = () => {
    const from = Date.now();
    latest().onclose?.({ code: 1006 });
    jest.advanceTimersToNextTimer();
    return Date.now() - from;
  };
  expect([waitAfterClose(), waitAfterClose(), waitAfterClose()]).toEqual([1_000, 2_000, 3_000]);
  hear(greeting);
  expect(options.onConnected.mock.calls).toEqual([[true]]);
  expect(waitAfterClose()).toBe(1_000);
  expect(attempts).toHaveLength(5);
});

test("a line that goes dead without closing is replaced", () => {
  hear(greeting);
  jest.advanceTimersByTime(heartbeat.everyMs);
  expect(latest().send).toHaveBeenCalledWith(heartbeat.ask);
  hear(heartbeat.answer);
  jest.advanceTimersByTime(heartbeat.everyMs + 9_000);
  expect(attempts).toHaveLength(1);
  jest.advanceTimersByTime(2_000);
  expect(attempts).toHaveLength(2);
  expect(attempts[0]!.close).toHaveBeenCalled();
});

test("waking skips the wait, and never opens a second line or writes to an unopened one", () => {
  latest().onclose?.({ code: 1006 });
  socket.wake();
  socket.wake();
  jest.advanceTimersByTime(5_000);
  expect(attempts).toHaveLength(2);
  expect(latest().send).not.toHaveBeenCalled();
});

test("asleep it makes no tries, and waking counts as the end of a break", () => {
  hear(greeting);
  socket.sleep();
  expect(latest().close).toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
  socket.wake();
  hear(greeting);
  expect(options.onConnected.mock.calls).toEqual([[false], [true]]);
});

test("a revoked token ends the session, with no more tries", () => {
  latest().onclose?.({ code: SIGNED_OUT_CODE });
  expect(options.onSignedOut).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});
