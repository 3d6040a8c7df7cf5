import NetInfo from "@react-native-community/netinfo";
import { Platform } from "react-native";

// Whether our server answers is what matters, so NetInfo need not probe anyone else's.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** iOS tells NetInfo nothing in the background, and asking it again only repeats its last answer. */
export const missesChangesInBackground = Platform.OS === "ios";

/** Reports whether the device has a network, now and at each change. Returns a function that stops it. */
export function watchConnection(report: (online: boolean) => void): () => void {
  // Not `isConnected`, which is false on a kind of network that NetInfo has no name for, such as USB.
  return NetInfo.addEventListener(({ type }) => report(type !== "none"));
}
