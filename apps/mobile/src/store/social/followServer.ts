import type { LiveEvent } from "@companion/core/contracts/events";
import type { Notification, NotificationKind, NotificationPage } from "@companion/core/contracts/notifications";
import { addListener, isAnyOf, removeListener } from "@reduxjs/toolkit";
import { LiveSocket } from "@/api/socket";
import { api } from "@/services/api";
import { cameToForeground, selectIsOnline, wentOffline, wentOnline } from "../deviceSignals";
import { backoffMs } from "../outbox/OutboxSender";
import type { AppThunk } from "../types";
import { caughtUp, unreadCounted } from "./inbox";

const liveTags = ["Inbox", "Progress", "Attempts", "Sessions", "Community"] as const;
type LiveTag = (typeof liveTags)[number];

const outdatedBy: Record<NotificationKind, LiveTag[]> = {
  new_content: ["Progress"],
  deadline: ["Progress"],
  quiz_result: ["Progress", "Attempts"],
  reply: ["Community"],
  announcement: ["Sessions"],
};

/**
 * Keeps the screens in step with the server, and calls `alert` once for each notification that arrives
 * while the app runs, be it over the socket or by catching up. Returns a function that stops it.
 */
export const followServer =
  (alert: (notification: Notification) => void): AppThunk<() => void> =>
  (dispatch, getState, { client, token, closed, expireSession }) => {
    const known = new Set<string>();
    let hasLooked = false;
    let hasLiveCount = false;
    const refresh = (...tags: LiveTag[]): void => void dispatch(api.util.invalidateTags(tags as "Progress"[]));

    function alertOnce(notification: Notification): void {
      if (known.has(notification.id)) return;
      known.add(notification.id);
      const isMuted = getState().inbox.preferences?.[notification.kind] === false;
      if (!notification.read && !isMuted) alert(notification);
    }

    async function catchUp(): Promise<void> {
      const reply = await client.get<NotificationPage>("/notifications", { signal: closed }).catch(() => null);
      if (!reply) return;
      dispatch(caughtUp(reply.data));
      if (!hasLiveCount) dispatch(unreadCounted(reply.data.unreadCount));
      // What was there before the app opened is the bell's to tell.
      for (const notification of [...reply.data.items].reverse()) {
        if (hasLooked) alertOnce(notification);
        else known.add(notification.id);
      }
      hasLooked = true;
    }

    function onEvent(event: LiveEvent): void {
      switch (event.type) {
        case "notification":
          refresh(...outdatedBy[event.notification.kind]);
          return alertOnce(event.notification);
        case "unread_count":
          hasLiveCount = true;
          dispatch(unreadCounted(event.unreadCount));
          return refresh("Inbox");
        case "session_promoted":
          return refresh("Sessions");
        case "courses_changed":
          return refresh("Progress", "Sessions");
      }
    }

    const socket = new LiveSocket({
      token: token ?? "",
      retryDelayMs: backoffMs,
      onConnected(afterBreak) {
        if (afterBreak) refresh(...liveTags);
        void catchUp();
      },
      onEvent,
      onSignedOut: expireSession,
    });
    const followNetwork = (): void => (selectIsOnline(getState()) ? socket.wake() : socket.sleep());
    const waking = { matcher: isAnyOf(wentOnline, wentOffline, cameToForeground), effect: followNetwork };
    dispatch(addListener(waking));
    const stop = (): void => {
      dispatch(removeListener(waking));
      socket.close();
    };
    closed.addEventListener("abort", stop);
    // Also before the socket, so that the bell is right on a network that blocks it.
    void catchUp();
    followNetwork();
    return stop;
  };
