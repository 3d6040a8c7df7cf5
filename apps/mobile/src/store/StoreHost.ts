import type { SignedIn } from "@companion/core/contracts/accounts";
import { addListener, type PayloadAction } from "@reduxjs/toolkit";
import { forgetCredentials, readCredentials, saveCredentials } from "@/device/credentials";
import { lockStore } from "@/device/storeLock";
import { profileChanged } from "./account";
import { openStore, type OpenStore } from "./openStore";
import type { AppStore } from "./types";

export interface HostEvents {
  /** Null while one store has closed and the next is being read. */
  onStore(store: AppStore | null): void;
  /** Another browser tab has this user's store. Two would overwrite each other's Outbox. */
  onOpenElsewhere(): void;
  onWriteFailed(): void;
  onFault(error: unknown): void;
}

/** Holds the one open store, and swaps it when someone signs in or out. */
export class StoreHost {
  private current: OpenStore | null = null;
  private unlock?: () => void;
  private changes: Promise<void> = Promise.resolve();

  constructor(private readonly events: HostEvents) {}

  start({ takeOver = false } = {}): Promise<void> {
    // A keychain entry that cannot be read only means signing in again.
    return this.inTurn(async () => this.open(await readCredentials().catch(() => null), { takeOver }));
  }

  stop(): Promise<void> {
    return this.inTurn(() => this.close());
  }

  private inTurn(change: () => Promise<void>): Promise<void> {
    this.changes = this.changes.then(change).catch(this.events.onFault);
    return this.changes;
  }

  private async close(): Promise<void> {
    await this.current?.windUp();
    this.events.onStore(null);
    await this.current?.close();
    this.current = null;
    this.unlock?.();
  }

  private async giveWay(): Promise<void> {
    await this.close();
    this.events.onOpenElsewhere();
  }

  private async open(signedIn: SignedIn | null, { sessionExpired = false, takeOver = false }): Promise<void> {
    if (signedIn) {
      const onLost = (): void => void this.inTurn(() => this.giveWay());
      const unlock = await lockStore(signedIn.user.id, { takeOver, onLost });
      if (!unlock) return this.giveWay();
      this.unlock = unlock;
    }

    const whileOpen = (change: () => Promise<void>): Promise<void> =>
      this.inTurn(async () => (this.current === opened ? change() : undefined));
    // In a browser, another tab may have signed someone else in since.
    const ifStillStored = async (change: () => Promise<void>): Promise<void> =>
      (await readCredentials())?.token === signedIn?.token ? change() : undefined;
    const switchTo = (next: SignedIn | null, expired = false): Promise<void> =>
      whileOpen(async () => {
        await (next ? saveCredentials(next) : ifStillStored(forgetCredentials));
        await this.close();
        await this.open(next, { sessionExpired: expired });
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
