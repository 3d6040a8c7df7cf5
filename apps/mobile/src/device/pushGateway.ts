import type { Notification } from "@companion/core/contracts/notifications";

/** Where a push vendor would plug in. */
export interface PushGateway {
  requestPermission(): Promise<"granted" | "denied">;
  getDeviceToken(): Promise<string>;
  /** Returns a function that stops listening. */
  onMessage(listener: (message: Notification) => void): () => void;
}

/** Fed by the socket, so it reaches only an open app. Its alerts are drawn by the app and need no permission. */
export class LocalPushGateway implements PushGateway {
  private readonly listeners = new Set<(message: Notification) => void>();

  requestPermission(): Promise<"granted" | "denied"> {
    return Promise.resolve("granted");
  }

  getDeviceToken(): Promise<string> {
    return Promise.resolve("local-device-token");
  }

  onMessage(listener: (message: Notification) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  deliver(message: Notification): void {
    for (const listener of this.listeners) listener(message);
  }
}
