import type { Notification, NotificationPage, NotificationPreferences } from "@companion/core/contracts/notifications";
import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";
import { notificationsApi } from "@/services/notifications";

interface InboxState {
  unreadCount: number;
  /** The first page as last seen, for reading offline. */
  newest?: Notification[];
  preferences?: NotificationPreferences;
}

const { inbox, markRead, markAllRead, alertPreferences, changeAlertPreferences } = notificationsApi.endpoints;

export const inboxSlice = createSlice({
  name: "inbox",
  initialState: { unreadCount: 0 } as InboxState,
  reducers: {
    unreadCounted(state, { payload }: PayloadAction<number>) {
      state.unreadCount = payload;
    },
    caughtUp(state, { payload }: PayloadAction<NotificationPage>) {
      state.newest = payload.items;
    },
  },
  extraReducers(builder) {
    builder
      .addMatcher(inbox.matchFulfilled, (state, { payload: { pages } }) => {
        state.newest = pages[0]?.items;
        state.unreadCount = pages.at(-1)?.unreadCount ?? 0;
      })
      .addMatcher(isAnyOf(markRead.matchFulfilled, markAllRead.matchFulfilled), (state, { payload }) => {
        state.unreadCount = payload.unreadCount;
      })
      .addMatcher(
        isAnyOf(alertPreferences.matchFulfilled, changeAlertPreferences.matchFulfilled),
        (state, { payload }) => {
          state.preferences = payload;
        },
      );
  },
});

export const { unreadCounted, caughtUp } = inboxSlice.actions;
