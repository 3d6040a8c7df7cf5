import type { WatchedRange } from "@companion/core/contracts/progress";
import type { VideoPlayer } from "expo-video";
import { Platform } from "react-native";

/** Where the video is and how it is playing. It outlives a player, so that the next one can carry on. */
export interface Playhead {
  positionSec: number;
  isPlaying: boolean;
  rate: number;
}

export interface PlaybackListener {
  /** False while nobody can see the video. */
  mayPlay(): boolean;
  /** `played` is null when the position changed by seeking. */
  onMove(positionSec: number, played: WatchedRange | null): void;
  onPause(): void;
  onStall(): void;
  onError(): void;
}

const TICK_SEC = 0.5;
/** Ticks come unevenly. A move well beyond what the clock allows is a seek. */
const TICK_TOLERANCE = 1.5;

/** Takes a new player to the playhead, then keeps the playhead up to date. Returns the way to stop. */
export function followPlayback(player: VideoPlayer, playhead: Playhead, listener: PlaybackListener): () => void {
  let phase: "loading" | "ready" | "failed" = "loading";
  let isRunning = false;
  let hasLeftStart = false;
  let movedAt = Date.now();

  function moveTo(positionSec: number): void {
    const from = playhead.positionSec;
    const elapsedSec = Math.max((Date.now() - movedAt) / 1000, TICK_SEC);
    movedAt = Date.now();
    // A player may still say 0 while it seeks to the resume point.
    hasLeftStart ||= positionSec > 0;
    if (phase !== "ready" || !hasLeftStart || positionSec === from || !Number.isFinite(positionSec)) return;
    const wasPlayed =
      isRunning && positionSec > from && positionSec - from <= elapsedSec * playhead.rate * TICK_TOLERANCE;
    playhead.positionSec = positionSec;
    listener.onMove(positionSec, wasPlayed ? [from, positionSec] : null);
  }

  function onStatus(status: VideoPlayer["status"]): void {
    if (status === "error") {
      phase = "failed";
      listener.onError();
    } else if (status === "loading" && phase === "ready") {
      listener.onStall();
    } else if (status === "readyToPlay" && phase === "loading") {
      phase = "ready";
      const shouldPlay = playhead.isPlaying && listener.mayPlay();
      player.currentTime = playhead.positionSec;
      // On iOS, setting the rate starts the video.
      player.playbackRate = playhead.rate;
      if (shouldPlay) player.play();
      else player.pause();
    }
  }

  const subscriptions = [
    player.addListener("statusChange", ({ status }) => onStatus(status)),
    player.addListener("timeUpdate", ({ currentTime }) => moveTo(currentTime)),
    player.addListener("playToEnd", () => moveTo(player.currentTime)),
    player.addListener("playbackRateChange", ({ playbackRate }) => {
      if (phase === "ready" && playbackRate > 0) playhead.rate = playbackRate;
    }),
    player.addListener("playingChange", ({ isPlaying }) => {
      if (phase !== "ready") return;
      moveTo(player.currentTime);
      isRunning = isPlaying;
      // Phones also report a stop while they wait for data, which is not the learner's pause.
      if (isPlaying || player.status === "readyToPlay") playhead.isPlaying = isPlaying;
      if (!isPlaying) listener.onPause();
      // Android pauses for the background only a video that is playing, not one that is waiting for data.
      else if (!listener.mayPlay()) player.pause();
    }),
  ];
  // Documented as the default, but off on Android.
  player.preservesPitch = true;
  // Events, not timers: Android suspends timers while a video is full screen.
  player.timeUpdateEventInterval = TICK_SEC;
  onStatus(player.status);

  return () => {
    for (const subscription of subscriptions) subscription.remove();
    // A phone has released the player by now. The web's would tick for ever.
    if (Platform.OS === "web") player.timeUpdateEventInterval = 0;
  };
}
