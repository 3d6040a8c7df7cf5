import { useImperativeHandle, useRef, type ReactElement } from "react";
import { WebView } from "react-native-webview";
import type { ShouldStartLoadRequest } from "react-native-webview/lib/WebViewTypes";
import { toast } from "@/hooks/toast";
import { loadsInside, openOutside } from "./linkRules";
import type { ContentFrameProps } from "./viewerProps";

/** The library hands anything outside this list to the system unseen, so all of it goes to our own rule. */
const everyOrigin = ["*"];

/** Left alone, iOS would load a new window over the lesson, and Android would pass any link to the system. */
function openWindow(url: string): void {
  if (url.startsWith("file:")) toast.error("A downloaded lesson can’t open a second window.");
  else openOutside(url);
}

export function ContentFrame({ uri, baseUri, title, onMessage, onFail, ref }: ContentFrameProps): ReactElement {
  const view = useRef<WebView>(null);
  const folder = baseUri?.startsWith("file:") ? baseUri : undefined;

  useImperativeHandle(ref, () => ({
    send: (command) => view.current?.injectJavaScript(`window.companionHost?.(${JSON.stringify(command)}); true;`),
  }));

  // Android does not say which frame asks. For a web address it is the top one; for any other, it may be any.
  function mayLoad({ url, isTopFrame = /^https?:/i.test(url) }: ShouldStartLoadRequest): boolean {
    const isInside = loadsInside(url, baseUri, isTopFrame);
    if (!isInside) openOutside(url);
    return isInside;
  }

  return (
    <WebView
      ref={view}
      source={{ uri }}
      accessibilityLabel={title}
      originWhitelist={everyOrigin}
      onShouldStartLoadWithRequest={mayLoad}
      onOpenWindow={({ nativeEvent }) => openWindow(nativeEvent.targetUrl)}
      allowFileAccess={folder !== undefined}
      allowFileAccessFromFileURLs={folder !== undefined}
      allowingReadAccessToURL={folder}
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      startInLoadingState
      onMessage={onMessage && ((event) => onMessage(event.nativeEvent.data))}
      onError={onFail}
      onHttpError={({ nativeEvent }) => nativeEvent.url === uri && onFail()}
      onRenderProcessGone={onFail}
      onContentProcessDidTerminate={onFail}
    />
  );
}
