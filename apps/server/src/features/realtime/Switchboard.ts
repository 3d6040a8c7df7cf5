import { heartbeat, SIGNED_OUT_CODE, type LiveEvent } from "@companion/core/contracts/events";
import type { WebSocket } from "@fastify/websocket";
import type { Caller } from "../../platform/feature";

/** Past this, someone's oldest socket gives way to their newest. */
const SOCKETS_PER_PERSON = 20;
const POLICY_VIOLATION = 1008;
const SERVICE_RESTART = 1012;

interface Line {
  socket: WebSocket;
  tokenHash: string;
  hasAnswered: boolean;
}

/** The sockets that this server holds, by person. */
export class Switchboard {
  readonly #lines = new Map<string, Set<Line>>();

  connect({ id, tokenHash }: Caller, socket: WebSocket): void {
    const line = { socket, tokenHash, hasAnswered: true };
    const lines = this.#lines.get(id) ?? new Set();
    this.#lines.set(id, lines.add(line));
    [...lines].at(-SOCKETS_PER_PERSON - 1)?.socket.close(POLICY_VIOLATION, "Too many connections");

    socket.on("pong", () => (line.hasAnswered = true));
    socket.on("message", (message) => {
      if (String(message) === heartbeat.ask && socket.bufferedAmount === 0) socket.send(heartbeat.answer);
    });
    socket.on("close", () => {
      lines.delete(line);
      if (lines.size === 0) this.#lines.delete(id);
    });
  }

  everyone(): string[] {
    return [...this.#lines.keys()];
  }

  connectedAmong(userIds: readonly string[]): string[] {
    return userIds.filter((userId) => this.#lines.has(userId));
  }

  send(userId: string, event: LiveEvent): void {
    for (const { socket } of this.#linesOf([userId])) socket.send(JSON.stringify(event));
  }

  /** `stillValid` answers with those of the given token hashes that are still signed in. */
  async dropSignedOut(userIds: string[], stillValid: (tokenHashes: string[]) => Promise<string[]>): Promise<void> {
    const lines = this.#linesOf(userIds);
    const valid = new Set(await stillValid(lines.map(({ tokenHash }) => tokenHash)));
    for (const { socket, tokenHash } of lines) {
      if (!valid.has(tokenHash)) socket.close(SIGNED_OUT_CODE, "Session expired");
    }
  }

  /** Ends each socket that ignored the last ping, and pings the rest. */
  takePulse(): void {
    for (const line of this.#linesOf(this.everyone())) {
      if (line.hasAnswered) line.socket.ping();
      else line.socket.terminate();
      line.hasAnswered = false;
    }
  }

  /** For people who may have missed an event: an app catches up whenever it reconnects. */
  askToReconnect(userIds: string[]): void {
    for (const { socket } of this.#linesOf(userIds)) socket.close(SERVICE_RESTART);
  }

  #linesOf(userIds: string[]): Line[] {
    return userIds.flatMap((userId) => [...(this.#lines.get(userId) ?? [])]);
  }
}
