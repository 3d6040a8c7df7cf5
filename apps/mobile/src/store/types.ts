import type { SignedIn } from "@companion/core/contracts/accounts";
import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from "@reduxjs/toolkit";
import type { AxiosInstance } from "axios";
import type { Records } from "./records";
import type { createRootReducer } from "./rootReducer";

/** A thunk's third argument, and `extra` in a query. */
export interface StoreContext {
  client: AxiosInstance;
  /** For the socket and native uploads, which cannot go through the client. Never store it. */
  token: string | null;
  records: Records;
  /** Aborts when this user's store closes. */
  closed: AbortSignal;
  /** Awaited before it closes, while the screens are still there to hand in what they hold. */
  beforeClose: Set<() => unknown>;
  /** Resolves once every kept slice is written. */
  saveNow(): Promise<void>;
  sendOutbox(): Promise<void>;
  signIn(signedIn: SignedIn): Promise<void>;
  signOut(): Promise<void>;
  /** What a 401 does, for requests that do not go through the client. */
  expireSession(): void;
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = ThunkDispatch<RootState, StoreContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreContext, UnknownAction>;
export type AppStore = { dispatch: AppDispatch } & Store<RootState>;
