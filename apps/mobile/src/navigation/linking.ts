import { APP_SCHEME } from "@companion/core/contracts/accounts";
import { findFocusedRoute, getPathFromState, getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import { magicTokenIn } from "./magicLink";
import type { StackRoutes } from "./routes";
import { stackScreens, tabScreens } from "./screens";

/** The web build lives under a path of the server. On phones this is empty. */
const base = process.env.EXPO_BASE_URL ?? "";

const pathsOf = (screens: { name: string; path: string }[]): Record<string, string> =>
  Object.fromEntries(screens.map(({ name, path }) => [name, path]));

/** `startingLink` opens first, over the tabs, so that Back from it leads Home. */
export function linkingFrom(startingLink: string | null): LinkingOptions<StackRoutes> {
  return {
    prefixes: [`${APP_SCHEME}://`],
    config: {
      initialRouteName: "Tabs",
      screens: { Tabs: { screens: pathsOf(tabScreens) }, ...pathsOf(stackScreens), NotFound: "*" },
    },
    getInitialURL: () => startingLink,
    filter: (link) => !link.includes("://expo-development-client"),
    getStateFromPath(path, config) {
      if (magicTokenIn(path)) return undefined;
      const inApp = path.startsWith(base) ? path.slice(base.length) : path;
      const state = getStateFromPath(inApp, config);
      // The navigator puts a route's remembered path back in the address bar, so it must have the base.
      if (state) Object.assign(findFocusedRoute(state) ?? {}, { path: base + inApp });
      return state;
    },
    getPathFromState: (state, config) => base + getPathFromState(state, config),
  };
}
