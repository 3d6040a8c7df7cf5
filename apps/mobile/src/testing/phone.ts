import type { AppStateStatus } from "react-native";

class Signal<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  listen(listener: (value: Value) => void) {
    this.listeners.add(listener);
    return { remove: () => void this.listeners.delete(listener) };
  }

  emit(value: Value) {
    [...this.listeners].forEach((listener) => listener(value));
  }
}

/** What the stand-ins for native modules hold. */
export const phone = {
  keychain: new Map<string, string>(),
  isConnected: true,
  showsSplash: true,
  /** As expo-linking keeps it, for as long as the process lives. */
  latestLink: null as string | null,
  connection: new Signal<{ type: string }>(),
  appState: new Signal<AppStateStatus>(),
  links: new Signal<{ url: string }>(),
};
