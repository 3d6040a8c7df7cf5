import NetInfo from "@react-native-community/netinfo";

// Whether our server answers is what matters, so NetInfo need not probe anyone else's.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports whether the device has a network, now and at each change. Returns a function that stops it. */
export function watchConnection(report: (online: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => report(isConnected !== false));
}
