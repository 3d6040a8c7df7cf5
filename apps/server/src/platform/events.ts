/**
 * A small hint that something changed for some people. It crosses servers in a NOTIFY, which holds
 * under 8 kB, so it carries ids and never text: whoever holds the person's socket reads the rest.
 */
export type Signal =
  | { type: "notified"; cause: string }
  | { type: "inbox_changed" }
  | { type: "session_promoted"; sessionId: string }
  | { type: "courses_changed" }
  | { type: "signed_out" };

export interface ServerEvent {
  userIds: readonly string[];
  signal: Signal;
}

export interface EventBus {
  /** Reaches the subscribers of every server, this one included. Inside a transaction, use `tx.emit`. */
  publish(event: ServerEvent): void;
  subscribe(listener: (event: ServerEvent) => void): void;
  /** Called when events may have been missed, after the connection that carries them was lost. */
  onGap(listener: () => void): void;
}
