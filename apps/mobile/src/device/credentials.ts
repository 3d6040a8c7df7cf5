import type { SignedIn } from "@companion/core/contracts/accounts";
import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

const KEY = "signed-in";
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export async function readCredentials(): Promise<SignedIn | null> {
  // iOS keeps the keychain when an app is deleted. Whoever installs it next must not be signed in as its last user.
  const isNewInstallation = (await AsyncStorage.getAllKeys()).length === 0;
  if (isNewInstallation) await forgetCredentials();
  return JSON.parse((await SecureStore.getItemAsync(KEY, options)) ?? "null") as SignedIn | null;
}

export function saveCredentials(signedIn: SignedIn): Promise<void> {
  return SecureStore.setItemAsync(KEY, JSON.stringify(signedIn), options);
}

export function forgetCredentials(): Promise<void> {
  return SecureStore.deleteItemAsync(KEY, options);
}
