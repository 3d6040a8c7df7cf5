import type { SignedIn } from "@companion/core/contracts/accounts";
import { configureStore, createListenerMiddleware } from "@reduxjs/toolkit";
import { persistStore, type Persistor } from "redux-persist";
import { createClient } from "@/api/client";
import { api } from "@/services/api";
import { keepOutlines } from "./courses/outlineFiles";
import { followDevice, selectIsOnline } from "./deviceSignals";
import { keepUnder, type Keep } from "./keep";
import { OutboxSender } from "./outbox/OutboxSender";
import { recordsOf } from "./records";
import { createRootReducer } from "./rootReducer";
import type { AppStore, StoreContext } from "./types";

export interface OpenStore {
  store: AppStore;
  /** Lets the screens save what they hold. It comes before `close`, and before they are taken down. */
  windUp(): Promise<void>;
  close(): Promise<void>;
}

export interface StoreOptions extends Pick<StoreContext, "signIn" | "signOut" | "expireSession"> {
  signedIn: SignedIn | null;
  sessionExpired: boolean;
  onWriteFailed(): void;
}

const keepNothing: Keep = (_name, reducer) => reducer;

/**
 * Every sign-in gets a store of its own, read from that user's own keys. A late reply or a timer
 * can then only reach the store that it came from, never the next person's.
 */
export async function openStore(options: StoreOptions): Promise<OpenStore> {
  const { signedIn, sessionExpired, onWriteFailed, ...signInActions } = options;
  const owner = `users/${signedIn?.user.id}`;
  const token = signedIn?.token ?? null;
  const life = new AbortController();
  const context: StoreContext = {
    ...signInActions,
    token,
    client: createClient({
      token,
      onTokenRefused: options.expireSession,
      isOnline: () => selectIsOnline(store.getState()),
    }),
    records: recordsOf(owner),
    closed: life.signal,
    beforeClose: new Set(),
    saveNow: async () => void (await persistor.flush()),
    sendOutbox: () => outbox.send(),
  };
  const listeners = createListenerMiddleware({ extra: context });

  let onReadFailed: (error: unknown) => void;
  const failures = { onWriteFailed, onReadFailed: (error: unknown) => onReadFailed(error) };

  const store: AppStore = configureStore({
    reducer: createRootReducer(signedIn ? keepUnder(owner, failures) : keepNothing, keepUnder("device", failures)),
    preloadedState: { account: { user: signedIn?.user ?? null, sessionExpired } },
    middleware: (defaults) =>
      // The development checks walk the whole state on every action, which a thousand courses make slow.
      defaults({ thunk: { extraArgument: context }, serializableCheck: false, immutableCheck: false })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });

  const outbox = new OutboxSender(store, context);

  const persistor = await new Promise<Persistor>((resolve, reject) => {
    onReadFailed = reject;
    const reading: Persistor = persistStore(store, null, () => resolve(reading));
  });
  store.dispatch(followDevice());
  await store.dispatch(keepOutlines());
  outbox.start();

  return {
    store,
    windUp: async () => void (await Promise.allSettled([...context.beforeClose].map(async (save) => save()))),
    async close() {
      life.abort();
      listeners.clearListeners();
      await persistor.flush();
      persistor.pause();
      store.dispatch(api.util.resetApiState());
    },
  };
}
