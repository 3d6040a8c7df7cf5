import { hostMessage, type Cmi, type HostCommand, type HostMessage } from "@companion/core/contracts/scorm";
import { limits } from "@companion/core/limits";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { AppState } from "react-native";
import { useBeforeStoreCloses } from "./useBeforeStoreCloses";

interface BridgeOptions {
  send(command: HostCommand): void;
  launch(): HostCommand;
  onCommit(cmi: Cmi): void;
  onFail(): void;
}

interface HostBridge {
  /** The package has ended its session. */
  isFinished: boolean;
  receive(text: string): void;
  /** Unloads the package, and resolves once its last commit is in. */
  close(): Promise<void>;
}

const START_WITHIN_MS = 30_000;
/** A package that hangs must not trap the learner. */
const CLOSE_WITHIN_MS = 3_000;

function messageIn(text: string): HostMessage | undefined {
  try {
    return text.length > limits.requestBytes ? undefined : hostMessage.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** The app's side of the conversation with the host page. */
export function useHostBridge({ send, launch, onCommit, onFail }: BridgeOptions): HostBridge {
  const [isReady, setIsReady] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const onClosed = useRef<() => void>(null);

  const giveUp = useEffectEvent(onFail);
  const askToSave = useEffectEvent(() => send({ type: "save" }));
  useEffect(() => {
    if (!isReady) {
      const timer = setTimeout(() => giveUp(), START_WITHIN_MS);
      return () => clearTimeout(timer);
    }
    const subscription = AppState.addEventListener("change", (state) => state !== "active" && askToSave());
    return () => subscription.remove();
  }, [isReady]);

  function receive(text: string): void {
    const message = messageIn(text);
    switch (message?.type) {
      case "ready":
        setIsReady(true);
        return send(launch());
      case "commit":
        return onCommit(message.cmi);
      case "finished":
        return setIsFinished(!onClosed.current);
      case "closed":
        return onClosed.current?.();
    }
  }

  async function close(): Promise<void> {
    if (!isReady) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    await new Promise<void>((resolve) => {
      onClosed.current = resolve;
      timer = setTimeout(resolve, CLOSE_WITHIN_MS);
      send({ type: "close" });
    });
    clearTimeout(timer);
  }

  useBeforeStoreCloses(close);

  return { isFinished, receive, close };
}
