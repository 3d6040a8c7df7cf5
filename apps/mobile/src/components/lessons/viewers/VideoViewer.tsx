import { FILE_LINK_MINUTES } from "@companion/core/contracts/files";
import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from "react";
import { AppState, Platform } from "react-native";
import { followPlayback, type PlaybackListener, type Playhead } from "./followPlayback";

interface VideoViewerProps extends Pick<PlaybackListener, "onMove" | "onPause"> {
  uri: string;
  title: string;
  startSec: number;
  durationSec: number;
  /** False while another screen covers this one. */
  isShown: boolean;
  /** Gives a fresh address for the same video. Absent for a download, whose address cannot expire. */
  renewUri?(): Promise<string>;
  onFail(): void;
}

const fill = { position: "absolute", width: "100%", height: "100%", backgroundColor: "black" } as const;
const fullscreen = { enable: true };

export function VideoViewer(props: VideoViewerProps): ReactElement {
  const { title, startSec, durationSec, isShown, renewUri, onFail } = props;
  const [uri, setUri] = useState(props.uri);
  const player = useVideoPlayer(uri);
  const view = useRef<VideoView>(null);
  const playhead = useRef<Playhead>({ positionSec: startSec, isPlaying: true, rate: 1 });
  /** Android's full screen is another activity, so the app counts as being in the background meanwhile. */
  const isInOwnActivity = useRef(false);
  /** Where the last renewal was made. Failing again at the same place means that the link was not the trouble. */
  const renewedAtSec = useRef<number>(null);

  const onMove = useEffectEvent(props.onMove);
  const onPause = useEffectEvent(props.onPause);
  const mayPlay = useEffectEvent(() => isShown && (AppState.currentState !== "background" || isInOwnActivity.current));
  const linkLifeMs = useEffectEvent(() => (renewUri ? (FILE_LINK_MINUTES * 60 + durationSec) * 1000 : Infinity));
  const renew = useEffectEvent(() => {
    // That activity would stay on the old player, frozen.
    if (isInOwnActivity.current) void view.current?.exitFullscreen();
    const { positionSec } = playhead.current;
    if (!renewUri || Math.abs(positionSec - (renewedAtSec.current ?? Infinity)) < 1) return onFail();
    renewedAtSec.current = positionSec;
    renewUri().then(setUri, onFail);
  });

  useEffect(() => {
    const expiresAt = Date.now() + linkLifeMs();
    let isGivenUp = false;
    function giveUp(): void {
      if (!isGivenUp) renew();
      isGivenUp = true;
    }
    return followPlayback(player, playhead.current, {
      mayPlay: () => mayPlay(),
      onMove: (positionSec, played) => onMove(positionSec, played),
      onPause: () => onPause(),
      onError: giveUp,
      // iOS answers a refused range by waiting, not by failing.
      onStall: () => Date.now() > expiresAt && giveUp(),
    });
  }, [player]);

  useEffect(() => {
    if (!isShown) {
      playhead.current.isPlaying = false;
      player.pause();
    }
    // Phones pause by themselves.
    if (Platform.OS !== "web") return;
    const subscription = AppState.addEventListener("change", (state) => state !== "active" && player.pause());
    return () => subscription.remove();
  }, [player, isShown]);

  return (
    <VideoView
      ref={view}
      player={player}
      accessibilityLabel={title}
      style={fill}
      contentFit="contain"
      fullscreenOptions={fullscreen}
      onFullscreenEnter={() => (isInOwnActivity.current = Platform.OS === "android")}
      onFullscreenExit={() => (isInOwnActivity.current = false)}
      playsInline
    />
  );
}
