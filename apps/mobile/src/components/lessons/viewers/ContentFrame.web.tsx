import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from "react";
import type { ContentFrameProps } from "./viewerProps";

/** Everything but steering the app's own window. The frame keeps its origin, which is never the app's. */
const SANDBOX = "allow-scripts allow-same-origin allow-forms allow-modals allow-popups allow-downloads";

export function ContentFrame({ uri, title, onMessage, onFail, ref }: ContentFrameProps): ReactElement | null {
  const frame = useRef<HTMLIFrameElement>(null);
  const { origin } = new URL(uri);
  const couldReadToken = origin === window.location.origin;

  useImperativeHandle(ref, () => ({ send: (command) => frame.current?.contentWindow?.postMessage(command, origin) }));

  const receive = useEffectEvent(({ source, origin: sender, data }: MessageEvent) => {
    if (source === frame.current?.contentWindow && sender === origin && typeof data === "string") onMessage?.(data);
  });
  useEffect(() => {
    window.addEventListener("message", receive);
    return () => window.removeEventListener("message", receive);
  }, []);

  const refuse = useEffectEvent(onFail);
  useEffect(() => {
    if (couldReadToken) refuse();
  }, [couldReadToken]);

  if (couldReadToken) return null;
  return (
    <iframe
      ref={frame}
      src={uri}
      title={title}
      sandbox={SANDBOX}
      allow="autoplay; fullscreen"
      referrerPolicy="origin"
      style={{ flex: 1, width: "100%", border: 0, background: "white" }}
    />
  );
}
