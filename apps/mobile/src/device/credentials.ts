import type { SignedIn } from "@companion/core/contracts/accounts";
import * as SecureStore from "expo-secure-store";

const KEY = "signed-in";
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export async function readCredentials(): Promise<SignedIn | null> {
  return JSON.parse((await SecureStore.getItemAsync(KEY, options)) ?? "null") as SignedIn | null;
}

export function saveCredentials(signedIn: SignedIn): Promise<void> {
  return SecureStore.setItemAsync(KEY, JSON.stringify(signedIn), options);
}

export function forgetCredentials(): Promise<void> {
  return SecureStore.deleteItemAsync(KEY, options);
}
