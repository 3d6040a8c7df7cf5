// Stand-ins for the native viewers. Each keeps to what its library's source does, and a test plays the device.
import type { VideoPlayerStatus } from "expo-video";
import { useEffect, useImperativeHandle, useMemo } from "react";
import { Platform, View } from "react-native";

export const viewers = {
  players: [] as FakeVideoPlayer[],
  exitFullscreen: jest.fn(),
  turnedTo: [] as number[],
  injected: (_script: string): unknown => undefined,
};

export class FakeVideoPlayer {
  status: VideoPlayerStatus = "loading";
  currentTime = 0;
  preservesPitch = Platform.OS === "ios";
  playing = false;
  timeUpdateEventInterval = 0;
  private readonly listeners = new Set<[string, (event: unknown) => void]>();
  private isReleased = false;

  constructor(readonly uri: string) {
    viewers.players.push(this);
  }

  set playbackRate(rate: number) {
    if (Platform.OS === "ios") this.setPlaying(rate > 0);
  }

  addListener(name: string, listener: (event: unknown) => void) {
    const entry: [string, typeof listener] = [name, listener];
    this.listeners.add(entry);
    return { remove: () => this.listeners.delete(entry) };
  }

  emit(name: string, event?: unknown) {
    for (const [heard, listener] of [...this.listeners]) if (heard === name) listener(event);
  }

  play = () => this.setPlaying(true);
  pause = () => this.setPlaying(false);
  release = () => void (this.isReleased = true);

  becomes(status: VideoPlayerStatus) {
    this.status = status;
    this.emit("statusChange", { status });
    if (status !== "readyToPlay") this.setPlaying(false);
  }

  seekTo(seconds: number) {
    this.currentTime = seconds;
    if (this.timeUpdateEventInterval > 0) this.emit("timeUpdate", { currentTime: seconds });
  }

  playFor(seconds: number) {
    for (let played = 0; played < seconds; played += 0.5) this.seekTo(this.currentTime + 0.5);
  }

  private setPlaying(isPlaying: boolean) {
    if (this.isReleased) throw new Error("The player has been released.");
    if (this.playing === isPlaying) return;
    this.playing = isPlaying;
    this.emit("playingChange", { isPlaying });
  }
}

export function useVideoPlayer(uri: string) {
  const player = useMemo(() => new FakeVideoPlayer(uri), [uri]);
  useEffect(() => player.release, [player]);
  return player;
}

export function VideoView({ ref, ...props }: any) {
  useImperativeHandle(ref, () => ({ exitFullscreen: viewers.exitFullscreen }));
  return <View testID="video" {...props} />;
}

export function Pdf({ ref, ...props }: any) {
  useImperativeHandle(ref, () => ({ setPage: (page: number) => viewers.turnedTo.push(page) }));
  return <View testID="pdf" {...props} />;
}

export function WebView({ ref, ...props }: any) {
  useImperativeHandle(ref, () => ({ injectJavaScript: (script: string) => viewers.injected(script) }));
  return <View testID="web-view" {...props} />;
}
