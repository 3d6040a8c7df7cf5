import { AppState } from "react-native";
import { missesChangesInBackground, watchConnection } from "@/device/connection";
import { api } from "@/services/api";
import type { AppThunk, RootState } from "./types";

export const { onOnline: wentOnline, onOffline: wentOffline, onFocus: cameToForeground } = api.internalActions;
const { onFocusLost: wentToBackground } = api.internalActions;

export const selectIsOnline = (state: RootState): boolean => state.api.config.online;

/** Tells the store when the network or the foreground comes and goes, until the store closes. */
export const followDevice =
  (): AppThunk =>
  (dispatch, getState, { closed, saveNow }) => {
    const stopWatching = watchConnection((online) => {
      if (online !== selectIsOnline(getState())) dispatch(online ? wentOnline() : wentOffline());
    });
    const foreground = AppState.addEventListener("change", (state) => {
      dispatch(state === "active" ? cameToForeground() : wentToBackground());
      if (state !== "active") void saveNow();
      else if (missesChangesInBackground) void dispatch(doubtOffline());
    });
    closed.addEventListener("abort", () => {
      stopWatching();
      foreground.remove();
    });
  };

/** A device can be wrong about having no network, as behind some VPNs. An answer from the server overrules it. */
export const doubtOffline =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { client }) => {
    if (selectIsOnline(getState())) return;
    if (await client.head("/health").catch(() => null)) dispatch(wentOnline());
  };
