/* eslint-disable @typescript-eslint/no-require-imports -- a mock's factory cannot use imports */
import { File } from "expo-file-system";
import { AppState, Linking } from "react-native";
import { downloadFileAsync } from "./nativeDownload";
import { phone as mockPhone } from "./phone";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

// Only its root view is used, and the real one would load all of Reanimated into every test file.
jest.mock("react-native-gesture-handler", () => ({ GestureHandlerRootView: require("react-native").View }));

jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);

jest.mock("@react-native-community/netinfo", () => ({
  configure: () => undefined,
  addEventListener(listener: (state: { type: string }) => void) {
    listener({ type: mockPhone.isConnected ? "wifi" : "none" });
    return mockPhone.connection.listen(listener).remove;
  },
}));

jest.mock("expo-secure-store", () => ({
  getItemAsync: async (key: string) => mockPhone.keychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void mockPhone.keychain.set(key, value),
  deleteItemAsync: async (key: string) => void mockPhone.keychain.delete(key),
}));

jest.mock("expo-video", () => require("./viewers"));
jest.mock("react-native-webview", () => require("./viewers"));
jest.mock("react-native-pdf", () => require("./viewers").Pdf);
jest.mock("react-native-blob-util", () => ({ ...require("./nativeFiles") }));
jest.mock("react-native-zip-archive", () => require("./nativeFiles"));

jest.mock("expo-splash-screen", () => ({
  preventAutoHideAsync: async () => true,
  hide: () => void (mockPhone.showsSplash = false),
}));

jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));

jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  getLinkingURL: () => mockPhone.latestLink,
  clearInitialURL: () => void (mockPhone.latestLink = null),
}));

// The real one loads its font first, and then redraws outside any test's control.
jest.mock("@expo/vector-icons/Ionicons", () => "Ionicons");

// Nothing has a size here. These give a list a phone's window, and rows of 100.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const sized = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(100),
  };
});

File.downloadFileAsync = downloadFileAsync;
AppState.addEventListener = (type, listener) =>
  type === "change" ? mockPhone.appState.listen(listener) : { remove() {} };
Linking.addEventListener = (_type, listener) => mockPhone.links.listen(listener) as never;
