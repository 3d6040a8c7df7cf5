import type { Keep } from "../keep";
import { inboxSlice } from "../social/inbox";
import { savedCommunitySlice } from "../social/savedCommunity";
import { savedSessionsSlice } from "../social/savedSessions";

export const socialSlices = (keep: Keep) =>
  ({
    inbox: keep("inbox", inboxSlice.reducer),
    savedCommunity: keep("savedCommunity", savedCommunitySlice.reducer, { large: true }),
    savedSessions: keep("savedSessions", savedSessionsSlice.reducer, { large: true }),
  }) as const;
