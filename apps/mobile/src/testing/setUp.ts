import "./nativeModules";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";
import axios from "axios";
import { Paths } from "expo-file-system";
import { AppState } from "react-native";
import { host } from "./host";
import { network, soundWire, testAdapter } from "./network";
import { phone } from "./phone";

configure({ asyncUtilTimeout: 10_000 });
axios.defaults.adapter = testAdapter;
Object.assign(globalThis, { fetch: host.fetch, WebSocket: host.WebSocket });

// A real server answers when it likes, so updates outside act() are the rule here.
const logError = console.error;
console.error = (...parts) => void (String(parts[0]).includes("not wrapped in act") || logError(...parts));

beforeEach(async () => {
  Object.assign(network, { wire: soundWire, requests: [] });
  Object.assign(phone, { isConnected: true, showsSplash: true, latestLink: null });
  AppState.currentState = "active";
  phone.keychain.clear();
  await AsyncStorage.clear();
  Paths.document.list().forEach((entry) => entry.delete());
});

// A store that has just closed still has a frame to draw and a write to finish.
afterAll(() => new Promise((resolve) => setTimeout(resolve, 50)));
