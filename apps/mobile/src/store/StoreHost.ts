import type { SignedIn } from "@companion/core/contracts/accounts";
import { addListener, type PayloadAction } from "@reduxjs/toolkit";
import { forgetCredentials, readCredentials, saveCredentials } from "@/device/credentials";
import { profileChanged } from "./account";
import { openStore, type OpenStore } from "./openStore";
import type { AppStore } from "./types";

export interface HostEvents {
  /** Null while one store has closed and the next is being read. */
  onStore(store: AppStore | null): void;
  onWriteFailed(): void;
  onFault(error: unknown): void;
}

/** Holds the one open store, and swaps it when someone signs in or out. */
export class StoreHost {
  private current: OpenStore | null = null;
  private changes: Promise<void> = Promise.resolve();

  constructor(private readonly events: HostEvents) {}

  start(): Promise<void> {
    // A keychain entry that cannot be read only means signing in again.
    return this.inTurn(async () => this.open(await readCredentials().catch(() => null), false));
  }

  stop(): Promise<void> {
    return this.inTurn(() => this.close());
  }

  private inTurn(change: () => Promise<void>): Promise<void> {
    this.changes = this.changes.then(change).catch(this.events.onFault);
    return this.changes;
  }

  private async close(): Promise<void> {
    this.events.onStore(null);
    await this.current?.close();
    this.current = null;
  }

  private async open(signedIn: SignedIn | null, sessionExpired: boolean): Promise<void> {
    const whileOpen = (change: () => Promise<void>): Promise<void> =>
      this.inTurn(async () => (this.current === opened ? change() : undefined));
    // In a browser, another tab may have signed someone else in since.
    const ifStillStored = async (change: () => Promise<void>): Promise<void> =>
      (await readCredentials())?.token === signedIn?.token ? change() : undefined;
    const switchTo = (next: SignedIn | null, expired = false): Promise<void> =>
      whileOpen(async () => {
        await (next ? saveCredentials(next) : ifStillStored(forgetCredentials));
        await this.close();
        await this.open(next, expired);
      });

    const opened: OpenStore = await openStore({
      signedIn,
      sessionExpired,
      signIn: switchTo,
      signOut: () => switchTo(null),
      expireSession: () => void switchTo(null, true),
      onWriteFailed: this.events.onWriteFailed,
    });
    if (signedIn) {
      const effect = ({ payload: user }: PayloadAction<SignedIn["user"]>): Promise<void> =>
        whileOpen(() => ifStillStored(() => saveCredentials({ token: signedIn.token, user })));
      opened.store.dispatch(addListener({ actionCreator: profileChanged, effect }));
    }
    this.current = opened;
    this.events.onStore(opened.store);
  }
}
