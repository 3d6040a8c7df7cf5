import { useEffect, useState } from "react";
import { forgetLocation, startingLink, watchLinks } from "@/device/incomingLinks";
import { magicTokenIn } from "./magicLink";

interface WaitingLinks {
  magicToken: string | null;
  /** Where to go once signed in. */
  destination: string | null;
}

const none: WaitingLinks = { magicToken: null, destination: null };

function withLink(waiting: WaitingLinks, link: string | null): WaitingLinks {
  const magicToken = magicTokenIn(link);
  return magicToken ? { ...waiting, magicToken } : { ...waiting, destination: link };
}

/** Holds the links that start the app or arrive before sign-in. After that the navigator takes them itself. */
export function useWaitingLinks(isSignedIn: boolean): WaitingLinks {
  const [waiting, setWaiting] = useState(() => withLink(none, startingLink()));
  const [wasSignedIn, setWasSignedIn] = useState(isSignedIn);

  if (wasSignedIn !== isSignedIn) {
    setWasSignedIn(isSignedIn);
    // What waited was used up by that sign-in, and must not open again for the next person.
    if (wasSignedIn) setWaiting(none);
  }

  useEffect(() => watchLinks((link) => isSignedIn || setWaiting((earlier) => withLink(earlier, link))), [isSignedIn]);

  // A token must not stay in the browser's address bar or history.
  useEffect(() => {
    if (waiting.magicToken) forgetLocation();
  }, [waiting.magicToken]);

  return waiting;
}
