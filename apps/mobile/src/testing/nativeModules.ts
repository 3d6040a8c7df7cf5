/* eslint-disable @typescript-eslint/no-require-imports -- a mock's factory cannot use imports */
import { AppState, Linking } from "react-native";
import "react-native-gesture-handler/jestSetup";
import { phone as mockPhone } from "./phone";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);

jest.mock("@react-native-community/netinfo", () => ({
  configure: () => undefined,
  addEventListener(listener: (state: { isConnected: boolean }) => void) {
    listener({ isConnected: mockPhone.isConnected });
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
jest.mock("react-native-blob-util", () => ({ fs: require("./nativeFiles").fs }));
jest.mock("react-native-zip-archive", () => require("./nativeFiles"));

jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));

jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  getLinkingURL: () => mockPhone.startingLink,
  clearInitialURL: () => void (mockPhone.startingLink = null),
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

AppState.addEventListener = (type, listener) =>
  type === "change" ? mockPhone.appState.listen(listener) : { remove() {} };
Linking.addEventListener = (_type, listener) => mockPhone.links.listen(listener) as never;
