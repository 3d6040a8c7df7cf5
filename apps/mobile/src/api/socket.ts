import { heartbeat, liveEvent, SIGNED_OUT_CODE, type LiveEvent } from "@companion/core/contracts/events";
import { serverAddress } from "@/device/serverAddress";

/** How long a handshake or a heartbeat may go unanswered. */
const PATIENCE_MS = 10_000;

export interface SocketOptions {
  token: string;
  retryDelayMs(failures: number): number;
  /** The server is listening from this moment. `afterBreak` is true unless this is the very first try. */
  onConnected(afterBreak: boolean): void;
  onEvent(event: LiveEvent): void;
  onSignedOut(): void;
}

/** Keeps one connection to `/ws` alive until it is closed. */
export class LiveSocket {
  private socket: WebSocket | null = null;
  private timer?: ReturnType<typeof setTimeout>;
  private failures = 0;
  private isGreeted = false;

  constructor(private readonly options: SocketOptions) {}

  /** Connects now, or tests a connection that may have died while the phone slept or changed network. */
  wake(): void {
    if (!this.socket) this.connect();
    else if (this.isGreeted) this.askForHeartbeat();
  }

  /** Stops trying until the next `wake`, which then counts as coming back from a break. */
  sleep(): void {
    this.close();
    this.failures = 1;
  }

  close(): void {
    clearTimeout(this.timer);
    if (!this.socket) return;
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }

  private after(delayMs: number, step: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(step, delayMs);
  }

  private connect(): void {
    const address = `${serverAddress().replace(/^http/, "ws")}/ws?token=${encodeURIComponent(this.options.token)}`;
    this.isGreeted = false;
    this.socket = new WebSocket(address);
    this.socket.onmessage = ({ data }) => this.receive(String(data));
    this.socket.onerror = () => undefined; // A close always follows.
    this.socket.onclose = ({ code }) => {
      if (code !== SIGNED_OUT_CODE) return this.retryLater();
      this.close();
      this.options.onSignedOut();
    };
    this.after(PATIENCE_MS, () => this.retryLater());
  }

  private receive(message: string): void {
    this.after(heartbeat.everyMs, () => this.askForHeartbeat());
    if (!this.isGreeted) this.options.onConnected(this.failures > 0);
    this.isGreeted = true;
    this.failures = 0;
    if (message === heartbeat.answer) return;
    // A newer server may send events that this app does not know.
    const { data: event } = liveEvent.safeParse(JSON.parse(message));
    if (event) this.options.onEvent(event);
  }

  private askForHeartbeat(): void {
    this.socket?.send(heartbeat.ask);
    this.after(PATIENCE_MS, () => this.retryLater());
  }

  private retryLater(): void {
    this.close();
    this.after(this.options.retryDelayMs(++this.failures), () => this.connect());
  }
}
